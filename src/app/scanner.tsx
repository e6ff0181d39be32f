import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { Scanner } from "@/components/scanner/Scanner";

export default function ScannerRoute(): ReactNode {
  const { codes } = useLocalSearchParams<{ codes?: string }>();
  return <Scanner squareOnly={codes === "square"} />;
}
