import type { Verdict } from "@hakika/core/vocabulary";
import type { ColorName } from "./colors";
import type { IconName } from "./fonts";

interface VerdictLook {
  word: string;
  icon: IconName;
  iconColor: ColorName;
  /** The rest are class names. */
  solid: string;
  onSolid: string;
  soft: string;
  ink: string;
}

/** The one place where a verdict gets its word, icon and colours. Amber means unknown. */
export const VERDICT_LOOKS: Record<Verdict, VerdictLook> = {
  verified: {
    word: "Verified",
    icon: "shield-checkmark",
    iconColor: "verifiedIcon",
    solid: "bg-verifiedSolid",
    onSolid: "text-onVerifiedSolid",
    soft: "bg-verifiedFill border-verifiedRing",
    ink: "text-verifiedInk",
  },
  warning: {
    word: "Warning",
    icon: "warning",
    iconColor: "warningIcon",
    solid: "bg-warningSolid",
    onSolid: "text-onWarningSolid",
    soft: "bg-warningFill border-warningRing",
    ink: "text-warningInk",
  },
  not_verified: {
    word: "Not verified",
    icon: "help-circle",
    iconColor: "unverifiedIcon",
    solid: "bg-unverifiedSolid",
    onSolid: "text-onUnverifiedSolid",
    soft: "bg-unverifiedFill border-unverifiedRing",
    ink: "text-unverifiedInk",
  },
};
