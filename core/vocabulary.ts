export const MARKETS = ["NG", "GH", "KE", "CM", "RW", "TZ"] as const;
export const CATEGORIES = ["drinks", "medicines", "cosmetics", "household"] as const;
export const STATUSES = ["active", "withdrawn"] as const;
export const NOTICE_KINDS = ["recalled", "falsified"] as const;
export const VERDICTS = ["verified", "warning", "not_verified"] as const;

export type Market = (typeof MARKETS)[number];
export type Category = (typeof CATEGORIES)[number];
export type Verdict = (typeof VERDICTS)[number];
