import type { Page } from '@playwright/test';
import { NewRecordPage } from '../pages/new-record-page';

/**
 * Records two boats of three species each, from Home, on the form `TAP_GOAL_FIELDS`. Returns the
 * number of taps that the page received for each, its Save included.
 */
export async function countLandingTaps(
  page: Page,
): Promise<{ firstBoat: number; nextBoat: number }> {
  const newRecord = new NewRecordPage(page);
  const counter = await page.evaluateHandle(() => {
    const taps = { count: 0 };
    document.addEventListener('pointerdown', () => taps.count++, { capture: true });
    return taps;
  });

  async function answerForm() {
    await newRecord.chooseTiles('Handline', 'Dhow', 'Reef', '3', 'Yes');
    for (const species of ['Rabbitfish', 'Pink ear emperor', 'Goatfish']) {
      await newRecord.pressButton(species);
      await newRecord.tapNumbers(12, 4.5);
    }
    await newRecord.pressButton('Done');
  }

  await newRecord.pressButton('New record');
  await newRecord.passFixedSteps();
  await answerForm();
  await newRecord.pressButton('Save and next boat');
  const { count: firstBoat } = await counter.jsonValue();

  await answerForm();
  await newRecord.saveRecord();
  return { firstBoat, nextBoat: (await counter.jsonValue()).count - firstBoat };
}
