/** `npm run dev`: the real server and database, a local mail inbox, and the app in a phone frame. */
import { buildServer } from '@catch/server/build-server';
import { createSmtpMailer } from '@catch/server/mail/smtp-mailer';
import type { ServerServices } from '@catch/server/services';
import { runAggregation } from '@catch/server/summary/aggregation';
import { startAggregationSchedule } from '@catch/server/summary/schedule';
import { startAppServer } from './app-server';
import {
  DEV_DATABASE_NAME,
  issueDemoCards,
  openDevDatabase,
  seedDemoOnce,
} from './demo/demo-database';
import { DEMO_ADMIN } from './demo/seed-demo';
import { startMailInbox } from './mail-inbox';

const DEFAULT_PORT = 5173;

async function startDevelopment(): Promise<void> {
  const database = await openDevDatabase();
  const inbox = await startMailInbox();
  const port = Number(process.env.PORT || DEFAULT_PORT);
  const services: ServerServices = {
    database,
    mailer: createSmtpMailer({ smtpUrl: inbox.smtpUrl, mailFrom: 'catch@demo.example' }),
    clock: { now: () => Date.now() },
    settings: {
      authSecret: 'development-only-secret-never-for-production',
      publicUrl: `http://localhost:${port}`,
    },
  };
  await seedDemoOnce(services);
  await runAggregation(services);
  const signIns = {
    "Admin's email": DEMO_ADMIN.email,
    Password: DEMO_ADMIN.password,
    ...(await issueDemoCards(services)),
  };

  const server = await buildServer(services, { logger: { level: 'warn' } });
  await server.ready();
  startAggregationSchedule(services, server.log);
  const appUrl = await startAppServer({
    port,
    panelState: { signIns, messages: inbox.messages },
    handleApiRequest: (request, response) => server.routing(request, response),
  });
  services.settings.publicUrl = appUrl;

  console.log(`App: ${appUrl}/\n`);
  for (const [label, value] of Object.entries(signIns)) console.log(`${label}: ${value}`);
  console.log(`\nData is kept in the database ${DEV_DATABASE_NAME}. Drop it to start again.`);
}

await startDevelopment().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
