import { useBlockedPeopleQuery } from "@/api/chatApi";

export const useIsBlocked = (profileId: string | undefined) =>
  useBlockedPeopleQuery(undefined, { skip: !profileId }).data?.items.some(({ id }) => id === profileId) ??
  false;
