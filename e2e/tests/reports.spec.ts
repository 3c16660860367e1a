import { buildLanding, createSurvey, repeatLanding } from '@catch/dev/testing/survey';
import { listMonths } from '@catch/domain/calendar';
import { ChartsPage } from '../pages/charts-page';
import { HomePage } from '../pages/home-page';
import { expect, test } from '../support/fixtures';
import { VIEWPORTS, type Phone } from '../support/phone';

const NET_LANDING = {
  date: '2024-03-10',
  site: 'Creek',
  gear: 'Net',
  fishers: 2,
  hours: 4,
  lines: [{ species: 'Tuna', weight: 10, price: 300, lengths: [40, 42] }],
};

test.beforeEach(async ({ admin }) => {
  const survey = await createSurvey(admin);
  const trapLandings = listMonths('2023-01', '2023-12').map((month) =>
    buildLanding(`${month}-15`, 2, { gear: 'Trap' }),
  );
  await survey.uploadLandings([...repeatLanding(10, NET_LANDING), ...trapLandings]);
});

async function openReports({ page }: Phone): Promise<ChartsPage> {
  const reports = new ChartsPage(page);
  await new HomePage(page).openTile('Summary');
  await reports.pressButton('Reports');
  await expect(reports.getFigure('Recorded catch')).toContainText('124 kg');
  return reports;
}

test('an admin compares catch rates by gear, each with its unit and trips', async ({
  openAdminPhone,
}) => {
  const reports = await openReports(await openAdminPhone());
  await reports.selectOption('Charts show', 'Catch per fisher-trip');

  await expect(reports.page.getByRole('table', { name: 'By gear' })).toContainText(
    'kg per fisher-trip',
  );
  await expect(reports.getTableCells('By gear', 0)).toHaveText(['Net', '5', '10']);
  await expect(reports.getTableCells('By gear', 1)).toHaveText(['Trap', '2', '12']);
});

test('the address holds the filters', async ({ openAdminPhone }) => {
  const reports = await openReports(await openAdminPhone({ viewport: VIEWPORTS.laptop }));
  await reports.selectOption('Gear', 'Trap');
  await expect(reports.page).toHaveURL(/\/reports\?gear=Trap$/);
  await reports.page.reload();
  await expect(reports.getFigure('Recorded catch')).toContainText(/^24 kg/);

  await reports.selectOption('Gear', 'All gears');
  await expect(reports.page).toHaveURL(/\/reports$/);
});

test('the last report viewed is there offline, until the network returns', async ({
  openAdminPhone,
}) => {
  const phone = await openAdminPhone();
  const reports = await openReports(phone);
  await reports.pressButton('Filters');
  await reports.selectOption('Landing site', 'Creek');
  await expect(reports.getFigure('Recorded catch')).toContainText('100 kg');

  await phone.setAirplaneMode(true);
  await phone.restartApp('reports');

  await expect(reports.getText(/last report that you viewed/)).toBeVisible();
  await expect(reports.getText(/All dates · Creek/)).toBeVisible();
  await expect(reports.getFigure('Recorded catch')).toContainText('100 kg');

  await phone.setAirplaneMode(false);
  await expect(reports.getFigure('Recorded catch')).toContainText('124 kg');
});

test("the browser's Print command gives every table row and no controls", async ({
  openAdminPhone,
}) => {
  const reports = await openReports(await openAdminPhone({ viewport: VIEWPORTS.laptop }));
  await reports.page.pdf();
  await reports.page.emulateMedia({ media: 'print' });

  await expect(reports.page.getByRole('button')).toHaveCount(0);
  await expect(reports.getTableCells('By month', 12)).toHaveText(['Jan 2023', '2', '1']);
});

test('a link opens without sign-in until the admin revokes it', async ({
  openAdminPhone,
  openPhone,
}) => {
  const reports = await openReports(await openAdminPhone());
  const path = await reports.createShareLink('County office');

  const shared = new ChartsPage((await openPhone({ path })).page);
  await expect(shared.getFigure('Recorded catch')).toContainText('124 kg');
  await expect(shared.page.getByRole('table', { name: 'By month' }).getByRole('cell')).toHaveText([
    'Mar 2024',
    '100',
    '10',
  ]);
  await expect(shared.getText('Left out to protect fishers: 12 trips')).toBeVisible();

  await reports.pressButton('View as a visitor');
  await expect(reports.getText(/A dash means unknown or left out/)).toBeVisible();
  await reports.goBack();
  await expect(reports.getText(/\/app\/shared\//)).toContainText(path);

  await reports.pressButton('Close');
  await reports.requestShareLink('Ministry');
  await expect(reports.getText(/same landings: County office\./)).toBeVisible();

  await reports.pressButton('Revoke the link for County office');
  await reports.pressButton('Revoke');
  await expect(reports.getText('County office')).toBeHidden();
  await shared.page.reload();
  await expect(shared.getHeading('This link does not work')).toBeVisible();
});
