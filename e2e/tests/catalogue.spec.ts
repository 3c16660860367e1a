import type { Species } from '@catch/domain/api/species';
import { CataloguePage } from '../pages/catalogue-page';
import { expect, test } from '../support/fixtures';
import { VIEWPORTS, type Phone } from '../support/phone';
import { expectAccessibleScreen, expectWholeScreen } from '../support/screen-checks';

const SITES_CSV = 'Our coast\n\nSite;Village;Lat;Lon\nNorth;Kiwe;-4,1;39,6\nSouth;Jambe;95;39,2';
const SPECIES_CSV = 'Species,Swahili\nCarangoides ferdau,Kambisi\nThunus albacore,Jodari kubwa';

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
    await sites.previewFile(SITES_CSV);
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

    await species.previewFile(SPECIES_CSV);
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

test('the screens are accessible and whole on a small phone at 200% text', async ({
  openAdminPhone,
}) => {
  const phone = await openAdminPhone({ viewport: VIEWPORTS.smallPhone, textScale: 2 });
  const list = await openList(phone, 'Species');
  async function checkScreen(text: string) {
    await expect(list.getText(text).first()).toBeVisible();
    await expectWholeScreen(phone.page);
    await expectAccessibleScreen(phone.page);
  }

  await checkScreen('Add species');
  await list.pressButton('Order');
  await checkScreen('Order of tiles');
  await list.goBack();
  await list.previewFile(SPECIES_CSV);
  await checkScreen('How the file was read');
  await list.goBack();
  await list.pressButton('Add species');
  await list.pressButton('Add your own entry');
  await checkScreen('Picture');
  await phone.openPath('sites');
  await list.pressButton('Add site');
  await checkScreen('Latitude');
});
