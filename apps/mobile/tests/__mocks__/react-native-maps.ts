export { View as default, View as Marker } from "react-native";

export const PROVIDER_GOOGLE = "google";
