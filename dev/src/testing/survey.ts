/** An organisation whose form has every fixed key, for tests of totals. It uses only the API. */
import type { Report, ReportFilters } from '@catch/domain/api/reports';
import type { LandingSite } from '@catch/domain/api/sites';
import type { NewSpecies, Species } from '@catch/domain/api/species';
import type { Aggregates } from '@catch/domain/api/summary';
import type { BatchReply, Receipt } from '@catch/domain/api/sync';
import { splitIntoChunks } from '@catch/domain/arrays';
import type { Answers } from '@catch/domain/forms/answers';
import { FIXED_FIELDS } from '@catch/domain/forms/fixed-fields';
import type { FormConfig } from '@catch/domain/forms/form';
import type { CatchLine, RecordUpload } from '@catch/domain/records/record';
import { addDays, formatInstant, MINUTE_MS } from '@catch/domain/time';
import { runAggregation } from '@catch/server/summary/aggregation';
import type { ApiSession, MemberSession } from './api-session';
import type { TestServer } from './test-server';
import { assertAllSent, createUploadMetadata } from './uploads';

const BATCH_SIZE = 250;

interface SurveyDefinition {
  sites: string[];
  gears: string[];
  /** By the name that landings use. */
  species: Record<string, NewSpecies>;
}

export interface LandingLine {
  species?: string;
  count?: number;
  weight?: number;
  price?: number;
  lengths?: number[];
}

/** A record that names its site and species, where an upload has their ids. */
export interface Landing {
  date: string;
  /** Local HH:mm. The default is noon. */
  time?: string;
  /** The default is the survey's first site. */
  site?: string;
  position?: { lat: number; lon: number };
  gear?: string;
  fishers?: number;
  hours?: number;
  lines: LandingLine[];
}

const DEFAULT_DEFINITION: SurveyDefinition = {
  sites: ['North beach', 'South beach', 'Creek'],
  gears: ['Trap', 'Net', 'Spear'],
  species: {
    Octopus: { localNames: { en: 'Reef octopus' }, icon: 'octopus' },
    Rabbitfish: { localNames: { en: 'Grey rabbitfish' }, icon: 'rabbitfish' },
    Spinefoot: { localNames: { en: 'Small spinefoot' }, icon: 'rabbitfish' },
    Tuna: { localNames: { en: 'Small tuna' }, icon: 'tuna' },
  },
};

export type Survey = Awaited<ReturnType<typeof createSurvey>>;

export async function createSurvey(admin: MemberSession, definition = DEFAULT_DEFINITION) {
  const config = await publishFixedFields(admin, definition.gears);
  const siteIds: Record<string, string> = {};
  const speciesIds: Record<string, string> = {};
  for (const name of definition.sites)
    siteIds[name] = (await admin.fetchBody<LandingSite>('POST', '/sites', { name })).id;
  for (const [name, species] of Object.entries(definition.species))
    speciesIds[name] = (await admin.fetchBody<Species>('POST', '/species', species)).id;

  function buildLine({ species, lengths, ...values }: LandingLine): CatchLine {
    return {
      values: omitUnanswered({ species: species && speciesIds[species], ...values }),
      individuals: lengths?.map((length) => ({ length })),
    };
  }

  function buildUpload(landing: Landing): RecordUpload {
    const {
      date,
      time = '12:00',
      site = definition.sites[0]!,
      position,
      gear,
      fishers,
      hours,
    } = landing;
    const offsetMs = admin.organisation.utcOffsetMinutes * MINUTE_MS;
    const instant = formatInstant(Date.parse(`${date}T${time}Z`) - offsetMs);
    return {
      ...createUploadMetadata(config, siteIds[site]!, instant),
      gpsStatus: position ? 'ok' : 'unavailable',
      ...position,
      values: omitUnanswered({ gear, fishers, hours }),
      lines: landing.lines.map(buildLine),
    };
  }

  /** Throws if the server rejects one of `landings`. */
  async function uploadLandings(landings: Landing[], author: ApiSession = admin) {
    const uploads = landings.map(buildUpload);
    assertAllSent(await sendUploads(author, uploads));
    return uploads;
  }

  return {
    admin,
    config,
    siteIds,
    speciesIds,
    buildUpload,
    uploadLandings,
    readAggregates: (query = '') => admin.fetchBody<Aggregates>('GET', `/aggregates?${query}`),
    readReport: (filters: ReportFilters = {}) =>
      admin.fetchBody<Report>('GET', `/reports?${new URLSearchParams(filters).toString()}`),
  };
}

function publishFixedFields(admin: ApiSession, gears: string[]): Promise<FormConfig> {
  const choices = gears.map((gear) => ({ value: gear, labels: { en: gear } }));
  const fields = Object.entries(FIXED_FIELDS).map(([key, { type }]) => ({
    key,
    type,
    labels: { en: key },
    choices: key === 'gear' ? choices : undefined,
  }));
  return admin.fetchBody<FormConfig>('POST', '/config', { fields });
}

function omitUnanswered(answers: Partial<Answers>): Answers {
  const entries = Object.entries(answers).filter(([, answer]) => answer !== undefined);
  return Object.fromEntries(entries) as Answers;
}

export async function sendUploads(author: ApiSession, uploads: RecordUpload[]): Promise<Receipt[]> {
  const receipts: Receipt[] = [];
  for (const records of splitIntoChunks(uploads, BATCH_SIZE)) {
    const { results } = await author.fetchBody<BatchReply>('POST', '/records:batch', { records });
    receipts.push(...results);
  }
  return receipts;
}

export function repeatLanding(count: number, landing: Landing): Landing[] {
  return Array.from({ length: count }, () => landing);
}

/** Runs the daily job as at 00:30 UTC on the day after `asOf`. The server's clock stays as it is. */
export function runDailyJob(
  { database }: Pick<TestServer, 'database'>,
  asOf: string,
): Promise<void> {
  return runAggregation({
    database,
    clock: { now: () => Date.parse(`${addDays(asOf, 1)}T00:30Z`) },
  });
}

/** One fisher's landing of `weight` kilograms of octopus. */
export function buildLanding(
  date: string,
  weight: number,
  overrides: Partial<Landing> = {},
): Landing {
  return { date, fishers: 1, lines: [{ species: 'Octopus', count: 1, weight }], ...overrides };
}
