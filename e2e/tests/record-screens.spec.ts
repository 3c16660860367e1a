import { registerOrganisation } from '@catch/dev/testing/api-session';
import { createField } from '@catch/dev/testing/entry-forms';
import type { Page } from '@playwright/test';
import { NewRecordPage } from '../pages/new-record-page';
import { SettingsPage } from '../pages/settings-page';
import { expect, test } from '../support/fixtures';
import { VIEWPORTS } from '../support/phone';
import { expectAccessibleScreen, expectWholeScreen } from '../support/screen-checks';

/** Records a gleaner's landing in Malagasy and opens it, calling `checkScreen` on each kind of page. */
async function visitRecordScreens(page: Page, checkScreen: () => Promise<void>) {
  const newRecord = new NewRecordPage(page);
  const pressButtons = (...names: string[]) =>
    newRecord.pressEnterOn(...names.map((name) => newRecord.getButton(name)));
  const chooseTiles = (...names: string[]) =>
    newRecord.pressEnterOn(...names.map((name) => newRecord.getTile(name)));
  const sentRow = page.getByTestId('record-row').filter({ hasText: 'Lasa' });

  await pressButtons('Firaketana vaovao');
  await checkScreen();
  await chooseTiles('Andavadoaka');
  await checkScreen();
  await pressButtons('Manaraka');
  await checkScreen();
  await pressButtons('Manaraka');
  await chooseTiles('Voloso', 'An-tongotra');
  await checkScreen();
  await chooseTiles('Ambony riaky');
  await checkScreen();
  await chooseTiles('1');
  await pressButtons('Dingano', 'Orita');
  await newRecord.typeNumbers(1, 6000);
  await checkScreen();
  await newRecord.typeNumbers(45);
  await checkScreen();
  await pressButtons('Eny, marina', 'Dingano');
  await checkScreen();
  await pressButtons('Refeso');
  await newRecord.typeNumbers(15);
  await checkScreen();
  await pressButtons('Manaraka', 'Vita');
  await checkScreen();
  await pressButtons('Tehirizo');
  await sentRow.waitFor();
  await checkScreen();
  await sentRow.click();
  await page.getByTestId('catch-line').waitFor();
  await checkScreen();
  await pressButtons('Hilaza fahadisoana');
  await checkScreen();
}

test.describe('in Malagasy, the record screens', () => {
  test.use({
    admin: async ({ server }, provide) =>
      provide(await registerOrganisation(server.url, { countryPreset: 'MG' })),
  });

  test('pass axe and stay whole on a tablet', async ({ openMonitorPhone }) => {
    const { page } = await openMonitorPhone({ viewport: VIEWPORTS.tablet });
    await new SettingsPage(page).chooseLanguage('Malagasy');
    await visitRecordScreens(page, async () => {
      await expectWholeScreen(page);
      await expectAccessibleScreen(page);
    });
  });

  test('stay whole at 320 px with 200% text', async ({ openMonitorPhone }) => {
    const { page } = await openMonitorPhone({ viewport: VIEWPORTS.smallPhone, textScale: 2 });
    await new SettingsPage(page).chooseLanguage('Malagasy');
    await visitRecordScreens(page, () => expectWholeScreen(page));
  });
});

test('a long prompt and an error leave every key in view', async ({ admin, openMonitorPhone }) => {
  const prompts = {
    en: 'How long were they away, from leaving the beach to landing? '.repeat(3).trim(),
  };
  await admin.fetchBody('POST', '/config', { fields: [createField('hours', { prompts })] });
  const { page } = await openMonitorPhone({ viewport: VIEWPORTS.smallPhone, textScale: 2 });
  const newRecord = new NewRecordPage(page);
  await newRecord.startRecord();

  await newRecord.numberInput.fill('6000');

  await expect(page.getByRole('alert')).toBeInViewport({ ratio: 1 });
  for (const name of ['1', '0', 'Decimal mark', 'Erase', 'Next']) {
    await expect(newRecord.getButton(name)).toBeInViewport({ ratio: 1 });
  }
});
