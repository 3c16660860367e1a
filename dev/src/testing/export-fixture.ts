/** The record fixture, with ways to read the exports and the feed. */
import type { FormConfig } from '@catch/domain/forms/form';
import Papa from 'papaparse';
import { registerOrganisation, type MemberSession } from './api-session';
import { createRecordFixture } from './record-fixture';
import type { TestServer } from './test-server';

/** Their product is Excel's row limit, which leaves no row for the header. */
const OVERSIZED_WORKBOOK = { recordCount: 1024, individualCount: 1024 };

export type ExportFixture = Awaited<ReturnType<typeof createExportFixture>>;

export async function createExportFixture(server: TestServer, existingAdmin?: MemberSession) {
  const admin = existingAdmin ?? (await registerOrganisation(server.url));
  const fixture = await createRecordFixture(admin, server.clock);

  /** `path` is an export's name and query. */
  function fetchExport(path: string, method = 'GET'): Promise<Response> {
    const headers = { authorization: `Bearer ${admin.tokens.accessToken}` };
    return fetch(`${server.url}/exports/${path}`, { method, headers });
  }

  async function readCsv(path: string) {
    const text = await admin.fetchBody<string>('GET', `/exports/${path}`);
    const options = { header: true, delimiter: ',', skipEmptyLines: true };
    return Papa.parse<Record<string, string>>(text, options).data;
  }

  /** Returns the properties that make an upload use the new version. */
  async function publishForm(...fields: object[]) {
    const config = await admin.fetchBody<FormConfig>('POST', '/config', { fields });
    return { configId: config.id, configVersion: config.version };
  }

  /** Adds `copyCount` copies of a stored record, far faster than uploads could. */
  async function copyRecord(id: string, copyCount: number): Promise<void> {
    await server.database.pool.query(
      `INSERT INTO records
      SELECT copy.*
      FROM records, (SELECT gen_random_uuid() AS copy_id FROM generate_series(1, $3)) AS ids,
        jsonb_populate_record(records, jsonb_build_object('id', copy_id)) AS copy
      WHERE records.org_id = $1 AND records.id = $2`,
      [admin.organisation.id, id, copyCount],
    );
  }

  async function exceedWorkbookLimit(): Promise<void> {
    const { recordCount, individualCount } = OVERSIZED_WORKBOOK;
    const individuals = Array.from({ length: individualCount }, () => ({ length: 20 }));
    const lines = fixture.buildLines(1).map((line) => ({ ...line, individuals }));
    const { id } = await fixture.storeRecord({ lines });
    await copyRecord(id, recordCount - 1);
  }

  return { ...fixture, fetchExport, readCsv, publishForm, copyRecord, exceedWorkbookLimit };
}
