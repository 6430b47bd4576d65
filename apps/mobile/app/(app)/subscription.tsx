export { SubscriptionScreen as default } from "@/components/account/SubscriptionScreen";
