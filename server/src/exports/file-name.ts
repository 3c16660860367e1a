import { parse } from 'node:path';
import type { ExportName } from '@catch/domain/api/exports';
import { normaliseText } from '@catch/domain/text';

const MAX_ORGANISATION_NAME_LENGTH = 40;
const REPLACEMENTS: Record<string, string> = {
  "'": '',
  '’': '',
  œ: 'oe',
  æ: 'ae',
  ø: 'o',
  ß: 'ss',
};

/** Keeps only ASCII letters and digits of `organisationName`, so it is safe in a header and a path. */
export function buildFileName(
  exportName: ExportName,
  organisationName: string,
  date: string,
): string {
  const { name, ext } = parse(exportName);
  const words =
    normaliseText(organisationName)
      .replace(/./g, (character) => REPLACEMENTS[character] ?? character)
      .slice(0, MAX_ORGANISATION_NAME_LENGTH)
      .match(/[a-z0-9]+/g) ?? [];
  return [...words, name, date].join('-') + ext;
}
