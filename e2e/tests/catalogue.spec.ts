import type { Species } from '@catch/domain/api/species';
import { CataloguePage } from '../pages/catalogue-page';
import { expect, test } from '../support/fixtures';
import { SITES_CSV, SPECIES_CSV } from '../support/import-files';
import { VIEWPORTS, type Phone } from '../support/phone';

async function openList({ page }: Phone, name: 'Sites' | 'Species') {
  const list = new CataloguePage(page);
  await list.openList(name);
  return list;
}

for (const size of ['phone', 'laptop'] as const) {
  const options = { viewport: VIEWPORTS[size] };

  test(`an admin adds, retires and restores a site on a ${size}`, async ({ openAdminPhone }) => {
    const sites = await openList(await openAdminPhone(options), 'Sites');
    await sites.pressButton('Add site');
    await sites.fillField('Name', 'gazi');
    await sites.pressButton('Save');
    await expect(sites.getText(/^A site already has this name/)).toBeVisible();
    await sites.fillField('Name', 'Kiwe');
    await sites.fillField('Latitude', "4°30'S");
    await sites.fillField('Longitude', '39,25');
    await sites.submitDialog('Save');

    await sites.openRow('Kiwe');
    await sites.submitDialog('Retire');
    await expect(sites.getRow('Kiwe')).toHaveText('Kiwe-4.50000, 39.25000Retired');

    await sites.openRow('Kiwe');
    await sites.submitDialog('Restore');
    await expect(sites.getRow('Kiwe')).not.toContainText('Retired');
  });

  test(`an admin corrects a column and imports sites on a ${size}`, async ({ openAdminPhone }) => {
    const sites = await openList(await openAdminPhone(options), 'Sites');
    await sites.importFile(SITES_CSV);
    await expect(sites.getText(/^Row 5: The position "95; 39,2" was left out/)).toBeVisible();
    await sites.selectOption('Column B Village', 'Name');
    await expect(sites.getPreviewCell('Kiwe')).toBeVisible();
    await sites.storePreview();

    await sites.fillField('Search', 'Kiwe');
    await expect(sites.getRow('Kiwe')).toContainText('-4.10000, 39.60000');
  });

  test(`an admin builds the species list on a ${size}`, async ({ admin, openAdminPhone }) => {
    const species = await openList(await openAdminPhone(options), 'Species');
    await species.pressButton('Add species');
    await species.fillField('Scientific or common name', 'Prionace glauca');
    await species.pressButton('Search');
    await species.getRow('Blue shark').click();
    await species.fillField('Name (Kiswahili)', 'Papa bluu');
    await species.submitDialog('Save');

    await species.pressButton('Add your own entry');
    await species.fillField('Name (English)', 'Bait');
    await species.choosePicture('Sardine');
    await species.submitDialog('Save');
    await species.goBack();

    await species.importFile(SPECIES_CSV);
    await species.storePreview();

    const stored = await admin.fetchBody<Species[]>('GET', '/species');
    const findByName = (name: string) =>
      stored.find(({ localNames }) => Object.values(localNames).includes(name));
    expect(['Papa bluu', 'Bait', 'Kambisi'].map(findByName)).toMatchObject([
      { scientificName: 'Prionace glauca' },
      { icon: 'sardine' },
      { scientificName: 'Ferdauia ferdau' },
    ]);
  });

  test(`an admin renames a species and moves its tile on a ${size}`, async ({
    admin,
    openAdminPhone,
  }) => {
    const species = await openList(await openAdminPhone(options), 'Species');
    await species.openRow('Rabbitfish');
    await species.fillField('Name (English)', 'Spinefoot');
    await species.submitDialog('Save');
    await species.pressButton('Order');
    await species.pressButton('Move Spinefoot down');
    await species.pressButton('Save');
    await expect(species.getText('The order is saved.')).toBeVisible();

    const stored = await admin.fetchBody<Species[]>('GET', '/species');
    expect(stored[1]?.localNames.en).toBe('Spinefoot');
  });
}

test('a site that cannot be saved offline keeps its typed name', async ({ openAdminPhone }) => {
  const phone = await openAdminPhone();
  const sites = await openList(phone, 'Sites');
  await sites.pressButton('Add site');
  await sites.fillField('Name', 'Kiwe');
  await phone.setAirplaneMode(true);
  await sites.pressButton('Save');
  await expect(sites.getText(/^The server cannot be reached/)).toBeVisible();

  await sites.pressButton('Close');
  await sites.pressButton('Cancel');
  await expect(phone.page.getByLabel('Name', { exact: true })).toHaveValue('Kiwe');
});
