import { randomUUID } from 'node:crypto';
import { createRecordFixture, type RecordFixture } from '@catch/dev/testing/record-fixture';
import { DAY_MS, formatInstant } from '@catch/domain/time';
import { ReviewPage } from '../pages/review-page';
import { test as base, expect } from '../support/fixtures';
import { VIEWPORTS } from '../support/phone';

const test = base.extend<{ records: RecordFixture }>({
  records: async ({ admin, server }, provide) => {
    await provide(await createRecordFixture(admin, server.clock));
  },
});

for (const size of ['smallPhone', 'laptop'] as const) {
  test.describe(`on a ${size}`, () => {
    const viewport = VIEWPORTS[size];

    test('an admin finds a record by its site and corrects it', async ({
      records,
      openAdminPhone,
    }) => {
      const site = await records.addSite('South beach');
      await records.storeRecord();
      const { id } = await records.storeRecord({ landingSiteId: site.id });
      const { page } = await openAdminPhone({ viewport });
      const screen = new ReviewPage(page);

      await screen.openFromManage('Records');
      await expect(screen.getRecordRows()).toHaveCount(2);
      if (size === 'smallPhone') await screen.pressButton('Filters');
      await screen.selectOption('Site', 'South beach');
      await expect(page).toHaveURL(new RegExp(`records\\?siteId=${site.id}$`));
      await expect(screen.getRecordRows()).toHaveCount(1);

      await screen.getRecordRows().click();
      await screen.startWeightCorrection('6000');
      await expect(screen.getText('“Weight” must be from 0 to 5,000.')).toBeVisible();
      await expect(screen.getButton('Save')).toBeDisabled();
      await screen.fillField('Weight (kg)', '21,5');
      await screen.saveCorrection('Digits swapped');

      await expect(screen.getText('“Digits swapped”')).toBeVisible();
      await expect(screen.getText('Reef mix · Weight: 12 kg → 21.5 kg')).toBeVisible();
      expect((await records.readRecord(id)).lines).toEqual(records.buildLines(21.5));
    });

    test('an admin excludes a duplicate and keeps the rest in bulk', async ({
      records,
      openAdminPhone,
    }) => {
      const note = 'Rough sea. '.repeat(180);
      await records.storeRecord({ unusual: true, values: { fishers: 2, note } });
      await records.storeRecord({ clockSuspect: true });
      const { occurredAt } = await records.storeRecord();
      const duplicate = await records.storeRecord({ occurredAt });
      const { page } = await openAdminPhone({ viewport });
      const screen = new ReviewPage(page);

      await screen.openFromManage('Review');
      const longNoteBox = await screen.getQueueCard('Rough sea.').boundingBox();
      expect(longNoteBox?.height).toBeLessThan(viewport.height);
      const card = screen.getQueueCard('Possible duplicate');
      await expect(card.getByText('Reef mix · 12 kg')).toHaveCount(2);
      await card.getByRole('button', { name: 'Exclude' }).click();
      await screen.submitReason('Exclude', 'Entered twice');
      await expect(screen.getText('To review: 2')).toBeVisible();
      await screen.pressButton('Select all');
      await screen.pressButton('Keep 2');
      await screen.submitReason('Keep', 'Asked Amina');

      await expect(screen.getText('Nothing to review')).toBeVisible();
      expect(await records.listIds('excluded=true')).toEqual([duplicate.id]);
    });

    test('an admin sees days worked and silent phones', async ({
      records,
      server,
      openAdminPhone,
    }) => {
      for (const time of ['10T06', '10T08', '11T06']) {
        await records.storeRecord({ occurredAt: `2024-03-${time}:00:00Z` });
      }
      await server.database.queries
        .updateTable('sessions')
        .set({ lastUsedAt: formatInstant(server.clock.now() - 8 * DAY_MS) })
        .where('accountId', '=', records.monitor.member.authUid)
        .execute();
      const phone = await openAdminPhone({ viewport });
      const screen = new ReviewPage(phone.page);

      await phone.openPath('team?month=2024-04');
      await screen.pressButton('Previous month');

      await expect(phone.page.getByRole('cell')).toHaveText(['Amina', '2', '3']);
      await expect(screen.getButton(/^Amina\s*Last contact/)).toBeVisible();
    });
  });
}

test('an admin answers a mistake report', async ({ records, openAdminPhone }) => {
  const { id } = await records.storeRecord();
  await records.sendBatch({ reports: [records.buildReport(id)] });
  const phone = await openAdminPhone();
  const screen = new ReviewPage(phone.page);

  await phone.openPath(`records/${id}`);
  await screen.pressButton('Answer');
  await screen.fillField('Your answer', 'Thank you');
  await screen.pressButton('Send answer');

  await expect(screen.getText('Admin: Thank you')).toBeVisible();
});

test('an admin restores a withdrawn record', async ({ records, openAdminPhone }) => {
  const { id } = await records.storeRecord();
  await records.sendBatch({ withdrawals: [id] });
  const phone = await openAdminPhone();
  const screen = new ReviewPage(phone.page);

  await phone.openPath('records?state=withdrawn');
  await screen.getRecordRows().click();
  await screen.pressButton('Restore');
  await screen.submitReason('Restore', 'Deleted by accident');

  await expect(screen.getText(/restored it$/)).toBeVisible();
  expect(await records.listIds()).toEqual([id]);
});

test('a correction does not overwrite an edit that arrives meanwhile', async ({
  records,
  openAdminPhone,
}) => {
  const upload = await records.storeRecord();
  const phone = await openAdminPhone();
  const screen = new ReviewPage(phone.page);

  await phone.openPath(`records/${upload.id}`);
  await screen.startWeightCorrection('15');
  await records.sendRecord(records.buildEdit(upload, 21));
  await screen.saveCorrection('Weighed again');
  await screen.pressButton('Show the newest version');

  await expect(phone.page.getByLabel('Weight (kg)')).toHaveValue('21');
});

test('leaving an unsaved correction asks first', async ({ records, openAdminPhone }) => {
  const { id } = await records.storeRecord();
  const phone = await openAdminPhone();
  const screen = new ReviewPage(phone.page);

  await phone.openPath(`records/${id}`);
  await screen.startWeightCorrection('15');
  await screen.goBack();
  await screen.pressButton('Discard');

  await expect(screen.getText('12 kg · North beach')).toBeVisible();
});

test('an admin accepts a held record whose site the server lacks', async ({
  records,
  openAdminPhone,
}) => {
  const site = { ...records.site, id: randomUUID(), name: 'Lost beach' };
  const upload = records.buildUpload({ landingSiteId: site.id });
  await records.monitor.fetchBody('POST', '/held-records', {
    authorProof: records.monitor.authorProof,
    records: [upload],
    configs: [],
    sites: [site],
    species: [],
  });
  const { page } = await openAdminPhone();
  const screen = new ReviewPage(page);

  await screen.openFromManage('Review');
  await screen.pressButton('See held records');
  await expect(screen.getText('Site: Lost beach')).toBeVisible();
  await screen.pressButton('Accept');

  await expect(screen.getText('No held records')).toBeVisible();
  expect(await records.listIds()).toEqual([upload.id]);
});
