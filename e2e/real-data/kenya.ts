/** The Wildlife Conservation Society's basket-trap landings from Kenya, 2010 to 2019. */
import type { MemberSession } from '@catch/dev/testing/api-session';
import {
  createSurvey,
  type Landing,
  type LandingLine,
  type Survey,
} from '@catch/dev/testing/survey';
import { groupRows, listDistinct, parseOptionalNumber } from './csv-rows';
import { readDataCsv } from './data-files';

const DIRECTORY = 'landings/kenya-wcs-traps';

export function readKenyanExpectation(fileName: string): Record<string, string>[] {
  return readDataCsv(`${DIRECTORY}/expected/${fileName}`);
}

/** Oldest first. */
export function readKenyanLandings(): Landing[] {
  const linesByTrip = groupRows(
    readDataCsv(`${DIRECTORY}/tidy/catch-lines.csv`),
    (row) => row.trip_id!,
  );
  return readDataCsv(`${DIRECTORY}/tidy/trips.csv`)
    .map((trip) => ({
      date: trip.date!,
      site: trip.site,
      gear: trip.gear,
      fishers: parseOptionalNumber(trip.fishers),
      position: trip.lat && trip.lon ? { lat: Number(trip.lat), lon: Number(trip.lon) } : undefined,
      lines: linesByTrip.get(trip.trip_id!)!.map(parseLine),
    }))
    .sort((left, right) => left.date.localeCompare(right.date));
}

function parseLine(row: Record<string, string>): LandingLine {
  return {
    species: row.species,
    count: parseOptionalNumber(row.count),
    weight: parseOptionalNumber(row.weight_kg),
    price: parseOptionalNumber(row.price_kes_per_kg),
    lengths: row.lengths_cm ? row.lengths_cm.split(' ').map(Number) : undefined,
  };
}

/** Creates the form, sites and species of `landings` through the API. */
export function createKenyanSurvey(admin: MemberSession, landings: Landing[]): Promise<Survey> {
  const names = listDistinct(landings.flatMap(({ lines }) => lines.map((line) => line.species)));
  return createSurvey(admin, {
    sites: listDistinct(landings.map((landing) => landing.site)),
    gears: listDistinct(landings.map((landing) => landing.gear)),
    species: Object.fromEntries(names.map((name) => [name, { scientificName: name }])),
  });
}
