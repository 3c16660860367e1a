import { SPECIES_CSV } from '../support/import-files';
import type { RouteVisits } from './screen-walk';

/** Start and end at Manage. */
export const CATALOGUE_VISITS: RouteVisits = {
  async Sites(walk, t) {
    await walk.getRow(t('manage.titles.Sites')).click();
    await walk.checkScreen(walk.getText(/^-\d[.,]\d+/));
    await walk.checkDialog(t('catalogue.sites.add'));
  },

  async SiteImport(walk, t) {
    await walk.pressButton(t('catalogue.import.open'));
    await walk.checkScreen(walk.getHeading(t('catalogue.sites.importTitle')));
    await walk.goBack();
    await walk.goBack();
  },

  async SpeciesList(walk, t) {
    await walk.getRow(t('manage.titles.SpeciesList')).click();
    await walk.checkScreen(walk.getText(/Siganus sutor/));
    await walk.checkDialog(t('catalogue.species.edit'), walk.getText(/Siganus sutor/));
  },

  async SpeciesOrder(walk, t) {
    await walk.pressButton(t('catalogue.order.open'));
    await walk.checkScreen(walk.getText(/^1\. /));
    await walk.goBack();
  },

  async SpeciesImport(walk, t) {
    await walk.pressButton(t('catalogue.import.open'));
    await walk.checkScreen(walk.getHeading(t('catalogue.species.importTitle')));
    await walk.checkDetails(async () => {
      await walk.chooseFile(t('catalogue.import.chooseFile'), SPECIES_CSV);
      await walk.checkScreen(walk.getText(t('catalogue.import.columns')));
    });
    await walk.goBack();
  },

  async AddSpecies(walk, t) {
    await walk.pressButton(t('catalogue.species.add'));
    await walk.fillField(t('catalogue.species.searchLabel'), 'Siganus sutor');
    await walk.pressButton(t('common.search'));
    await walk.checkScreen(walk.getText(t('catalogue.species.listed')));
    await walk.goBack();
    await walk.goBack();
  },
};
