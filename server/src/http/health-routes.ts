import { sql } from 'kysely';
import { Type } from 'typebox';
import type { ServerServices } from '../services';
import type { Api } from './api';
import { ProblemError } from './problems';

export function registerHealthRoutes(api: Api, { database }: ServerServices): void {
  api.get(
    '/health',
    {
      config: { access: 'public' },
      schema: {
        summary: 'Answers 200 while the server can reach its database',
        response: { 200: Type.Object({ status: Type.Literal('ok') }) },
      },
    },
    async () => {
      await sql`SELECT 1`.execute(database.queries).catch(() => {
        throw new ProblemError('unavailable', 'The database does not answer.');
      });
      return { status: 'ok' as const };
    },
  );
}
