import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';

import { OUTPUT_DIRECTORY } from './output.js';
import {
  applyFontScale,
  measureSheetOffset,
  scrollContent,
  waitForStableLayout,
} from './pageScripts.js';

const REGULAR_VIEWPORT = { width: 390, height: 844 };
const SMALL_VIEWPORT = { width: 320, height: 680 };
const SAFE_AREA_INSETS = { top: 47, bottom: 34 };
const FAILING_IMPACTS = ['serious', 'critical'];
const END_SCROLL_TOP = 1_000_000;
// A shorter scroll reveals only the bottom padding.
const MIN_SCROLL_DISTANCE = 24;

// Closing a session would remove its safe-area override.
const cdpSessions = new WeakMap();

export async function emulateSafeArea(page) {
  if (!cdpSessions.has(page)) cdpSessions.set(page, await page.context().newCDPSession(page));
  await cdpSessions
    .get(page)
    .send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_INSETS });
}

async function saveScreenshot(page, fileName) {
  await page.evaluate(waitForStableLayout);
  // A sheet moves some time after the window or its content is resized.
  await expect
    .configure({ soft: true, timeout: 5000 })
    .poll(() => page.evaluate(measureSheetOffset), `sheet offset in ${fileName}`)
    .toBeLessThan(2);
  // One round trip, where `page.screenshot` makes several.
  const { data } = await cdpSessions
    .get(page)
    .send('Page.captureScreenshot', { optimizeForSpeed: true });
  const filePath = path.join(OUTPUT_DIRECTORY, `${fileName}.png`);
  await mkdir(path.dirname(filePath), { recursive: true });
  await writeFile(filePath, data, 'base64');
}

async function saveEndScreenshot(page, fileName) {
  if ((await page.evaluate(scrollContent, END_SCROLL_TOP)) > MIN_SCROLL_DISTANCE) {
    // A virtualised list grows as it measures the rows that scrolling reveals.
    do await page.evaluate(waitForStableLayout);
    while ((await page.evaluate(scrollContent, END_SCROLL_TOP)) > 1);
    await saveScreenshot(page, `${fileName}.end`);
  }
  await page.evaluate(scrollContent, 0);
}

async function expectNoViolations(page, label) {
  // Without an `axeSource`, each analysis would inject the whole of axe again.
  const axeSource = (await page.evaluate(() => 'axe' in window)) ? ';' : undefined;
  // Legacy mode runs in `page` itself. The default opens another page for each analysis.
  const { violations } = await new AxeBuilder({ page, axeSource })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  const failures = violations
    .filter(({ impact }) => FAILING_IMPACTS.includes(impact))
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
  expect.soft(failures, `axe violations in ${label}`).toEqual([]);
}

/** Saves `<name>.<variant>.png` for each variant of the page as it is now, and runs axe. */
export async function captureVariants(page, name) {
  await emulateSafeArea(page);
  await page.evaluate(scrollContent, 0);
  await saveScreenshot(page, `${name}.390-light`);
  await expectNoViolations(page, `${name}, light`);
  await saveEndScreenshot(page, `${name}.390-light`);

  await page.emulateMedia({ colorScheme: 'dark' });
  await saveScreenshot(page, `${name}.390-dark`);
  await expectNoViolations(page, `${name}, dark`);

  await page.setViewportSize(SMALL_VIEWPORT);
  await saveScreenshot(page, `${name}.320-dark`);
  await saveEndScreenshot(page, `${name}.320-dark`);

  await page.emulateMedia({ colorScheme: 'light' });
  await saveScreenshot(page, `${name}.320-light`);

  await page.setViewportSize(REGULAR_VIEWPORT);
  await page.evaluate(applyFontScale, 2);
  await saveScreenshot(page, `${name}.390-text200`);
  await saveEndScreenshot(page, `${name}.390-text200`);
  await page.evaluate(applyFontScale, 1);
  await page.evaluate(waitForStableLayout);
}

export const getSkeletons = (page) =>
  page.getByRole('progressbar', { name: /^(Loading|Counting matches)$/ });

/** As `captureVariants`, once no skeleton, spinner or toast remains. */
export async function captureState(page, name) {
  const spinners = page.locator('[aria-busy="true"]').filter({ visible: true });
  await expect(getSkeletons(page).or(spinners).or(page.getByRole('status'))).toHaveCount(0);
  await captureVariants(page, name);
}
