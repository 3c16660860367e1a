import { enrolMonitor } from '@catch/dev/testing/api-session';
import { buildLanding, createSurvey, repeatLanding, runDailyJob } from '@catch/dev/testing/survey';
import { ChartsPage } from '../pages/charts-page';
import { HomePage } from '../pages/home-page';
import { SyncStatusPage } from '../pages/sync-status-page';
import { WelcomePage } from '../pages/welcome-page';
import { expect, test } from '../support/fixtures';

const DATE = '2024-03-10';

test("once the admin allows it, a monitor shows their site's results with no signal", async ({
  server,
  admin,
  openPhone,
  openAdminPhone,
}) => {
  const survey = await createSurvey(admin);
  const monitor = await enrolMonitor(admin);
  const tunaLanding = buildLanding(DATE, 0, { lines: [{ species: 'Tuna', weight: 6 }] });
  await survey.uploadLandings(
    [...repeatLanding(10, buildLanding(DATE, 2)), ...repeatLanding(10, tunaLanding)],
    monitor,
  );
  await runDailyJob(server, DATE);
  const { code } = await admin.fetchBody<{ code: string }>(
    'POST',
    `/members/${monitor.member.id}/card`,
  );
  const phone = await openPhone();
  const home = new HomePage(phone.page);
  await new WelcomePage(phone.page).joinWithCard(code);
  await expect(home.getTile('Results')).toBeHidden();

  const { page: adminPage } = await openAdminPhone();
  await new HomePage(adminPage).openTile('Summary');
  const sharing = adminPage.getByRole('checkbox', { name: 'Let monitors see results' });
  await sharing.click();
  await expect(sharing).toBeChecked();
  await new SyncStatusPage(phone.page).syncNow();

  await phone.setAirplaneMode(true);
  await phone.restartApp();
  await home.openTile('Results');
  const results = new ChartsPage(phone.page);
  await expect(results.getRankedBars('Catch for each fisher')).toHaveText([
    /Mar 2024.*4 kg.*20 trips/,
  ]);
  await expect(results.getRankedBars('Main species')).toHaveText([
    /Small tuna.*60 kg/,
    /Reef octopus.*20 kg/,
  ]);

  await phone.page.getByRole('radio', { name: 'Reef octopus' }).click();
  await expect(results.getRankedBars('Catch for each fisher')).toHaveText([
    /Mar 2024.*1 kg.*20 trips/,
  ]);
});
