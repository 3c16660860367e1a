import { join } from 'node:path';
import type { Locator } from '@playwright/test';
import { ROOT_DIRECTORY } from '../support/directories';

const OUTPUT_DIRECTORY = join(ROOT_DIRECTORY, 'docs', 'images');
/** Grids and charts render again after measuring their width, and emit no event for it. */
const LAYOUT_DELAY_MS = 700;

/** Writes the viewport to `name`.png once `expectedElement` is visible. */
export async function saveScreenshot(name: string, expectedElement: Locator): Promise<void> {
  const page = expectedElement.page();
  await expectedElement.first().waitFor();
  await page.waitForTimeout(LAYOUT_DELAY_MS);
  await page.screenshot({ path: join(OUTPUT_DIRECTORY, `${name}.png`), animations: 'disabled' });
  console.log(`Wrote ${name}.png`);
}
