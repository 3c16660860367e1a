import {
  CATCH_FIELDS,
  createChoices,
  createField,
  GEAR_FIELD,
  TAP_GOAL_FIELDS,
} from '@catch/dev/testing/entry-forms';
import { listServerRecords } from '@catch/dev/testing/weight-form';
import { NewRecordPage } from '../pages/new-record-page';
import { SettingsPage } from '../pages/settings-page';
import { expect, test } from '../support/fixtures';
import { countLandingTaps } from '../support/tap-count';

const OCTOPUS_ID = '210788';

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
  await newRecord.tapNumbers(2, 3.25);
  await newRecord.pressButton('Measure');
  await newRecord.tapNumbers(15);
  await newRecord.chooseTiles('No');
  await newRecord.nextButton.click();
  await newRecord.pressButton('Done');
  await newRecord.fillField('Note', 'Rough sea');
  await newRecord.nextButton.click();
  await newRecord.saveRecord();

  await expect
    .poll(() => listServerRecords(admin))
    .toMatchObject([
      {
        values: { gear: 'gillnet', grounds: ['reef', 'lagoon'], tide: -0.5, note: 'Rough sea' },
        lines: [
          {
            values: { species: OCTOPUS_ID, count: 2, weight: 3.25 },
            individuals: [{ length: 15, female: false }],
          },
        ],
      },
    ]);
});

test('a double tap answers one question', async ({ openMonitorPhone }) => {
  const phone = await openMonitorPhone();
  const newRecord = new NewRecordPage(phone.page);
  await newRecord.startRecord();
  // With timers paused, the second tap falls within the guard's time on a machine of any speed.
  await newRecord.getTile('Handline').hover();
  await phone.page.clock.install();
  await phone.page.clock.pauseAt(Date.now() + 60_000);

  await newRecord.getTile('Handline').dblclick();

  await expect(newRecord.prompt).toHaveText('Which boat did they use?');
});

test('every key and Next fit a small screen without scrolling', async ({ openMonitorPhone }) => {
  const newRecord = new NewRecordPage((await openMonitorPhone()).page);
  await newRecord.openWeightStep();

  await newRecord.numberInput.fill('6000');

  await expect(newRecord.prompt).toBeInViewport({ ratio: 1 });
  for (const name of ['1', '0', 'Decimal mark', 'Erase', 'Next']) {
    await expect(newRecord.getButton(name)).toBeInViewport({ ratio: 1 });
  }
});

test('a typed "1 5" is an error, never 15', async ({ openMonitorPhone }) => {
  const { page } = await openMonitorPhone();
  const newRecord = new NewRecordPage(page);
  await newRecord.openWeightStep();

  await page.keyboard.type('1 5\n');
  await expect(page.getByRole('alert')).toHaveText('This is not a number');
  await expect(newRecord.nextButton).toBeDisabled();
});

test('in Portuguese, 2,5 survives going on and back', async ({ openMonitorPhone }) => {
  const { page } = await openMonitorPhone();
  const newRecord = new NewRecordPage(page);
  await newRecord.openWeightStep();
  await newRecord.pressButton('Park');
  await new SettingsPage(page).chooseLanguage('Português');
  await newRecord.resumeDraft();

  for (const key of '2,5') await newRecord.getText(key).click();
  await newRecord.numberInput.press('Enter');
  await newRecord.backButton.click();

  await expect(newRecord.numberInput).toHaveValue('2,5');
  await expect(page.getByRole('alert')).toBeHidden();
});

test('an answer changed from the review asks what it reveals, then returns', async ({
  admin,
  openMonitorPhone,
}) => {
  const showWhen = { field: 'gear', operator: 'eq', value: 'gillnet' } as const;
  const fields = [GEAR_FIELD, createField('hours', { showWhen }), createField('fishers')];
  await admin.fetchBody('POST', '/config', { fields });
  const newRecord = new NewRecordPage((await openMonitorPhone()).page);
  await newRecord.startRecord();
  await newRecord.chooseTiles('Handline');
  await newRecord.pressButton('Other');
  await newRecord.tapNumbers(25);

  await newRecord.getAnswerRow('Gear').click();
  await newRecord.chooseTiles('Gillnet');
  await newRecord.tapNumbers(6);
  await newRecord.saveRecord();

  await expect
    .poll(() => listServerRecords(admin))
    .toMatchObject([{ values: { gear: 'gillnet', hours: 6, fishers: 25 } }]);
});

test('removing a line leaves the others', async ({ openMonitorPhone }) => {
  const newRecord = new NewRecordPage((await openMonitorPhone()).page);
  await newRecord.enterLanding({
    lines: [
      { species: 'Octopus', weight: 3 },
      { species: 'Yellowfin tuna', weight: 10 },
      { species: 'Rabbitfish', weight: 2 },
    ],
  });

  await newRecord.getAnswerRow('Yellowfin tuna').click();
  await newRecord.pressButton('Remove Yellowfin tuna');
  await newRecord.pressButton('Remove');

  await expect(newRecord.getAnswerRow('Octopus')).toContainText('3 kg');
  await expect(newRecord.getAnswerRow('Rabbitfish')).toContainText('2 kg');
  await expect(newRecord.getText('5 kg')).toBeVisible();
});

test('45 kg for one octopus is questioned offline, and flagged once confirmed', async ({
  admin,
  openMonitorPhone,
}) => {
  const phone = await openMonitorPhone();
  const newRecord = new NewRecordPage(phone.page);
  await phone.setAirplaneMode(true);
  await newRecord.openWeightStep();

  await newRecord.tapNumbers(45);
  await expect(phone.page.getByRole('dialog')).toContainText('45 kg for one Octopus');
  await newRecord.pressButton('Yes, it is right');
  await newRecord.typeNumbers(undefined);
  await newRecord.pressButton('Done');
  await newRecord.saveRecord();
  await phone.setAirplaneMode(false);

  await expect.poll(() => listServerRecords(admin)).toMatchObject([{ flags: ['unusual'] }]);
});

test('a questioned weight that is corrected is not flagged', async ({
  admin,
  openMonitorPhone,
}) => {
  const newRecord = new NewRecordPage((await openMonitorPhone()).page);
  await newRecord.openWeightStep();

  await newRecord.typeNumbers(45);
  await newRecord.pressButton('No, change it');
  await newRecord.typeNumbers(1.5, undefined);
  await newRecord.pressButton('Done');
  await newRecord.saveRecord();

  await expect
    .poll(() => listServerRecords(admin))
    .toMatchObject([{ flags: [], lines: [{ values: { weight: 1.5 } }] }]);
});

test('an admin adds a site from the site step', async ({ admin, openAdminPhone }) => {
  await admin.fetchBody('POST', '/config', { fields: [GEAR_FIELD] });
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

test.describe('species', () => {
  test.beforeEach(async ({ admin }) => {
    await admin.fetchBody('POST', '/config', { fields: [createField('species')] });
  });

  test('a species that is looked up can be recorded at once', async ({
    admin,
    openMonitorPhone,
  }) => {
    const { page } = await openMonitorPhone();
    const newRecord = new NewRecordPage(page);
    await newRecord.startRecord();

    await newRecord.searchTiles('Katsuwonus pelamis');
    await newRecord.pressButton('Look up');
    await page.getByTestId('taxon').first().click();
    await newRecord.pressButton('Done');
    await newRecord.saveRecord();

    await expect
      .poll(() => listServerRecords(admin))
      .toMatchObject([{ lines: [{ values: { species: '127018' } }] }]);
  });

  test('a look-up that finds nothing says "No match"', async ({ openMonitorPhone }) => {
    const newRecord = new NewRecordPage((await openMonitorPhone()).page);
    await newRecord.startRecord();

    await newRecord.searchTiles('zzzz');
    await newRecord.pressButton('Look up');

    await expect(newRecord.getText('No match')).toBeVisible();
  });

  test('the cached list is still searched when a look-up has no signal', async ({
    openMonitorPhone,
  }) => {
    const phone = await openMonitorPhone();
    const newRecord = new NewRecordPage(phone.page);
    await phone.setAirplaneMode(true);
    await newRecord.startRecord();

    await newRecord.searchTiles('JONGOO');
    await newRecord.pressButton('Look up');

    await expect(phone.page.getByRole('alert')).toContainText('Look up needs signal');
    await expect(newRecord.getButton('Sea cucumber Holothuroidea')).toBeVisible();
  });
});
