import { expect } from '@playwright/test';

/** Everything that the app has stored on the device, as one string. */
export const readStorage = (page) => page.evaluate(() => JSON.stringify(localStorage));

/** The offline cache is written up to a second after each response. */
export const waitUntilStored = (page, text) => expect.poll(() => readStorage(page)).toContain(text);
