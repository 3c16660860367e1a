import { buildLanding, createSurvey, repeatLanding, runDailyJob } from '@catch/dev/testing/survey';
import { ChartsPage } from '../pages/charts-page';
import { HomePage } from '../pages/home-page';
import { expect, test } from '../support/fixtures';

const DATE = '2024-03-10';

test('a new organisation opens Summary and sees an empty state', async ({ openAdminPhone }) => {
  const home = new HomePage((await openAdminPhone()).page);
  await home.openTile('Summary');
  await expect(home.getHeading('No summary yet')).toBeVisible();
});

test('Summary says so after 30 days with no landings', async ({
  server,
  admin,
  openAdminPhone,
}) => {
  const survey = await createSurvey(admin);
  await survey.uploadLandings([buildLanding(DATE, 5)]);
  await runDailyJob(server, '2024-04-09');
  const home = new HomePage((await openAdminPhone()).page);
  await home.openTile('Summary');
  await expect(home.getHeading('No records in the last 30 days')).toBeVisible();
});

test('offline, Summary shows the cached charts with their date', async ({
  server,
  admin,
  openAdminPhone,
}) => {
  const survey = await createSurvey(admin);
  await survey.uploadLandings(repeatLanding(3, buildLanding(DATE, 5)));
  await runDailyJob(server, DATE);
  const phone = await openAdminPhone();
  const summary = new ChartsPage(phone.page);
  await new HomePage(phone.page).openTile('Summary');
  await expect(summary.getFigure('Recorded catch')).toBeVisible();

  await phone.setAirplaneMode(true);
  await phone.restartApp('summary');

  await expect(summary.getText(/copy saved on this device/)).toBeVisible();
  await expect(summary.getText('Data as of 10 Mar 2024')).toBeVisible();
  await expect(summary.getFigure('Recorded catch')).toContainText('15 kg');
});
