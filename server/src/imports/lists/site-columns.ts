/** Recognises the columns of a list of sites by their headings and contents. */
import { findMaximum, getShare } from '../statistics';
import { createWordSet, hasAnyWord } from '../words';
import { parseCoordinate, parsePosition, type Axis } from '@catch/domain/coordinates';
import {
  getTextShare,
  NAME_WORDS,
  OTHER_SUBJECT_WORDS,
  type Assignment,
  type Column,
  type ListKind,
} from './list-kind';

export const SITE_WORDS = createWordSet(`
  site sites landing landingsite sitename bmu bmus beach port harbour harbor
  bandari diko mwalo kituo vituo ufukwe desembarque praia porto centro ccp sitio
  debarquement debarcadere plage
`);
const PLACE_WORDS = createWordSet(`
  village location locality place station community town centre kijiji eneo mahali
  aldeia local localidade comunidade povoacao lieu localite ville fokontany
`);
const AXIS_WORDS = {
  lat: createWordSet(
    'lat latitude latitudo latitudi lattitude decimallatitude y northing southing',
  ),
  lon: createWordSet('lon long lng longitude longitudo longitudi decimallongitude x easting'),
};
const POSITION_WORDS = createWordSet(`
  gps position coordinates coordinate coords coord geopoint geometry wkt latlon latlong
  majira viwianishi coordenadas posicao coordonnees
`);
const SUBDIVISION_WORDS = createWordSet(`
  min minutes sec seconds dakika sekunde minutos segundos secondes
`);

const MIN_CONTENT_SHARE = 0.6;
const CONTENTS_ONLY_SCORE = 0.2;

export const SITE_LIST: ListKind = {
  nameRoles: ['name'],
  isHeadingWord: (word) =>
    [SITE_WORDS, PLACE_WORDS, NAME_WORDS, AXIS_WORDS.lat, AXIS_WORDS.lon, POSITION_WORDS].some(
      (words) => words.has(word),
    ),
  isDataCell: isPositionCell,
  scoreNameColumn,
  guessRoles: (columns) => [...guessName(columns), ...guessPosition(columns)],
};

function isPositionCell(cell: string): boolean {
  return (
    isPreciseCoordinate(cell, 'lat') || isPreciseCoordinate(cell, 'lon') || !!parsePosition(cell)
  );
}

/** Areas, weights and prices have at most two decimals; a coordinate has more, or a mark. */
function isPreciseCoordinate(cell: string, axis: Axis): boolean {
  return (
    /[.,]\d{3}|[°º]|^\p{L}.*\d[.,]\d|\d[.,]\d+ ?\p{L}$/u.test(cell.slice(0, 50)) &&
    parseCoordinate(cell, axis) !== undefined
  );
}

function guessName(columns: Column[]): Assignment[] {
  const column = findMaximum(columns, scoreNameColumn);
  if (!column) return [];
  return [
    { column, role: 'name', isFromContents: scoreNameHeading(column) <= CONTENTS_ONLY_SCORE },
  ];
}

function scoreNameColumn(column: Column): number {
  const { values, filledShare } = column;
  if (values.length === 0 || getShare(values, isPositionCell) >= MIN_CONTENT_SHARE) return 0;
  const distinctShare = new Set(values).size / values.length;
  return (
    scoreNameHeading(column) * getTextShare(column) * filledShare * (0.8 + 0.2 * distinctShare)
  );
}

function scoreNameHeading({ words }: Column): number {
  const hasNameWord = hasAnyWord(words, NAME_WORDS);
  if (hasAnyWord(words, OTHER_SUBJECT_WORDS)) return hasAnyWord(words, SITE_WORDS) ? 0.1 : 0;
  if (hasAnyWord(words, SITE_WORDS)) return hasNameWord ? 1.2 : 1;
  if (hasAnyWord(words, PLACE_WORDS)) return hasNameWord ? 0.8 : 0.7;
  // In an XLSForm's choices, "name" is a code and "label" the name.
  if (words[0] === 'label') return 0.95;
  if (hasNameWord && words.length === 1) return 0.9;
  return hasNameWord || /^(nom|name|jina)|name$/.test(words.join('')) ? 0.5 : CONTENTS_ONLY_SCORE;
}

function guessPosition(columns: Column[]): Assignment[] {
  const positionColumn = findMaximum(columns, scorePositionColumn);
  const otherColumns = columns.filter((column) => column !== positionColumn);
  const axes = [
    ...findAxisByHeading(otherColumns, 'lat'),
    ...findAxisByHeading(otherColumns, 'lon'),
  ];
  if (positionColumn) return [...axes, { column: positionColumn, role: 'position' }];
  return axes.length > 0 ? addMissingAxis(axes, columns) : findAxesByContents(columns);
}

function scorePositionColumn({ words, values }: Column): number {
  const share = getShare(values, (value) => parsePosition(value) !== undefined);
  return hasAnyWord(words, POSITION_WORDS) || share >= MIN_CONTENT_SHARE ? share : 0;
}

/** Also returns the columns of minutes, seconds or hemisphere that follow the degrees. */
function findAxisByHeading(columns: Column[], axis: Axis): Assignment[] {
  const otherWords = AXIS_WORDS[axis === 'lat' ? 'lon' : 'lat'];
  const first = findMaximum(
    columns.filter(
      ({ words }) => hasAnyWord(words, AXIS_WORDS[axis]) && !hasAnyWord(words, otherWords),
    ),
    ({ values }) => 1 + getShare(values, (value) => parseCoordinate(value, axis) !== undefined),
  );
  if (!first) return [];
  const assignments: Assignment[] = [{ column: first, role: axis }];
  for (const column of columns.slice(columns.indexOf(first) + 1)) {
    const isHemisphere = getShare(column.values, (value) => /^[NSEWO]$/i.test(value)) === 1;
    if (!isHemisphere && !hasAnyWord(column.words, SUBDIVISION_WORDS)) break;
    assignments.push({ column, role: axis });
  }
  return assignments;
}

function holdsCoordinates({ values }: Column, axis: Axis): boolean {
  return getShare(values, (value) => isPreciseCoordinate(value, axis)) >= MIN_CONTENT_SHARE;
}

/** Finds the column beside a recognised one whose heading is misspelt. */
function addMissingAxis(axes: Assignment[], columns: Column[]): Assignment[] {
  const role = (['lat', 'lon'] as const).find((axis) => !axes.some((found) => found.role === axis));
  if (!role) return axes;
  const column = columns.find(
    (candidate) =>
      !axes.some((found) => found.column === candidate) && holdsCoordinates(candidate, role),
  );
  return column ? [...axes, { column, role, isFromContents: true }] : axes;
}

/** In all five countries a place's latitude is less than its longitude. */
function findAxesByContents(columns: Column[]): Assignment[] {
  const readFirst = ({ values }: Column, axis: Axis) =>
    values.map((value) => parseCoordinate(value, axis)).find((value) => value !== undefined) ?? 0;
  const lonColumns = columns.filter((column) => holdsCoordinates(column, 'lon'));
  for (const latColumn of columns.filter((column) => holdsCoordinates(column, 'lat'))) {
    const lat = readFirst(latColumn, 'lat');
    const lonColumn = lonColumns.find((column) => readFirst(column, 'lon') > lat);
    if (!lonColumn) continue;
    return [
      { column: latColumn, role: 'lat', isFromContents: true },
      { column: lonColumn, role: 'lon', isFromContents: true },
    ];
  }
  return [];
}
