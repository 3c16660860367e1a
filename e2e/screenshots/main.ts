/** `npm run screenshots`: captures the manual's images from the built app and a demo organisation. */
import { getLaunchOptions } from '@catch/dev/chromium';
import { seedDemo } from '@catch/dev/demo/seed-demo';
import { issueCard, type MemberSession } from '@catch/dev/testing/api-session';
import { startTestServer, type TestServer } from '@catch/dev/testing/test-server';
import type { Member, MemberWithCard } from '@catch/domain/api/members';
import { runAggregation } from '@catch/server/summary/aggregation';
import { chromium } from '@playwright/test';
import { APP_DIRECTORY } from '../support/directories';
import { launchPhone, VIEWPORTS } from '../support/phone';
import { captureAdminScreens } from './admin-screens';
import { captureMonitorScreens, captureResults } from './monitor-screens';

async function issueDemoMonitorCard(admin: MemberSession): Promise<string> {
  const members = await admin.fetchBody<Member[]>('GET', '/members');
  const monitor = members.find(({ role }) => role === 'monitor')!;
  const { code } = await admin.fetchBody<MemberWithCard>('POST', `/members/${monitor.id}/card`);
  return code;
}

async function captureScreens(server: TestServer): Promise<void> {
  const admin = await seedDemo(server.url);
  await runAggregation(server.services);
  const demoMonitorCode = await issueDemoMonitorCard(admin);
  const newMonitorCode = await issueCard(admin, 'Rehema');

  const browser = await chromium.launch(getLaunchOptions());
  try {
    const laptop = await launchPhone(browser, server.url, { viewport: VIEWPORTS.laptop });
    await captureAdminScreens(laptop);
    await captureMonitorScreens(await launchPhone(browser, server.url), newMonitorCode);
    await captureResults(await launchPhone(browser, server.url), demoMonitorCode);
  } finally {
    await browser.close();
  }
}

const server = await startTestServer({ settings: { appDirectory: APP_DIRECTORY } });
await captureScreens(server).finally(server.stop);
