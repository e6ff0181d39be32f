/** Headlines and pinned controls grow this much with large text, and still fit a small phone. */
export const CAPPED_SCALE = 1.4;
