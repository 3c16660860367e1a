import type { MemberSession } from '@catch/dev/testing/api-session';
import { createField, GEAR_FIELD } from '@catch/dev/testing/entry-forms';
import { createWorkbook } from '@catch/dev/testing/workbook';
import type { LandingSite } from '@catch/domain/api/sites';
import type { Condition } from '@catch/domain/forms/condition';
import type { FieldDef, FormConfig } from '@catch/domain/forms/form';
import { FormEditorPage } from '../pages/form-editor-page';
import { NewRecordPage } from '../pages/new-record-page';
import { test as base, expect } from '../support/fixtures';
import { XLSFORM } from '../support/import-files';
import { VIEWPORTS, type PhoneOptions } from '../support/phone';

const SHORT_FIELDS = [GEAR_FIELD, createField('fishers'), createField('note')];

const test = base.extend<{ openEditor: (options?: PhoneOptions) => Promise<FormEditorPage> }>({
  openEditor: async ({ openAdminPhone }, provide) => {
    await provide(async (options) => {
      const editor = new FormEditorPage((await openAdminPhone(options)).page);
      await editor.openFromManage();
      return editor;
    });
  },
});

function publishFields(admin: MemberSession, fields: FieldDef[]) {
  return admin.fetchBody('POST', '/config', { fields });
}

async function fetchFields(admin: MemberSession) {
  return (await admin.fetchBody<FormConfig>('GET', '/config')).fields;
}

async function fetchSiteId(admin: MemberSession, name: string) {
  const sites = await admin.fetchBody<LandingSite[]>('GET', '/sites');
  return sites.find((site) => site.name === name)!.id;
}

for (const size of ['phone', 'laptop'] as const) {
  test.describe(`on a ${size}`, () => {
    const viewport = VIEWPORTS[size];

    test('an admin adds a translated question for one site', async ({ admin, openEditor }) => {
      const editor = await openEditor({ viewport });
      await editor.addQuestion('Bait', 'One choice');
      await expect(editor.page.getByRole('alert')).toHaveText('Add at least one choice.');
      await expect(editor.getText('Not translated')).toBeVisible();

      await editor.fillField('Name (Kiswahili)', 'Chambo');
      await editor.toggleCheckboxes('Required');
      await editor.addChoices('Squid', 'Worm');
      await editor.getRow('Squid').click();
      await editor.choosePicture('Squid');
      await editor.fillField('Name (Kiswahili)', 'Ngisi');
      await editor.pressButton('Done');
      await expect(editor.getRow('Worm')).toContainText('Needs Kiswahili');

      await editor.pressButton('Certain sites only');
      await editor.toggleCheckboxes('Gazi');
      await editor.pressButton('Save');
      await expect(editor.getButton('“Landing site” is Gazi')).toBeVisible();
      await editor.closeQuestion();
      await editor.publishVersion(2);

      expect((await fetchFields(admin)).find(({ key }) => key === 'bait')).toMatchObject({
        required: true,
        labels: { en: 'Bait', sw: 'Chambo' },
        choices: [{ value: 'squid', icon: 'squid', labels: { sw: 'Ngisi' } }, { value: 'worm' }],
        showWhen: { field: '$site', operator: 'eq', value: await fetchSiteId(admin, 'Gazi') },
      });
    });

    test('an admin orders and retires, and sees the changes before publishing', async ({
      admin,
      openEditor,
    }) => {
      await publishFields(admin, SHORT_FIELDS);
      const editor = await openEditor({ viewport });
      await editor.openQuestion('Note');
      await editor.retireItem();
      await editor.openQuestion('Gear');
      await editor.getRow('Gillnet').click();
      await editor.retireItem();
      await editor.closeQuestion();
      await editor.openQuestion('Fishers');
      await editor.fillField('Highest', '12');
      await editor.closeQuestion();
      await editor.pressButton('Order');
      await editor.pressButton('Move Fishers up');

      await editor.pressButton('Publish');
      const changes = editor.getGroup('Your changes');
      await expect(changes).toContainText('The questions are in a new order.');
      await expect(changes).toContainText(/Note\s*Retired/);
      await expect(changes).toContainText('Retired choice: Gillnet');
      await expect(changes).toContainText('Highest: 500 → 12');
      await editor.confirmPublication(3);
      expect(await fetchFields(admin)).toMatchObject([
        { key: 'fishers', max: 12 },
        { key: 'gear', choices: [{ value: 'handline' }] },
      ]);
    });

    test('an admin imports an XLSForm with its sites, and declines its species', async ({
      admin,
      openEditor,
    }) => {
      const speciesBefore = await admin.fetchBody('GET', '/species');
      const editor = await openEditor({ viewport });
      await editor.importFile(XLSFORM);
      await expect(editor.getButton('Weight in kg: Weight (kg) · weight_kg')).toBeVisible();
      await editor.pressButton('Continue');
      await expect(editor.getText(/"photo" was left out/)).toBeVisible();
      await editor.toggleCheckboxes("Add the form's sites to my list now");
      await editor.pressButton('Open as draft');

      await expect(editor.getRow('Jetty fee')).toContainText(
        'Only if “Landing site” is North jetty',
      );
      await editor.publishVersion(2);
      const fields = await fetchFields(admin);
      expect(fields.map(({ key }) => key)).toEqual(['jetty_fee', 'species', 'weight']);
      expect(await admin.fetchBody('GET', '/species')).toEqual(speciesBefore);
    });
  });
}

test('questions and choices of earlier versions can be brought back and ordered', async ({
  admin,
  openEditor,
}) => {
  await publishFields(admin, [GEAR_FIELD]);
  const editor = await openEditor();
  await editor.restoreItem('Retired questions', 'Boat');
  await editor.openQuestion('Gear');
  await editor.restoreItem('Retired choices', 'Speargun');
  await editor.pressButton('Order');
  await editor.pressButton('Move Handline down');
  await editor.closeQuestion();
  await editor.pressButton('Add question');
  await editor.pressButton('Weight');
  await expect(editor.getText(/^Locked, because totals/)).toBeVisible();
  await editor.closeQuestion();
  await editor.publishVersion(3);

  expect(await fetchFields(admin)).toMatchObject([
    { choices: [{ value: 'gillnet' }, { value: 'handline' }, { value: 'speargun' }] },
    { key: 'boat' },
    { key: 'weight', unit: 'kg' },
  ]);
});

test('the kind, level and unit of a question lock once it is published', async ({
  admin,
  openEditor,
}) => {
  await publishFields(admin, [GEAR_FIELD]);
  const editor = await openEditor();
  await editor.addQuestion('Ice', 'Decimal number', 'Each species');
  await editor.fillField('Unit', 'bags');
  await editor.closeQuestion();
  await editor.publishVersion(3);

  await editor.openQuestion('Ice');
  await expect(editor.getText('Decimal number · Each species · bags')).toBeVisible();
  await expect(editor.getText(/^Locked, so that old and new records/)).toBeVisible();
  await expect(editor.page.getByLabel('Unit')).toBeHidden();
});

test('editing one rule of a nested condition leaves the others as they are', async ({
  admin,
  openEditor,
}) => {
  const createCondition = (fisherCount: number): Condition => ({
    any: [
      { field: 'gear', operator: 'eq', value: 'gillnet' },
      {
        all: [
          { field: 'gear', operator: 'answered' },
          { field: 'fishers', operator: 'gt', value: fisherCount },
        ],
      },
    ],
  });
  const note = createField('note', { showWhen: createCondition(3) });
  await publishFields(admin, [GEAR_FIELD, createField('fishers'), note]);
  const editor = await openEditor();
  await editor.openQuestion('Note');
  await editor.pressButton('“Fishers” is more than 3');
  await editor.fillField('Answer', '5');
  await editor.pressButton('Save');
  await editor.closeQuestion();
  await editor.publishVersion(3);
  expect((await fetchFields(admin)).at(-1)?.showWhen).toEqual(createCondition(5));
});

test('a name that is typed but not added is never lost unasked', async ({ openEditor }) => {
  const editor = await openEditor();
  await editor.pressButton('Add question');
  await editor.fillField('Name (English)', 'Bait');
  await editor.pressButton('Close');
  await editor.pressButton('Cancel');
  await editor.pressButton('Add');

  await editor.fillField('New choice (English)', 'Squid');
  await editor.closeQuestion();
  await editor.openQuestion('Bait');
  await expect(editor.getRow('Squid')).toBeVisible();
});

test('an impossible range blocks publishing until the draft is discarded', async ({
  admin,
  openEditor,
}) => {
  await publishFields(admin, SHORT_FIELDS);
  const editor = await openEditor();
  await editor.openQuestion('Fishers');
  await editor.fillField('Lowest', '10');
  await editor.fillField('Highest', '5');
  await editor.closeQuestion();
  await expect(editor.getRow('Fishers')).toContainText('No answer fits from 10 to 5.');
  await editor.pressButton('Publish');
  await expect(editor.getButton('Publish version 3')).toBeDisabled();

  await editor.goBack();
  await editor.pressButton('Discard draft');
  await editor.dialog.getByRole('button', { name: 'Discard draft' }).click();
  await expect(editor.getText('Version 2 is published')).toBeVisible();
});

test('a draft survives Back, a lost connection and a reload', async ({ admin, openAdminPhone }) => {
  await publishFields(admin, [GEAR_FIELD]);
  const phone = await openAdminPhone();
  const editor = new FormEditorPage(phone.page);
  await editor.openFromManage();
  await editor.addQuestion('Ice', 'Yes or no');
  await phone.setAirplaneMode(true);
  await editor.fillField('Name (English)', 'Ice on board');
  await phone.page.goBack();
  await expect(editor.getText('Draft saved on this device')).toBeVisible();

  await phone.restartApp('form');
  await expect(editor.getText(/^No connection. You can edit now/)).toBeVisible();
  await expect(editor.getRow('Ice on board')).toBeVisible();
});

test('the preview asks the draft in Kiswahili, and stores nothing', async ({
  admin,
  openEditor,
}) => {
  await publishFields(admin, [GEAR_FIELD]);
  const editor = await openEditor();
  await editor.openQuestion('Gear');
  await editor.fillField('Question (Kiswahili)', 'Walitumia nini?');
  await editor.closeQuestion();

  await editor.openPreview('Kiswahili');
  const stepper = new NewRecordPage(editor.page);
  const mainButton = editor.page.getByRole('button').last();
  await stepper.chooseTiles('Gazi');
  await mainButton.click();
  await mainButton.click();
  await expect(stepper.prompt).toHaveText('Walitumia nini?');
  await stepper.chooseTiles('Handline');
  await mainButton.click();

  await expect(editor.getText('1 change to publish')).toBeVisible();
  await editor.goBack();
  await editor.goBack();
  await editor.openTab('Records');
  await expect(editor.getText('No records yet')).toBeVisible();
});

test("the second of two admins sees the first one's changes and keeps their own", async ({
  admin,
  openEditor,
}) => {
  const editor = await openEditor();
  await editor.addQuestion('Ice', 'Yes or no');
  await editor.closeQuestion();
  await editor.pressButton('Publish');
  await publishFields(admin, [...(await fetchFields(admin)), createField('buyer')]);

  await editor.pressButton('Publish version 2');
  await expect(editor.getGroup("The other admin's changes")).toContainText('Buyer');
  await expect(editor.getGroup('Your changes')).toContainText('Ice');
  await editor.confirmPublication(3);
  const keys = (await fetchFields(admin)).map(({ key }) => key);
  expect(keys).toEqual(expect.arrayContaining(['ice', 'buyer']));
});

test('a workbook that is not an XLSForm is refused with the cause', async ({ openEditor }) => {
  const editor = await openEditor();
  const buffer = createWorkbook({ sites: [['name'], ['Gazi']], prices: [['KES']] });
  await editor.importFile({ name: 'sites.xlsx', buffer });
  await expect(editor.page.getByRole('alert')).toContainText('it has no sheet named "survey"');
});
