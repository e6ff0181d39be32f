@import "tailwindcss/theme.css" layer(theme);
@import "tailwindcss/preflight.css" layer(base);
@import "tailwindcss/utilities.css" source(none);
@import "nativewind/theme";
@source ".";

/* In px, since 1rem is 14 on phones and 16 in browsers. */
@theme {
  --spacing: 4px;
  --radius-tile: 13px;
  --radius-control: 16px;
  --radius-card: 22px;
  --radius-hero: 28px;
  --radius-pill: 999px;
  --size-verdict: 30px;
  --size-title: 28px;
  --size-lead: 22px;
  --size-section: 18px;
  --size-bar: 18px;
  --size-button: 16px;
  --size-action: 16px;
  --size-strong: 15px;
  --size-body: 15px;
  --size-hint: 15px;
  --size-label: 13px;
  --size-caption: 13px;
  --size-eyebrow: 12px;
  --size-tab: 12px;
  --size-digits: 21px;
}

/* The values live in theme/colors.ts and arrive as variables, so a forced theme works everywhere. */
@theme inline {
  --color-*: initial;
  --color-canvas: var(--canvas);
  --color-surface: var(--surface);
  --color-tint: var(--tint);
  --color-chip: var(--chip);
  --color-divider: var(--divider);
  --color-outline: var(--outline);
  --color-heading: var(--heading);
  --color-text: var(--text);
  --color-muted: var(--muted);
  --color-primary: var(--primary);
  --color-onPrimary: var(--onPrimary);
  --color-verifiedFill: var(--verifiedFill);
  --color-verifiedRing: var(--verifiedRing);
  --color-verifiedIcon: var(--verifiedIcon);
  --color-verifiedInk: var(--verifiedInk);
  --color-unverifiedFill: var(--unverifiedFill);
  --color-unverifiedRing: var(--unverifiedRing);
  --color-unverifiedIcon: var(--unverifiedIcon);
  --color-unverifiedInk: var(--unverifiedInk);
  --color-warningFill: var(--warningFill);
  --color-warningRing: var(--warningRing);
  --color-warningIcon: var(--warningIcon);
  --color-warningInk: var(--warningInk);
  --color-verifiedSolid: var(--verifiedSolid);
  --color-onVerifiedSolid: var(--onVerifiedSolid);
  --color-unverifiedSolid: var(--unverifiedSolid);
  --color-onUnverifiedSolid: var(--onUnverifiedSolid);
  --color-warningSolid: var(--warningSolid);
  --color-onWarningSolid: var(--onWarningSolid);
  --color-danger: var(--danger);
  --color-onDanger: var(--onDanger);
  --color-cameraPanel: var(--cameraPanel);
  --color-onCamera: var(--onCamera);
  --color-scanLine: var(--scanLine);
  --color-cardEdge: var(--cardEdge);
  --color-scrim: var(--scrim);
}

@utility lifted {
  box-shadow: 0 3px 10px #0b1c5a0f;
}

/* Each line height is a variable's fallback, since react-native-css drops one written plainly. */
@utility type-verdict {
  font-family: PlusJakartaSans_800ExtraBold, sans-serif;
  font-size: var(--size-verdict);
  line-height: var(--leading, 1.2);
}

@utility type-title {
  font-family: PlusJakartaSans_800ExtraBold, sans-serif;
  font-size: var(--size-title);
  line-height: var(--leading, 1.2);
}

@utility type-lead {
  font-family: PlusJakartaSans_800ExtraBold, sans-serif;
  font-size: var(--size-lead);
  line-height: var(--leading, 1.25);
}

@utility type-section {
  font-family: PlusJakartaSans_800ExtraBold, sans-serif;
  font-size: var(--size-section);
  line-height: var(--leading, 1.3);
}

@utility type-bar {
  font-family: PlusJakartaSans_800ExtraBold, sans-serif;
  font-size: var(--size-bar);
  line-height: var(--leading, 1.3);
}

@utility type-button {
  font-family: PlusJakartaSans_700Bold, sans-serif;
  font-size: var(--size-button);
  line-height: var(--leading, 1.3);
}

@utility type-action {
  font-family: PlusJakartaSans_700Bold, sans-serif;
  font-size: var(--size-action);
  line-height: var(--leading, 1.3);
}

@utility type-strong {
  font-family: PlusJakartaSans_700Bold, sans-serif;
  font-size: var(--size-strong);
  line-height: var(--leading, 1.4);
}

@utility type-body {
  font-family: PlusJakartaSans_500Medium, sans-serif;
  font-size: var(--size-body);
  line-height: var(--leading, 1.4);
}

@utility type-hint {
  font-family: PlusJakartaSans_500Medium, sans-serif;
  font-size: var(--size-hint);
  line-height: var(--leading, 1.4);
}

@utility type-label {
  font-family: PlusJakartaSans_700Bold, sans-serif;
  font-size: var(--size-label);
  line-height: var(--leading, 1.4);
}

@utility type-caption {
  font-family: PlusJakartaSans_500Medium, sans-serif;
  font-size: var(--size-caption);
  line-height: var(--leading, 1.4);
}

@utility type-eyebrow {
  font-family: PlusJakartaSans_800ExtraBold, sans-serif;
  font-size: var(--size-eyebrow);
  line-height: var(--leading, 1.4);
  letter-spacing: 1.6px;
  text-transform: uppercase;
}

@utility type-tab {
  font-family: PlusJakartaSans_800ExtraBold, sans-serif;
  font-size: var(--size-tab);
  line-height: var(--leading, 1.3);
}

/* Fields set no line height, which would push their text off centre on iOS. */
@utility type-field {
  font-family: PlusJakartaSans_500Medium, sans-serif;
  font-size: var(--size-button);
}

@utility type-digits {
  font-family: PlusJakartaSans_800ExtraBold, sans-serif;
  font-size: var(--size-digits);
  letter-spacing: 1px;
}
