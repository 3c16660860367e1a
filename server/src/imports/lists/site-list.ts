import type { ImportedSite, ListImportQuery, SiteImport } from '@catch/domain/api/imports';
import { createNote, type ImportNote, type NoteLocation } from '@catch/domain/imports/notes';
import { MAX_NAME_LENGTH, normaliseText } from '@catch/domain/text';
import type { Sheet } from '../sheet';
import {
  parseCoordinate,
  parsePosition,
  type Axis,
  type Position,
} from '@catch/domain/coordinates';
import { getEntryText, readList, type ListEntry } from './read-list';
import { SITE_LIST } from './site-columns';

export interface SiteCandidate {
  location: Required<NoteLocation>;
  name: string;
  position: Position | undefined;
}

/** Wider than any of the five countries. */
const MAX_DEGREES_FROM_MEDIAN = 18;
const NEARBY_DEGREES = 3;
const MIN_POSITIONS_FOR_MEDIAN = 3;

export function readSiteList(sheets: Sheet[], query: ListImportQuery): SiteImport {
  const { entries, layout, notes } = readList(sheets, SITE_LIST, query);
  const candidates = entries.map((entry) => ({
    location: entry.location,
    name: getEntryText(entry, 'name'),
    position: readPosition(entry, notes),
  }));
  return { rows: collectSites(candidates, notes), notes, layout };
}

function readPosition(entry: ListEntry, notes: ImportNote[]): Position | undefined {
  const texts = entry.cells
    .filter(({ role, text }) => role !== 'name' && text)
    .map(({ text }) => text);
  if (texts.length === 0) return undefined;
  const lat = readAxis(entry, 'lat');
  const lon = readAxis(entry, 'lon');
  const position =
    lat !== undefined && lon !== undefined
      ? { lat, lon }
      : parsePosition(getEntryText(entry, 'position'));
  const isPlaceholder = position?.lat === 0 && position.lon === 0;
  const isSplitAtDecimalComma = entry.hasExtraCells && Number.isInteger(lat);
  if (position && !isPlaceholder && !isSplitAtDecimalComma) return position;
  notes.push(createNote('position_unreadable', { value: texts.join('; ') }, entry.location));
  return undefined;
}

function readAxis(entry: ListEntry, axis: Axis): number | undefined {
  const headingWords = entry.cells.find(({ role }) => role === axis)?.column.words;
  return parseCoordinate(getEntryText(entry, axis), axis, headingWords);
}

/** Returns one site for each name, at the first position given for it. */
export function collectSites(candidates: SiteCandidate[], notes: ImportNote[]): ImportedSite[] {
  const sitesByName = new Map<string, SiteCandidate>();
  for (const candidate of candidates) {
    const { name, location } = candidate;
    const firstSite = sitesByName.get(normaliseText(name));
    if (!name) notes.push(createNote('name_missing', {}, location));
    else if (name.length > MAX_NAME_LENGTH) {
      notes.push(createNote('name_too_long', { value: name, max: MAX_NAME_LENGTH }, location));
    } else if (firstSite) notes.push(mergeSite(firstSite, candidate));
    else sitesByName.set(normaliseText(name), { ...candidate });
  }
  const sites = [...sitesByName.values()];
  reportDistantSites(sites, notes);
  return sites.map(({ name, position }) => ({ name, ...position }));
}

function mergeSite(site: SiteCandidate, { name, position, location }: SiteCandidate): ImportNote {
  const params = { name, firstRow: site.location.row };
  if (position && !site.position) Object.assign(site, { position, location });
  const isConflict =
    position && (position.lat !== site.position?.lat || position.lon !== site.position.lon);
  return createNote(isConflict ? 'position_conflict' : 'row_repeated', params, location);
}

/** Finds a forgotten minus sign, or latitude and longitude in each other's column. */
function reportDistantSites(sites: SiteCandidate[], notes: ImportNote[]): void {
  const positions = sites.flatMap(({ position }) => position ?? []);
  if (positions.length < MIN_POSITIONS_FOR_MEDIAN) return;
  const medianLat = findMedian(positions.map(({ lat }) => lat));
  const medianLon = findMedian(positions.map(({ lon }) => lon));
  for (const { name, position, location } of sites) {
    if (!position) continue;
    const { lat, lon } = position;
    const distance = Math.hypot(lat - medianLat, lon - medianLon);
    const mirroredDistance = Math.hypot(-lat - medianLat, lon - medianLon);
    const hasWrongSign = distance > NEARBY_DEGREES && mirroredDistance < NEARBY_DEGREES;
    if (hasWrongSign || distance > MAX_DEGREES_FROM_MEDIAN) {
      notes.push(createNote('position_distant', { name, value: `${lat}, ${lon}` }, location));
    }
  }
}

function findMedian(values: number[]): number {
  return values.toSorted((left, right) => left - right)[Math.floor(values.length / 2)] ?? 0;
}
