import type { ReactNode } from "react";
import { Text, type TextProps } from "react-native";

const SIZES = {
  title: "type-title text-heading",
  lead: "type-lead text-heading",
  section: "type-section text-heading",
  eyebrow: "type-eyebrow text-muted",
};

/** Headlines are large already, and one word of them must still fit a small phone. */
export const HEADLINE_MAX_SCALE = 1.4;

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
      maxFontSizeMultiplier={isHeadline ? HEADLINE_MAX_SCALE : undefined}
      className={`${SIZES[size]} ${className}`}
      {...props}
    />
  );
}
