const PROGRESS_INTERVAL_MS = 1000;
const QUOTED_LENGTH = 60;

// Files and the database hold other people's text, which must not steer the terminal.
const CONTROL_CODES = /[\p{Cc}\p{Bidi_Control}\p{Zl}\p{Zp}]/gu;

function printable(lines: string[]): string {
  const escape = (code: string): string => `\\u${code.charCodeAt(0).toString(16).padStart(4, "0")}`;
  return lines.map((line) => line.replace(CONTROL_CODES, escape)).join("\n");
}

/** Results go to standard output. */
export function say(lines: string[]): void {
  if (lines.length > 0) console.log(printable(lines));
}

/** Faults and progress go to standard error. */
export function warn(lines: string[]): void {
  if (lines.length > 0) console.error(printable(lines));
}

let nextProgressAt = 0;

export function showProgress(step: string): void {
  if (performance.now() < nextProgressAt) return;
  nextProgressAt = performance.now() + PROGRESS_INTERVAL_MS;
  warn([`${step}...`]);
}

export function counted(count: number, noun: string): string {
  return `${count.toLocaleString("en")} ${noun}${count === 1 ? "" : "s"}`;
}

/** Enough of a text to find it by. */
export function quoted(text: string): string {
  return `"${text.length > QUOTED_LENGTH ? `${text.slice(0, QUOTED_LENGTH)}...` : text}"`;
}
