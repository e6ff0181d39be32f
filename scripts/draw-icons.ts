// `npm run icons`: draws every icon, the splash and the in-app logos from assets/logo.svg.
import { chromium } from "@playwright/test";
import { readFile } from "node:fs/promises";
import { DARK, LIGHT } from "@/theme/colors";
import { chromiumOptions } from "./lib/chromium";
import { runScript } from "./lib/run-script";

interface Drawing {
  size: number;
  /** The logo's share of the width. Android masks all but the middle of an adaptive icon. */
  share: number;
  shield: string;
  bars: string;
  background?: string;
  isStencil?: boolean;
}

const ON_NAVY = { shield: LIGHT.onPrimary, bars: LIGHT.primary };
const ON_LIGHT = { shield: LIGHT.primary, bars: LIGHT.onPrimary };

const DRAWINGS: Record<string, Drawing> = {
  icon: { size: 1024, share: 0.68, background: LIGHT.primary, ...ON_NAVY },
  "adaptive-icon": { size: 1024, share: 0.5, ...ON_NAVY },
  "monochrome-icon": { size: 1024, share: 0.5, shield: "white", bars: "black", isStencil: true },
  splash: { size: 512, share: 1, ...ON_NAVY },
  favicon: { size: 48, share: 1, ...ON_LIGHT },
  "logo-light": { size: 102, share: 1, ...ON_LIGHT },
  "logo-dark": { size: 102, share: 1, shield: DARK.primary, bars: DARK.onPrimary },
};

function toPage(
  logo: string,
  { share, shield, bars, background = "none", isStencil }: Drawing,
): string {
  const fills: Record<string, string> = {
    [LIGHT.primary]: shield,
    "#fff": bars,
    ...(isStencil && { [LIGHT.scanLine]: bars }),
  };
  const svg = logo.replace(/#\w+/g, (fill) => fills[fill] ?? fill);
  const image = `url('data:image/svg+xml,${encodeURIComponent(svg)}') center / ${share * 100}% no-repeat`;
  const paint = isStencil
    ? `background: white; mask: ${image} luminance`
    : `background: ${image}, ${background}`;
  return `<div style="position: fixed; inset: 0; ${paint}"></div>`;
}

runScript(async () => {
  const logo = await readFile("assets/logo.svg", "utf8");
  const browser = await chromium.launch(chromiumOptions());
  for (const [name, drawing] of Object.entries(DRAWINGS)) {
    const page = await browser.newPage({ viewport: { width: drawing.size, height: drawing.size } });
    await page.setContent(toPage(logo, drawing));
    await page.screenshot({
      path: `assets/images/${name}.png`,
      omitBackground: !drawing.background,
    });
  }
  await browser.close();
});
