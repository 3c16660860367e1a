import type { RouteVisits } from './screen-walk';

/** Start and end at Manage. */
export const REVIEW_VISITS: RouteVisits = {
  async HeldRecords(walk, t) {
    await walk.getRow(t('manage.titles.Review')).click();
    await walk.pressButton(t('review.held.open'));
    await walk.checkScreen(walk.getButton(t('review.held.accept')));
    await walk.goBack();
  },

  async Review(walk, t) {
    await walk.pressButton(t('review.queue.selectAll'));
    await walk.checkScreen(walk.getText(t('review.queue.thisRecord')));
  },

  async AdminRecord(walk, t) {
    await walk.getRow(t('review.states.possibleDuplicate')).first().click();
    await walk.checkScreen(walk.getHeading(t('review.history.title')));
    await walk.checkDialog(
      t('review.decisions.titles.exclude', { count: 1 }),
      walk.getButton(t('review.decisions.actions.exclude')),
    );
  },

  async CorrectRecord(walk, t) {
    await walk.pressButton(t('review.correction.open'));
    await walk.checkScreen(walk.getButton(t('review.correction.addLine')));
    await walk.goBack();
    await walk.goBack();
    await walk.goBack();
  },
};
