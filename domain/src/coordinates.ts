/** Parses positions as people type them: decimal degrees, or degrees, minutes and seconds. */

export type Axis = 'lat' | 'lon';
export type Position = Record<Axis, number>;

const AXES = {
  lat: {
    limit: 90,
    positive: /^(N|NORTH|NORTE|NORD|KASKAZINI)$/,
    negative: /^(S|SOUTH|SOUTHING|SUL|SUD|KUSINI)$/,
  },
  lon: {
    limit: 180,
    positive: /^(E|L|EAST|L?ESTE|EST|MASHARIKI)$/,
    negative: /^(W|O|WEST|OESTE|OUEST|MAGHARIBI)$/,
  },
};

const MAX_TEXT_LENGTH = 100;
const DERIVED_DECIMAL_PLACES = 7;
const COORDINATE = /^'?([A-Z]*)\s*([+-]?)\s*(\d[^A-Z]*)([A-Z]*)$/;
/** As a spreadsheet writes a number in scientific format. Its E is not East. */
const EXPONENT_NUMBER = /^-?\d([.,]\d+)?E[+-]\d+$/i;
const UNIT_MARKS = /[°º˚*'‘’′´`"“”″:\s]+/;

/** `headingWords` may give the hemisphere of unsigned values, as in "Latitude (S)". */
export function parseCoordinate(
  text: string,
  axis: Axis,
  headingWords: string[] = [],
): number | undefined {
  if (text.length > MAX_TEXT_LENGTH) return undefined;
  const plainText = EXPONENT_NUMBER.test(text) ? String(Number(text.replace(',', '.'))) : text;
  const match = COORDINATE.exec(
    plainText
      .trim()
      .toUpperCase()
      .replace(/[−–—‑]/g, '-'),
  );
  if (!match) return undefined;
  const [, prefix = '', sign = '', digits = '', suffix = ''] = match;
  const degrees = parseDegrees(digits);
  if (degrees === undefined || degrees > AXES[axis].limit) return undefined;

  const { positive, negative } = AXES[axis];
  const hemisphere = prefix + suffix;
  if (positive.test(hemisphere)) return sign === '-' ? undefined : degrees;
  if (hemisphere && !negative.test(hemisphere)) return undefined;
  const isNegative = hemisphere !== '' || sign === '-' || isNegativeHeading(headingWords, axis);
  return isNegative && degrees > 0 ? -degrees : degrees;
}

function isNegativeHeading(headingWords: string[], axis: Axis): boolean {
  const hasWord = (pattern: RegExp) =>
    headingWords.some((word) => pattern.test(word.toUpperCase()));
  return hasWord(AXES[axis].negative) && !hasWord(AXES[axis].positive);
}

function parseDegrees(text: string): number | undefined {
  const parts = text.split(UNIT_MARKS).filter(Boolean);
  const isWellFormed = parts.every((part, index) =>
    (index === parts.length - 1 ? /^\d+([.,]\d+)?$/ : /^\d+$/).test(part),
  );
  if (!isWellFormed || parts.length > 3) return undefined;
  const [degrees = 0, minutes = 0, seconds = 0] = parts.map((part) =>
    Number(part.replace(',', '.')),
  );
  if (parts.length === 1) return degrees;
  if (minutes >= 60 || seconds >= 60) return undefined;
  return Number((degrees + minutes / 60 + seconds / 3600).toFixed(DERIVED_DECIMAL_PLACES));
}

/** Parses both coordinates from one cell. Text that can be read in two ways gives undefined. */
export function parsePosition(text: string): Position | undefined {
  if (text.length > MAX_TEXT_LENGTH || !/\d/.test(text)) return undefined;
  if (EXPONENT_NUMBER.test(text)) return undefined;
  const [, wktLon = '', wktLat] = /^POINT ?\((\S+) (\S+)\)$/i.exec(text) ?? [];
  if (wktLat) return parsePair(wktLat, wktLon);
  // ODK's geopoint: latitude, longitude, altitude and accuracy.
  const [, odkLat, odkLon = ''] = /^(-?\d+\.\d+) (-?\d+\.\d+)( -?[\d.]+){1,2}$/.exec(text) ?? [];
  if (odkLat) return parsePair(odkLat, odkLon);

  const [first, ...others] = listSplits(text.replace(/^[([]|[)\]]$/g, '')).flatMap(
    ([left, right]) =>
      parsePair(left, right) ?? (/[a-z]/i.test(text) ? parsePair(right, left) : undefined) ?? [],
  );
  return others.every(({ lat, lon }) => lat === first?.lat && lon === first.lon)
    ? first
    : undefined;
}

function parsePair(latText: string, lonText: string): Position | undefined {
  const lat = parseCoordinate(latText, 'lat');
  const lon = parseCoordinate(lonText, 'lon');
  return lat === undefined || lon === undefined ? undefined : { lat, lon };
}

/** A half that is a bare integer is no coordinate: "-4,42" is one number with a decimal comma. */
function listSplits(text: string): [string, string][] {
  return [...text.matchAll(/[,;:/\s]+|(?=[NSEW])|(?<=[NSEW])/gi)]
    .map(({ index, 0: separator }): [string, string] => [
      text.slice(0, index),
      text.slice(index + separator.length),
    ])
    .filter((halves) => !halves.some((half) => /^[+-]?\d+$/.test(half)))
    .filter(([left, right]) => hasMinutes(left) === hasMinutes(right));
}

/** Beside decimal degrees, "E0 39.405" is a stray space rather than 0 degrees and 39 minutes. */
function hasMinutes(text: string): boolean {
  return (text.match(/\d+([.,]\d+)?/g) ?? []).length > 1;
}
