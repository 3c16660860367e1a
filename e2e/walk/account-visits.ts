import type { MemberSession } from '@catch/dev/testing/api-session';
import type { DeviceSession } from '@catch/domain/api/members';
import { PinPage } from '../pages/pin-page';
import type { RouteVisits } from './screen-walk';

/** Start and end at Welcome. */
export const SIGNED_OUT_VISITS: RouteVisits = {
  async Welcome(walk, t) {
    await walk.checkScreen(walk.getHeading(t('account.appName')));
    await walk.checkDialog(t('account.server'), walk.getRow(t('account.server')));
  },

  async Register(walk, t) {
    await walk.pressButton(t('account.register'));
    await walk.pressButton(t('account.registerAction'));
    await walk.checkScreen(walk.getText(t('account.countryMissing')));
    await walk.goBack();
  },

  async Redeem(walk, t) {
    await walk.pressButton(t('account.haveCode'));
    await walk.checkScreen(walk.getText(t('account.codePrompt')));
    await walk.goBack();
  },

  async ResetPassword(walk, t) {
    await walk.pressButton(t('account.forgotPassword'));
    await walk.checkScreen(walk.getText(t('account.resetPrompt')));
    await walk.goBack();
  },
};

/** Start signed in, and end on a locked device. */
export const SESSION_VISITS: RouteVisits = {
  async SignInAgain(walk, t) {
    await revokeNewestSession(walk.admin);
    await walk.openTab(t('home.tabs.SyncStatus'));
    await walk.pressButton(t('sync.syncNow'));
    await walk.pressButton(t('account.signInAgain'));
    await walk.checkScreen(walk.getHeading(t('account.signInAgain')));
    await walk.goBack();
  },

  async LockWithNewPin(walk, t) {
    await walk.openTab(t('home.tabs.Home'));
    await walk.pressButton(t('home.lock'));
    await walk.checkScreen(walk.getHeading(t('account.choosePin')));
    await new PinPage(walk.page).typePin('1111'.repeat(2));
    await walk.checkScreen(walk.getHeading(t('account.whoIsRecording')));
  },

  async AnotherAccount(walk, t) {
    await walk.pressButton(t('account.anotherAccount'));
    await walk.checkScreen(walk.getHeading(t('account.anotherAccount')));
    await walk.goBack();
  },

  async Unlock(walk, t) {
    await walk.pressButton(walk.admin.member.displayName);
    await walk.checkScreen(walk.getText(t('account.enterPin')));
    await walk.checkDialog(t('account.forgotPin'));
  },
};

async function revokeNewestSession(admin: MemberSession) {
  const path = `/members/${admin.member.id}/sessions`;
  const sessions = await admin.fetchBody<DeviceSession[]>('GET', path);
  const newest = sessions.toSorted((a, b) => a.createdAt.localeCompare(b.createdAt)).at(-1)!;
  await admin.fetchBody('DELETE', `${path}/${newest.id}`);
}
