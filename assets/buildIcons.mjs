// Draws every PNG in this directory. Usage: node assets/buildIcons.mjs <path to Chromium>
import { fileURLToPath } from 'node:url';

import { chromium } from 'playwright-core';

// A gust of wind that turns into a route and forms a B, on a 1024-unit canvas.
const MARK = `
  <g fill="none" stroke="#fff" stroke-width="66" stroke-linecap="round" transform="translate(0 -14)">
    <path d="M218 490H612a126 126 0 1 0-121-161" />
    <path d="M612 490H650a140 140 0 0 1 0 280H420" />
    <circle cx="352" cy="770" r="56" stroke-width="48" />
    <path d="M272 360H380M470 630H610" opacity="0.6" />
  </g>`;

const scaleMark = (scale) =>
  `<g transform-origin="512 512" transform="scale(${scale})">${MARK}</g>`;

const drawBackground = (cornerRadius) => `
  <linearGradient id="gradient" x2="0.4" y2="1">
    <stop stop-color="#4DB8FF" /><stop offset="1" stop-color="#0868BE" />
  </linearGradient>
  <rect width="1024" height="1024" rx="${cornerRadius}" fill="url(#gradient)" />`;

const IMAGES = [
  { name: 'icon', sizePx: 1024, content: drawBackground(0) + MARK },
  { name: 'logo', sizePx: 288, content: drawBackground(230) + MARK },
  // Android masks the splash image with a circle.
  { name: 'splash-icon', sizePx: 512, content: drawBackground(512) + scaleMark(0.86) },
  { name: 'adaptive-icon-background', sizePx: 432, content: drawBackground(0) },
  // Fits the adaptive icon's safe zone, a circle of 66/108 of the width. Also the monochrome layer.
  { name: 'adaptive-icon-foreground', sizePx: 1024, content: scaleMark(0.6) },
  { name: 'notification-icon', sizePx: 96, content: scaleMark(1.4) },
];

const browser = await chromium.launch({ executablePath: process.argv[2] });
const page = await browser.newPage();
for (const { name, sizePx, content } of IMAGES) {
  await page.setViewportSize({ width: sizePx, height: sizePx });
  await page.setContent(`<body style="margin: 0"><svg viewBox="0 0 1024 1024">${content}</svg>`);
  const path = fileURLToPath(new URL(`${name}.png`, import.meta.url));
  await page.screenshot({ path, omitBackground: true });
}
await browser.close();
