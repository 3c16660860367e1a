import type { RouteVisits } from './screen-walk';

/** Start and end at Home. */
export const SUMMARY_VISITS: RouteVisits = {
  async Results(walk, t) {
    await walk.pressButton(t('home.results'));
    await walk.checkScreen(walk.getText(t('results.mainSpecies')));
    await walk.goBack();
  },

  async Summary(walk, t) {
    await walk.pressButton(t('home.summary'));
    await walk.checkScreen(walk.getText(t('summary.topSpecies')));
    await walk.goBack();
  },
};

/** Start and end at a shared report. */
export const SHARED_REPORT_VISITS: RouteVisits = {
  async SharedReport(walk, t) {
    await walk.checkScreen(walk.getText(t('reports.composition')));
  },
};
