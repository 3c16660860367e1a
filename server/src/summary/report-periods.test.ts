import { createRandom, type Random } from '@catch/dev/random';
import { runDailyJob, sendUploads, type Survey } from '@catch/dev/testing/survey';
import { test } from '@catch/dev/testing/survey-test';
import type { Report, ReportFilters } from '@catch/domain/api/reports';
import { sumDecimals } from '@catch/domain/records/decimal';
import type { RecordUpload } from '@catch/domain/records/record';
import { sumLineWeights } from '@catch/domain/records/weight';
import { addDays, getLocalDate } from '@catch/domain/time';
import { expect } from 'vitest';

const ROUND_COUNT = 8;
const UPLOADS_PER_ROUND = 25;
const REPORTS_PER_ROUND = 8;
const GEARS = ['Trap', 'Net'];

const pickDate = (random: Random) => addDays('2023-12-20', random.pickInteger(0, 110));

/** Returns one of `answers`, or undefined for an unanswered question. */
const pickOptional = (random: Random, answers: string[]) =>
  answers[random.pickInteger(0, answers.length)];

function pickUpload(random: Random, survey: Survey): RecordUpload {
  return survey.buildUpload({
    date: pickDate(random),
    site: random.pickItem(Object.keys(survey.siteIds)),
    gear: pickOptional(random, GEARS),
    lines: Array.from({ length: random.pickInteger(0, 3) }, () => ({
      species: pickOptional(random, ['Tuna', 'Octopus']),
      weight: random.pickInteger(0, 99_999) / 10_000,
      lengths: [random.pickInteger(20, 22)],
    })),
  });
}

function pickFilters(random: Random, survey: Survey): ReportFilters {
  const [from, to] = [pickDate(random), pickDate(random)].sort();
  const filters = {
    from,
    to,
    landingSiteId: random.pickItem(Object.values(survey.siteIds)),
    gear: random.pickItem(GEARS),
    speciesId: survey.speciesIds.Tuna,
  };
  return Object.fromEntries(Object.entries(filters).filter(() => random.pickFraction() < 0.5));
}

function computeExpectedTotals(uploads: RecordUpload[], filters: ReportFilters) {
  const matchesFilter = (value: unknown, filter: string | undefined) => !filter || value === filter;
  const trips = uploads.filter(({ occurredAt, landingSiteId, values }) => {
    const date = getLocalDate(occurredAt, 0);
    const isInRange = date >= (filters.from ?? date) && date <= (filters.to ?? date);
    return (
      isInRange &&
      matchesFilter(landingSiteId, filters.landingSiteId) &&
      matchesFilter(values.gear, filters.gear)
    );
  });
  const lines = trips
    .flatMap((trip) => trip.lines)
    .filter(({ values }) => matchesFilter(values.species, filters.speciesId));
  const weightKg = sumLineWeights(lines);
  return { tripCount: trips.length, weightKg, speciesKg: weightKg, individualCount: lines.length };
}

function getTotals({ total, bySpecies, lengths }: Report) {
  return {
    tripCount: total?.tripCount ?? 0,
    weightKg: total?.weightKg ?? 0,
    speciesKg: sumDecimals(bySpecies.map((row) => row.weightKg)),
    individualCount: sumDecimals(
      lengths.flatMap(({ classes }) => classes.map((row) => row.individualCount)),
    ),
  };
}

test('reports equal a plain sum of the records, through uploads, edits and runs of the job', async ({
  server,
  survey,
}) => {
  const random = createRandom(1);
  const uploadsById = new Map<string, RecordUpload>();

  for (let round = 0; round < ROUND_COUNT; round += 1) {
    await runDailyJob(server, pickDate(random));
    const updatedAt = `${addDays('2024-06-01', round)}T00:00:00Z`;
    const edits = [...uploadsById.keys()]
      .filter(() => random.pickFraction() < 0.1)
      .map((id) => ({ ...pickUpload(random, survey), id, updatedAt }));
    const uploads = [
      ...edits,
      ...Array.from({ length: UPLOADS_PER_ROUND }, () => pickUpload(random, survey)),
    ];
    await sendUploads(survey.admin, uploads);
    for (const upload of uploads) uploadsById.set(upload.id, upload);

    for (let index = 0; index < REPORTS_PER_ROUND; index += 1) {
      const filters = pickFilters(random, survey);
      expect(getTotals(await survey.readReport(filters)), JSON.stringify(filters)).toEqual(
        computeExpectedTotals([...uploadsById.values()], filters),
      );
    }
  }
});
