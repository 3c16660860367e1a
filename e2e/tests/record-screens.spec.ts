import type { Page } from '@playwright/test';
import { MyRecordsPage } from '../pages/my-records-page';
import { NewRecordPage } from '../pages/new-record-page';
import { test } from '../support/fixtures';
import { VIEWPORTS } from '../support/phone';
import { expectAccessibleScreen, expectWholeScreen } from '../support/screen-checks';

/** Records a landing and opens it, calling `checkScreen` on each kind of page. */
async function visitRecordScreens(page: Page, checkScreen: (page: Page) => Promise<void>) {
  const newRecord = new NewRecordPage(page);
  const myRecords = new MyRecordsPage(page);
  const actions = [
    () => newRecord.openFromHome(),
    () => newRecord.chooseTiles('Gazi'),
    () => newRecord.nextButton.click(),
    () => newRecord.nextButton.click(),
    () => newRecord.chooseTiles('Handline', 'Dhow', 'Seagrass'),
    () => newRecord.chooseTiles('2'),
    () => newRecord.typeNumbers(4),
    () => newRecord.pressButton('Octopus'),
    () => newRecord.typeNumbers(1, 6000),
    () => newRecord.typeNumbers(45),
    () => newRecord.pressButton('Yes, it is right'),
    () => newRecord.typeNumbers(300),
    () => newRecord.pressButton('Measure'),
    () => newRecord.typeNumbers(15),
    () => newRecord.nextButton.click(),
    () => newRecord.pressButton('Done'),
    () => newRecord.saveRecord(),
    () => myRecords.openRecord('Sent'),
    () => myRecords.pressButton('Report a mistake'),
  ];
  for (const takeAction of actions) {
    await takeAction();
    await checkScreen(page);
  }
}

test('the record screens pass axe', async ({ openMonitorPhone }) => {
  const { page } = await openMonitorPhone({ viewport: VIEWPORTS.tablet });
  await visitRecordScreens(page, expectAccessibleScreen);
});

test('the record screens stay whole at 320 px with 200% text', async ({ openMonitorPhone }) => {
  const { page } = await openMonitorPhone({ viewport: VIEWPORTS.smallPhone, textScale: 2 });
  await visitRecordScreens(page, expectWholeScreen);
});
