import { createExportFixture } from '@catch/dev/testing/export-fixture';
import { DataOutPage } from '../pages/data-out-page';
import { expect, test } from '../support/fixtures';
import { VIEWPORTS, type Phone } from '../support/phone';

async function openDataOut({ page }: Phone): Promise<DataOutPage> {
  const dataOut = new DataOutPage(page);
  await dataOut.openScreen();
  return dataOut;
}

test("an admin downloads one site's catches from a date", async ({
  server,
  admin,
  openAdminPhone,
}) => {
  const { addSite, storeRecord } = await createExportFixture(server, admin);
  const { id: landingSiteId } = await addSite('Baía Azul');
  const expected = await storeRecord({ landingSiteId, occurredAt: '2025-03-10T08:00:00Z' });
  await storeRecord({ landingSiteId, occurredAt: '2025-03-09T08:00:00Z' });
  await storeRecord({ occurredAt: '2025-03-10T08:00:00Z' });
  const dataOut = await openDataOut(await openAdminPhone({ viewport: VIEWPORTS.laptop }));

  await dataOut.selectOption('File', 'Catches (CSV)');
  await dataOut.typeDate('From', '2025-03-10');
  await dataOut.selectOption('Site', 'Baía Azul');
  const { name, text } = await dataOut.downloadFile();

  expect(name).toMatch(/-catches-[\d-]{10}\.csv$/);
  expect(text.trim().split('\n').slice(1)).toEqual([expect.stringContaining(expected.id)]);
  await expect(dataOut.getText('The download has started in your browser.')).toBeVisible();
});

test('a copied address works until its key is revoked', async ({ openAdminPhone }) => {
  const dataOut = await openDataOut(await openAdminPhone({ viewport: VIEWPORTS.laptop }));
  await dataOut.createKey('Ministry dashboard');
  const address = await dataOut.copyAddress('Landings (CSV)');
  await dataOut.pressButton('Done');
  await expect(dataOut.getText('Never used')).toBeVisible();

  expect(await (await fetch(address)).text()).toContain('record_id');
  await dataOut.page.reload();
  await expect(dataOut.getText(/^Last used/)).toBeVisible();

  await dataOut.revokeKey('Ministry dashboard');
  await expect(dataOut.getText(/^No keys yet/)).toBeVisible();
  expect((await fetch(address)).status).toBe(401);
});

test('a workbook that is too large says what to do, and fewer dates download', async ({
  server,
  admin,
  openAdminPhone,
}) => {
  await (await createExportFixture(server, admin)).exceedWorkbookLimit();
  const dataOut = await openDataOut(await openAdminPhone());

  await dataOut.pressButton('Download');
  await expect(dataOut.getText(/^Too many rows for Excel.*download the CSV files/)).toBeVisible();

  await dataOut.typeDate('To', '2020-12-31');
  expect((await dataOut.downloadFile()).name).toMatch(/-workbook-[\d-]{10}\.xlsx$/);
});

test('offline, the downloads and the keys both say that there is no connection', async ({
  openAdminPhone,
}) => {
  const phone = await openAdminPhone();
  await phone.setAirplaneMode(true);
  await phone.restartApp();
  const dataOut = await openDataOut(phone);

  await dataOut.pressButton('Download');

  await expect(phone.page.getByRole('alert')).toContainText('The server cannot be reached');
  await expect(dataOut.getHeading('No connection')).toBeVisible();
});
