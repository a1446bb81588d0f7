#!/usr/bin/env node
// Draws the app's icons: an x beside the numbered margin rule of a worked solution.
import { chromium } from '@playwright/test';
import { sym } from '../src/utils/expr/written.js';
import { typeset } from '../src/utils/notation/typeset/index.js';
import { launchOptions } from './lib/chromium.mjs';

const BLUE = '#1D4ED0';
const { path } = typeset(sym('x'));

const mark = (scale) => `
  <g transform="translate(512 512) scale(${scale}) translate(-512 -512)" fill="#fff">
    <rect x="236" y="290" width="16" height="444" opacity=".55"/>
    ${[290, 512, 734].map((y) => `<circle cx="244" cy="${y}" r="46"/>`).join('')}
    <path transform="translate(372 700) scale(.82)" d="${path}" stroke="#fff" stroke-width="14"/>
  </g>`;
const ground = (radius) => `<rect width="1024" height="1024" rx="${radius}" fill="${BLUE}"/>`;

const ICONS = [
  ['icon', 1024, ground(0) + mark(1)],
  ['adaptive-icon', 1024, mark(0.66)],
  ['splash', 512, ground(224) + mark(1)],
];

const browser = await chromium.launch(launchOptions);
for (const [name, size, drawing] of ICONS) {
  const page = await browser.newPage({ viewport: { width: size, height: size } });
  await page.setContent(`<body style="margin:0"><svg display="block" viewBox="0 0 1024 1024">${drawing}</svg>`);
  await page.screenshot({ path: `assets/${name}.png`, omitBackground: true });
}
await browser.close();
