import { execSync } from 'node:child_process';
import { queryServer } from '@catch/dev/postgres';
import { ROOT_DIRECTORY } from './directories';

/** The tests drive the production build, so no stand-in takes part. */
export default async function buildProduct() {
  await queryServer('SELECT 1');
  execSync('npm run build', {
    cwd: ROOT_DIRECTORY,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}
