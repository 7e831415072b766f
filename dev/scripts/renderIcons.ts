/** Renders the app icons and the splash image from assets/logo.svg. */
import { chromium } from '@playwright/test';
import { readFileSync } from 'node:fs';

import { getChromiumLaunchOptions } from '../testing/chromium';

const logo = readFileSync('assets/logo.svg', 'utf8');
const [dropPath, bookPath] = [...logo.matchAll(/ d="([^"]+)"/g)].map((match) => match[1]);

/** The drop in white with the book cut out, for Android to tint or to put on a background. */
function drawSilhouette(viewBox: string): string {
  return `<svg viewBox="${viewBox}"><mask id="book"><path d="${dropPath}" fill="white"/><path d="${bookPath}" fill="none" stroke="black" stroke-width="3" stroke-linejoin="round"/></mask><path d="${dropPath}" fill="white" mask="url(#book)"/></svg>`;
}

const IMAGES = [
  // iOS applies its own corner mask, so this one is a full square.
  { path: 'assets/icon.png', size: 1024, svg: logo.replace(' rx="24"', '') },
  { path: 'assets/splash-icon.png', size: 512, svg: logo },
  { path: 'assets/adaptive-icon.png', size: 1024, svg: drawSilhouette('-22 -22 144 144') },
  { path: 'assets/notification-icon.png', size: 96, svg: drawSilhouette('14 14 72 72') },
];

async function main(): Promise<void> {
  const browser = await chromium.launch(getChromiumLaunchOptions());
  for (const { path, size, svg } of IMAGES) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(
      `<style>body{margin:0}svg{display:block;width:100vw;height:100vh}</style>${svg}`,
    );
    await page.screenshot({ path, omitBackground: true });
  }
  await browser.close();
}

void main();
