import type { ReactNode } from "react";
import { View, type ViewProps } from "react-native";

/** A faint shadow in the light theme, and a thin edge in the dark one. */
export const RAISED = "lifted border border-cardEdge bg-surface";

export function Card({ className = "", ...props }: ViewProps): ReactNode {
  return <View className={`rounded-card px-5 ${RAISED} ${className}`} {...props} />;
}
