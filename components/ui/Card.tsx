import { View, type ViewProps } from "react-native";

export function Card({ className = "", ...viewProps }: ViewProps) {
  return <View className={`rounded-xl bg-card ${className}`} {...viewProps} />;
}
