import type { RouteVisits } from './screen-walk';

/** Start at Home, and end at Manage. */
export const MANAGE_VISITS: RouteVisits = {
  async Manage(walk, t) {
    await walk.pressButton(t('home.manage'));
    await walk.checkScreen(walk.getHeading(t('home.manage')));
  },

  async AdminRecords(walk, t) {
    await walk.getRow(t('manage.titles.AdminRecords')).click();
    await walk.checkScreen(walk.getByTestId('admin-record-row'));
    await walk.goBack();
  },

  async Team(walk, t) {
    await walk.getRow(t('manage.titles.Team')).click();
    await walk.checkScreen(walk.getHeading(t('team.silentTitle')));
    await walk.goBack();
  },

  async Reports(walk, t) {
    await walk.getRow(t('manage.titles.Reports')).click();
    await walk.checkScreen(walk.getText(t('reports.lengths')));
    await walk.checkDialog(t('reports.share.title'), walk.getButton(t('reports.share.open')));
    await walk.goBack();
  },

  async DataOut(walk, t) {
    await walk.getRow(t('manage.titles.DataOut')).click();
    await walk.checkDetails(async () => {
      await walk.pressButton(t('dataOut.keys.new'));
      await walk.fillField(t('dataOut.keys.name'), 'Ministry of Fisheries quarterly dashboard');
      await walk.pressButton(t('dataOut.keys.create'));
      await walk.selectOption(t('dataOut.addresses.tool'), 'R');
      await walk.checkScreen(walk.getText(/^catches <- readr::read_csv/));
      await walk.pressButton(t('dataOut.addresses.done'));
      await walk.getText(t('dataOut.keys.neverUsed')).waitFor();
    });
    await walk.checkScreen(walk.getButton(t('dataOut.keys.new')));
    for (const label of [t('dataOut.download.file'), t('dataOut.download.from')]) {
      await walk.checkDialog(label, walk.getPicker(label));
    }
    await walk.goBack();
  },
};
