/**
 * Every route passes axe and stays whole, in the longest language that it has: French for the
 * screens under Manage, and Malagasy for the others.
 */
import { registerOrganisation } from '@catch/dev/testing/api-session';
import { expect, test } from '../support/fixtures';
import { VIEWPORTS } from '../support/phone';
import { SESSION_VISITS, SIGNED_OUT_VISITS } from '../walk/account-visits';
import { CATALOGUE_VISITS } from '../walk/catalogue-visits';
import { SHARED_REPORT_VISITS, SUMMARY_VISITS } from '../walk/chart-visits';
import { FORM_EDITOR_VISITS } from '../walk/form-editor-visits';
import { MANAGE_VISITS } from '../walk/manage-visits';
import { MEMBER_VISITS } from '../walk/member-visits';
import { MONITOR_VISITS } from '../walk/monitor-visits';
import { REVIEW_VISITS } from '../walk/review-visits';
import { listRouteNames } from '../walk/route-names';
import { ScreenWalk } from '../walk/screen-walk';
import { seedWalkOrganisation, shareReport } from '../walk/walk-organisation';

/** Dialogs and file previews have one column on both devices, so only the narrower checks them. */
const DEVICES = {
  'at 320 px with 200% text': {
    viewport: VIEWPORTS.smallPhone,
    textScale: 2,
    includesDetails: true,
  },
  'on a tablet': { viewport: VIEWPORTS.tablet, includesDetails: false },
};

const VISITS = {
  signedOut: SIGNED_OUT_VISITS,
  signedIn: { ...MONITOR_VISITS, ...SESSION_VISITS },
  sharedReport: SHARED_REPORT_VISITS,
  manage: {
    ...MANAGE_VISITS,
    ...REVIEW_VISITS,
    ...CATALOGUE_VISITS,
    ...FORM_EDITOR_VISITS,
  },
  organisation: { ...SUMMARY_VISITS, ...MEMBER_VISITS },
};

test('every route of the navigator has a visit in e2e/walk', () => {
  const visitedNames = Object.values(VISITS).flatMap((visits) => Object.keys(visits));
  expect(visitedNames.toSorted()).toEqual(listRouteNames().toSorted());
});

for (const [description, { includesDetails, ...device }] of Object.entries(DEVICES)) {
  test.describe(description, () => {
    test('the account and recording screens pass axe and stay whole', async ({
      serverUrl,
      openPhone,
    }) => {
      const admin = await registerOrganisation(serverUrl, { countryPreset: 'MG' });
      await admin.fetchBody('PATCH', '/me', { language: 'mg' });
      const { page } = await openPhone({ ...device, locale: 'mg' });
      const walk = new ScreenWalk(page, admin, { language: 'mg', includesDetails });

      await walk.visitRoutes(VISITS.signedOut);
      await walk.signIn();
      await walk.visitRoutes(VISITS.signedIn);

      await page.goto(`${serverUrl}/join?code=ABCD-EFGH-JKMN&lang=mg`);
      await walk.checkScreen(page.getByRole('link'));
    });

    test('the charts and admin screens pass axe and stay whole', async ({ server, openPhone }) => {
      test.slow();
      const admin = await seedWalkOrganisation(server);
      await admin.fetchBody('PATCH', '/me', { language: 'fr' });
      const phone = await openPhone({ ...device, locale: 'fr', path: await shareReport(admin) });
      const walk = new ScreenWalk(phone.page, admin, { language: 'fr', includesDetails });

      await walk.visitRoutes(VISITS.sharedReport);
      await phone.openPath('');
      await walk.signIn();
      await walk.visitRoutes(VISITS.manage);
      await walk.goBack();
      await walk.changeLanguage('mg');
      await walk.visitRoutes(VISITS.organisation);
    });
  });
}
