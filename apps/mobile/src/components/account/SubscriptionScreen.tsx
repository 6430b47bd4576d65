import { usePlansQuery, usePurchaseMutation, useRestorePurchasesMutation } from "@/api/billingApi";
import {
  Button,
  ListRow,
  Loaded,
  Note,
  RowGroup,
  Screen,
  Text,
  toastDone,
  toastFailure
} from "@/components/ui";

export function SubscriptionScreen() {
  const plans = usePlansQuery();
  const [purchase] = usePurchaseMutation();
  const [restore] = useRestorePurchasesMutation();
  const restoreAll = () =>
    restore()
      .unwrap()
      .then((held) => toastDone(held.length > 0 ? "Restored" : "There is nothing to restore"), toastFailure);
  return (
    <Screen title="Subscription">
      <Note text="Every feature is free, and nothing is charged." />
      <Loaded query={plans}>
        {({ offerings, entitlements }) => (
          <RowGroup>
            {offerings.map(({ id, title, detail, price }) => (
              <ListRow
                key={id}
                icon="star"
                title={`${title} · ${price}`}
                detail={detail}
                trailing={
                  entitlements.includes(id) ? (
                    <Text variant="strong" tone="done">
                      Active
                    </Text>
                  ) : (
                    <Button label="Get" onPress={() => purchase(id).unwrap().catch(toastFailure)} />
                  )
                }
              />
            ))}
          </RowGroup>
        )}
      </Loaded>
      <Button kind="quiet" label="Restore purchases" onPress={restoreAll} />
    </Screen>
  );
}
