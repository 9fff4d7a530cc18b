import { chromium } from "@playwright/test";
import { readFileSync } from "node:fs";

import { findChromium } from "./chromium";

const TEAL = "#087FA7";
const ICONS = [
  { file: "icon", size: 1024, color: "white", background: TEAL, scale: 1 },
  // Android's launcher masks may cut away all but the middle 61%.
  { file: "adaptive-icon", size: 1024, color: "white", background: "none", scale: 0.7 },
  { file: "splash", size: 512, color: TEAL, background: "none", scale: 1 },
  { file: "favicon", size: 64, color: "white", background: TEAL, scale: 1.2 },
];

async function drawIcons(): Promise<void> {
  const mark = readFileSync("assets/mark.svg", "utf8");
  const browser = await chromium.launch({ executablePath: findChromium() });
  for (const { file, size, color, background, scale } of ICONS) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(
      `<body style="margin:0;overflow:hidden;background:${background};color:${color}"><div style="scale:${scale}">${mark}</div>`,
    );
    await page.screenshot({ path: `assets/${file}.png`, omitBackground: true });
  }
  await browser.close();
}

void drawIcons();
