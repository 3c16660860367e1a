import {
  CATCH_FIELDS,
  createChoices,
  createField,
  GEAR_FIELD,
  TAP_GOAL_FIELDS,
} from '@catch/dev/testing/entry-forms';
import { listServerRecords } from '@catch/dev/testing/stored-records';
import { SECOND_MS } from '@catch/domain/time';
import type { Locator } from '@playwright/test';
import { NewRecordPage } from '../pages/new-record-page';
import { SettingsPage } from '../pages/settings-page';
import { expect, test } from '../support/fixtures';
import { countLandingTaps } from '../support/tap-count';

const OCTOPUS_ID = '210788';

/** Needs a paused clock, so that the second tap is within the guard's timeout on any machine. */
async function tapTwice(control: Locator) {
  await control.page().clock.runFor(SECOND_MS);
  await control.dblclick();
}

/** As `tapTwice`, but the second tap waits until the first has closed the screen of `control`. */
async function tapTwiceAcrossExit(control: Locator) {
  const page = control.page();
  await control.click();
  await page.getByRole('tablist').waitFor();
  await page.mouse.down();
  await page.mouse.up();
  await page.clock.runFor(SECOND_MS);
}

test('a landing takes 35 taps, and the next boat 31', async ({ admin, openMonitorPhone }) => {
  await admin.fetchBody('POST', '/config', { fields: TAP_GOAL_FIELDS });
  const { page } = await openMonitorPhone();

  expect(await countLandingTaps(page)).toEqual({ firstBoat: 35, nextBoat: 31 });

  const expectedRecord = { lines: Array(3).fill({ values: { count: 12, weight: 4.5 } }) };
  await expect.poll(() => listServerRecords(admin)).toMatchObject([expectedRecord, expectedRecord]);
});

test('all seven field types are recorded, at three levels', async ({ admin, openMonitorPhone }) => {
  const fields = [
    GEAR_FIELD,
    createField('grounds', { type: 'multiChoice', choices: createChoices('reef', 'lagoon') }),
    createField('tide', { type: 'decimal', min: -5, max: 5 }),
    ...CATCH_FIELDS,
    createField('price'),
    createField('length'),
    createField('female', { type: 'photoless-boolean', level: 'individual' }),
    createField('note'),
  ];
  await admin.fetchBody('POST', '/config', { fields });
  const { page } = await openMonitorPhone();
  const newRecord = new NewRecordPage(page);

  await newRecord.startRecord();
  await newRecord.chooseTiles('Gillnet');
  await page.getByRole('checkbox', { name: 'Reef' }).click();
  await page.getByRole('checkbox', { name: 'Lagoon' }).click();
  await newRecord.nextButton.click();
  await newRecord.pressButton('Minus');
  await newRecord.tapNumbers(0.5);
  await newRecord.pressButton('Octopus');
  await newRecord.typeNumbers(2, 3.25, 240);
  await newRecord.pressButton('Measure');
  await newRecord.typeNumbers(15);
  await newRecord.chooseTiles('No');
  await newRecord.pressEnterOn(newRecord.nextButton, newRecord.getButton('Done'));
  await expect(page.getByRole('textbox', { name: 'Note' })).toBeFocused();
  await expect(page.getByRole('alert')).toBeHidden();
  await newRecord.fillField('Note', 'Rough sea');
  await newRecord.pressEnterOn(newRecord.nextButton);
  await expect(newRecord.getAnswerRow('Octopus')).toContainText('3.25 kg · 240 KES/kg');
  await newRecord.saveRecord();

  await expect
    .poll(() => listServerRecords(admin))
    .toMatchObject([
      {
        values: { gear: 'gillnet', grounds: ['reef', 'lagoon'], tide: -0.5, note: 'Rough sea' },
        lines: [
          {
            values: { species: OCTOPUS_ID, count: 2, weight: 3.25, price: 240 },
            individuals: [{ length: 15, female: false }],
          },
        ],
      },
    ]);
});

test('a double tap counts once', async ({ admin, openMonitorPhone }) => {
  const fields = [GEAR_FIELD, createField('fishers'), ...CATCH_FIELDS];
  await admin.fetchBody('POST', '/config', { fields });
  const { page } = await openMonitorPhone();
  const newRecord = new NewRecordPage(page);
  await newRecord.startRecord();
  await newRecord.getTile('Handline').hover();
  await page.clock.install();
  await page.clock.pauseAt(Date.now() + 60 * SECOND_MS);

  await tapTwice(newRecord.getTile('Handline'));
  await expect(newRecord.prompt).toHaveText('Fishers');

  await tapTwice(newRecord.getButton('Other'));
  await expect(newRecord.numberInput).toHaveValue('');
  await expect(newRecord.numberInput).toBeFocused();

  await newRecord.typeNumbers(25);
  await tapTwice(newRecord.getButton('Search'));
  await tapTwice(newRecord.getButton('Close search'));
  await tapTwice(newRecord.getButton('More'));
  await expect(newRecord.prompt).toHaveText('Species');

  await tapTwice(newRecord.getButton('Octopus'));
  await newRecord.typeNumbers(1, 45);
  await tapTwice(newRecord.getButton('No, change it'));
  await expect(newRecord.numberInput).toHaveValue('45');
});

test('a double tap on Clear chooses nothing', async ({ admin, openMonitorPhone }) => {
  const choices = createChoices(...'abcdefghijkl'.split(''));
  await admin.fetchBody('POST', '/config', {
    fields: [createField('bait', { choices, required: false })],
  });
  const { page } = await openMonitorPhone();
  const newRecord = new NewRecordPage(page);
  await newRecord.startRecord();
  await newRecord.pressEnterOn(newRecord.getTile('A'), newRecord.getButton('Back'));
  await newRecord.getButton('Clear').hover();
  await page.clock.install();
  await page.clock.pauseAt(Date.now() + 60 * SECOND_MS);

  await tapTwice(newRecord.getButton('Clear'));

  await expect(newRecord.getButton('Skip')).toBeVisible();
});

test('a double tap that closes New record presses nothing beneath it', async ({
  openMonitorPhone,
}) => {
  const { page } = await openMonitorPhone();
  const newRecord = new NewRecordPage(page);
  await newRecord.enterLanding({ lines: [] });
  await newRecord.getButton('Save').hover();
  await page.clock.install();
  await page.clock.pauseAt(Date.now() + 60 * SECOND_MS);

  await tapTwiceAcrossExit(newRecord.getButton('Save'));
  await expect(newRecord.getHeading('My records')).toBeVisible();

  await page.clock.resume();
  await newRecord.openFromHome();
  await newRecord.getButton('Discard').hover();
  await page.clock.pauseAt(Date.now() + 120 * SECOND_MS);

  await tapTwiceAcrossExit(newRecord.getButton('Discard'));
  await expect(newRecord.getButton('Lock or switch person')).toBeVisible();
});

test('the Tab key skips the page that is rendered ahead', async ({ openMonitorPhone }) => {
  const { page } = await openMonitorPhone();
  const newRecord = new NewRecordPage(page);
  await newRecord.openFromHome();
  await page.getByLabel('Change date').waitFor({ state: 'attached' });

  await newRecord.getButton('Back').press('Tab');

  await expect(page.getByTestId('step-page').locator(':focus')).toHaveCount(0);
});

test('a second line starts with no search, scroll or text of the first', async ({
  admin,
  openMonitorPhone,
}) => {
  await admin.fetchBody('POST', '/config', { fields: CATCH_FIELDS });
  const { page } = await openMonitorPhone();
  const newRecord = new NewRecordPage(page);
  await newRecord.startRecord();
  await newRecord.searchTiles('a');
  await newRecord.pressButton('More');
  await newRecord.pressButton(/Acanthurus/);
  await newRecord.typeNumbers(12, 4.5);

  await expect(newRecord.prompt).toBeInViewport();
  await newRecord.pressButton('Rabbitfish');
  await expect(newRecord.numberInput).toHaveValue('');
});

test('a typed number is never misread', async ({ admin, openMonitorPhone }) => {
  await admin.fetchBody('POST', '/config', { fields: [createField('hours'), GEAR_FIELD] });
  const { page } = await openMonitorPhone();
  const newRecord = new NewRecordPage(page);
  await newRecord.startRecord();

  await test.step('"1 5" is an error, never 15', async () => {
    await page.keyboard.type('1 5\n');
    await expect(page.getByRole('alert')).toHaveText('This is not a number');
    await expect(newRecord.nextButton).toBeDisabled();
  });

  await test.step('in Portuguese, 2,5 survives going on and back', async () => {
    await newRecord.numberInput.fill('2');
    await newRecord.pressButton('Park');
    await new SettingsPage(page).chooseLanguage('Português');
    await newRecord.resumeDraft();
    for (const key of ',5') await newRecord.getText(key).click();
    await newRecord.pressEnterOn(newRecord.numberInput, newRecord.backButton);
    await expect(newRecord.numberInput).toHaveValue('2,5');
    await expect(page.getByRole('alert')).toBeHidden();
  });
});

test('unusual weights are questioned offline, and flagged only if confirmed', async ({
  admin,
  openMonitorPhone,
}) => {
  await admin.fetchBody('POST', '/config', { fields: CATCH_FIELDS });
  const phone = await openMonitorPhone();
  const newRecord = new NewRecordPage(phone.page);
  await phone.setAirplaneMode(true);
  await newRecord.startRecord();

  await newRecord.pressButton('Octopus');
  await newRecord.typeNumbers(1, 45);
  await expect(phone.page.getByRole('dialog')).toContainText('45 kg for one Octopus');
  for (const name of ['Yes, it is right', 'Done', 'Save and next boat', 'Octopus'])
    await newRecord.pressEnterOn(newRecord.getButton(name));

  await newRecord.typeNumbers(1, 45);
  await newRecord.pressButton('No, change it');
  await newRecord.typeNumbers(1.5);
  await newRecord.pressEnterOn(newRecord.getButton('Done'));
  await newRecord.saveRecord();
  await phone.setAirplaneMode(false);

  await expect
    .poll(() => listServerRecords(admin))
    .toMatchObject([
      { flags: [], lines: [{ values: { weight: 1.5 } }] },
      { flags: ['unusual'], lines: [{ values: { weight: 45 } }] },
    ]);
});

test('an admin adds a site from the site step', async ({ openAdminPhone }) => {
  const newRecord = new NewRecordPage((await openAdminPhone()).page);
  await newRecord.openFromHome();

  await newRecord.pressButton('Add a site');
  await newRecord.fillField('Site name', 'Wasini Pônto');
  await newRecord.pressButton('Save');

  await expect(newRecord.prompt).toHaveText('When was the landing?');
  await newRecord.pressButton('Back');
  await newRecord.searchTiles('ponto');
  await expect(newRecord.getTile('Wasini Pônto')).toBeChecked();
});

test('a monitor finds a species', async ({ admin, openMonitorPhone }) => {
  await admin.fetchBody('POST', '/config', { fields: [createField('species')] });
  const phone = await openMonitorPhone();
  const newRecord = new NewRecordPage(phone.page);
  await newRecord.startRecord();

  await test.step('the cached list is searched when a look-up has no signal', async () => {
    await phone.setAirplaneMode(true);
    await newRecord.searchTiles('JONGOO');
    await newRecord.pressButton('Look up');
    await expect(phone.page.getByRole('alert')).toContainText('Look up needs signal');
    await expect(newRecord.getButton('Sea cucumber Holothuroidea')).toBeVisible();
  });

  await test.step('a look-up that finds nothing says "No match"', async () => {
    await phone.setAirplaneMode(false);
    await newRecord.fillField('Search', 'zzzz');
    await newRecord.pressButton('Look up');
    await expect(newRecord.getText('No match')).toBeVisible();
  });

  await test.step('a species that is looked up can be recorded at once', async () => {
    await newRecord.fillField('Search', 'Katsuwonus pelamis');
    await newRecord.pressButton('Look up');
    await phone.page.getByTestId('taxon').first().click();
    await newRecord.pressEnterOn(newRecord.getButton('Done'));
    await newRecord.saveRecord();
    await expect
      .poll(() => listServerRecords(admin))
      .toMatchObject([{ lines: [{ values: { species: '127018' } }] }]);
  });
});
