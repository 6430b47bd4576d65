import { router } from "expo-router";

/** Whoever signs in next starts on Home, with none of the last person's pages behind it. */
export function returnHome() {
  if (router.canDismiss()) router.dismissAll();
  router.replace("/");
}
