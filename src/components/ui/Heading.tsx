import type { ReactNode } from "react";
import { Text, type TextProps } from "react-native";
import { CAPPED_SCALE } from "@/theme/text-scale";

const SIZES = {
  title: "type-title text-heading",
  lead: "type-lead text-heading",
  section: "type-section text-heading",
  eyebrow: "type-eyebrow text-muted",
};

export function Heading({
  size,
  className = "",
  ...props
}: TextProps & { size: keyof typeof SIZES }): ReactNode {
  const isHeadline = size === "title" || size === "lead";
  return (
    <Text
      role="heading"
      aria-level={size === "title" ? 1 : 2}
      maxFontSizeMultiplier={isHeadline ? CAPPED_SCALE : undefined}
      className={`${SIZES[size]} ${className}`}
      {...props}
    />
  );
}
