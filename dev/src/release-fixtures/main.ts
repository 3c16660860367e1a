/** `npm run write-fixtures`: writes this version's upgrade fixtures. Run it before each release. */
import { readFile, writeFile } from 'node:fs/promises';
import { startTestServer } from '../testing/test-server';
import { dumpPhoneStore } from './phone-store';
import { dumpServerDatabase, FIXTURE_TIME } from './server-database';

const ROOT_URL = new URL('../../../', import.meta.url);

const { version } = JSON.parse(await readFile(new URL('package.json', ROOT_URL), 'utf8'));

async function writeFixture(pathPrefix: string, statements: string[]): Promise<void> {
  const path = `${pathPrefix}-${version}.sql`;
  const heading = `-- Written by \`npm run write-fixtures\` of version ${version}. Never edit it.`;
  await writeFile(new URL(path, ROOT_URL), [heading, ...statements, ''].join('\n'));
  console.log(`Wrote ${path}`);
}

const server = await startTestServer();
try {
  server.clock.setTime(FIXTURE_TIME);
  await writeFixture('server/src/database/fixtures/database', await dumpServerDatabase(server));
  await writeFixture('client/src/store/fixtures/store', await dumpPhoneStore(server));
} finally {
  await server.stop();
}
