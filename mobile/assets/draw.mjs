// Draws the PNG icons from mark.svg: node mobile/assets/draw.mjs <path to Chromium>
import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { chromium } from '@playwright/test';

const beside = (name) => fileURLToPath(new URL(name, import.meta.url));
const mark = readFileSync(beside('mark.svg'), 'utf8');

const PICTURES = [
  { name: 'icon.png', size: 1024, css: 'html { background: #1A5AA6 } svg { scale: 1.4 }' },
  { name: 'mark.png', size: 1024, css: '' },
  { name: 'notification.png', size: 96, css: 'svg { scale: 2 } rect { fill: white }' },
];

const browser = await chromium.launch({ executablePath: process.argv[2] });
for (const { name, size, css } of PICTURES) {
  const page = await browser.newPage({ viewport: { width: size, height: size } });
  await page.setContent(`<style>body { margin: 0 } svg { display: block } ${css}</style>${mark}`);
  await page.screenshot({ path: beside(name), omitBackground: true });
}
await browser.close();
