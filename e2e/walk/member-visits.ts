import type { RouteVisits } from './screen-walk';

/** Start and end at Home. */
export const MEMBER_VISITS: RouteVisits = {
  async Members(walk, t) {
    await walk.pressButton(t('home.members'));
    await walk.checkScreen(walk.getByTestId('member-row'));
  },

  async InviteMember(walk, t) {
    await walk.pressButton(t('members.invite.title'));
    await walk.pressButton(t('members.invite.send'));
    await walk.checkScreen(walk.getText(t('account.emailInvalid')));
    await walk.goBack();
  },

  async AddMonitors(walk, t) {
    await walk.pressButton(t('members.add.title'));
    await walk.fillField(t('members.add.names'), 'Omari\nomari');
    await walk.pressButton(t('members.add.submit'));
    await walk.checkScreen(walk.getText(t('members.add.nameTaken', { name: 'omari' })));
    await walk.goBack();
    await walk.pressButton(t('members.add.discard'));
  },

  async Member(walk, t) {
    await walk.getByTestId('member-row').first().scrollIntoViewIfNeeded();
    await walk.getRow('Amina').click();
    await walk.getText(t('members.phones.unnamed')).waitFor();
    await walk.getHeading(t('members.activity.title')).scrollIntoViewIfNeeded();
    await walk.checkScreen(walk.getByTestId('activity-row'));
  },

  async Cards(walk, t) {
    await walk.pressButton(t('members.cards.issue'));
    await walk.checkDetails(() => walk.checkScreen(walk.dialog));
    await walk.pressButton(t('members.cards.issue'));
    await walk.checkScreen(walk.getByTestId('member-card'));
    await walk.goBack();
    await walk.goBack();
    await walk.goBack();
  },
};
