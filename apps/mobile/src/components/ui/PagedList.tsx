import { FlashList, type FlashListProps } from "@shopify/flash-list";

import { PAGE_PADDING } from "@/theme";

import { Divider } from "./ListRow";

/** A long list. It goes in a Screen with `scrolls={false}`. */
export function PagedList<Item extends { id: string }>(props: FlashListProps<Item>) {
  return (
    <FlashList
      keyExtractor={(item) => item.id}
      keyboardShouldPersistTaps="handled"
      ItemSeparatorComponent={Divider}
      contentContainerStyle={{ paddingHorizontal: PAGE_PADDING, paddingBottom: PAGE_PADDING }}
      {...props}
    />
  );
}
