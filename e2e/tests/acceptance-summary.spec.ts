import { buildLanding, createSurvey, runDailyJob } from '@catch/dev/testing/survey';
import { addDays, getLocalDate } from '@catch/domain/time';
import { ChartsPage } from '../pages/charts-page';
import { HomePage } from '../pages/home-page';
import { expect, test } from '../support/fixtures';

test('11. Summary: after the daily run, charts show yesterday\'s counts, with "data as of" yesterday', async ({
  server,
  admin,
  openAdminPhone,
}) => {
  const yesterday = addDays(
    getLocalDate(server.clock.now(), admin.organisation.utcOffsetMinutes),
    -1,
  );
  const [, day, month, year] = new Date(yesterday).toUTCString().split(' ');
  const dayAndMonth = `${Number(day)} ${month}`;
  const survey = await createSurvey(admin);
  await survey.uploadLandings([
    buildLanding(yesterday, 4.5),
    {
      date: yesterday,
      lines: [
        { species: 'Tuna', weight: 12 },
        { species: 'Octopus', weight: 2 },
      ],
    },
    { date: yesterday, lines: [] },
  ]);
  const { page } = await openAdminPhone();

  await runDailyJob(server, yesterday);
  await new HomePage(page).openTile('Summary');

  const summary = new ChartsPage(page);
  await expect(summary.getText(`Data as of ${dayAndMonth} ${year}`)).toBeVisible();
  await expect(summary.getColumnChart('Records per day')).toContainText(dayAndMonth);
  await expect(summary.getTableCells('Records per day', 0)).toHaveText([dayAndMonth, '3', '18.5']);
  await expect(summary.getRankedBars('Top 10 species by weight')).toHaveText([
    /Small tuna.*12 kg/,
    /Reef octopus.*6\.5 kg/,
  ]);
});
