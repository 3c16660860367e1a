/** Accessibility and layout of the screens around a record: signing in, Home, Sync and Settings. */
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { TEST_PASSWORD } from '@catch/dev/testing/api-session';
import { PinPage } from '../pages/pin-page';
import { ROOT_DIRECTORY } from '../support/directories';
import { expect, test } from '../support/fixtures';
import { VIEWPORTS } from '../support/phone';
import { expectAccessibleScreen, expectWholeScreen } from '../support/screen-checks';

const DEVICES = {
  'at 320 px and 200% text, in isiZulu': {
    viewport: VIEWPORTS.smallPhone,
    textScale: 2,
    locale: 'zu',
  },
  'on a tablet, in Malagasy': { viewport: VIEWPORTS.tablet, locale: 'mg' },
};

function readStrings(language: string, area: string) {
  return JSON.parse(
    readFileSync(join(ROOT_DIRECTORY, `app/src/locales/${language}/${area}.json`), 'utf8'),
  );
}

for (const [description, device] of Object.entries(DEVICES)) {
  test(`the account and tab screens are accessible and whole ${description}`, async ({
    admin,
    openPhone,
  }) => {
    const [account, common, home, settings, sync] = [
      'account',
      'common',
      'home',
      'settings',
      'sync',
    ].map((area) => readStrings(device.locale, area));
    await admin.fetchBody('PATCH', '/me', { language: device.locale });
    const { page } = await openPhone(device);
    const app = new PinPage(page);

    async function checkScreen(title: string) {
      await expect(app.getHeading(title)).toBeVisible();
      await expectWholeScreen(page);
      await expectAccessibleScreen(page);
    }

    await checkScreen(account.appName);
    for (const title of [account.register, account.haveCode, account.forgotPassword]) {
      await app.pressButton(title);
      await checkScreen(title);
      await app.pressButton(common.goBack);
    }

    await app.fillField(account.email, admin.member.email!);
    await app.fillField(account.password, TEST_PASSWORD);
    await app.pressButton(account.signIn);
    const tabTitles = {
      SyncStatus: sync.title,
      Settings: settings.title,
      Home: admin.organisation.name,
    };
    for (const [tab, title] of Object.entries(tabTitles)) {
      await app.openTab(home.tabs[tab]);
      await checkScreen(title);
    }
    await app.pressButton(home.manage);
    await checkScreen(home.manage);
    await app.pressButton(common.goBack);

    await app.pressButton(home.lock);
    await checkScreen(account.choosePin);
    await app.typePin('11111111');
    await checkScreen(account.whoIsRecording);
    await app.pressButton(admin.member.displayName);
    await checkScreen(admin.member.displayName);
  });
}
