/** Converts an XLSForm label or hint to the plain text that the app shows. */
import { collapseSpaces } from '@catch/domain/text';

/** Adjacent references count as one, as in "${fish} #${number}". */
const REFERENCE = String.raw`(?: ?#?\$\{[^{}]{1,200}\}){1,5}`;
const PREPOSITION = 'of|for|wa|ya|za|la|cha|kwa|de|do|da|para|du|pour';

/** The positions in which a label is still complete without its reference. */
const REMOVABLE_REFERENCES = [
  // "Weight of ${fish} (kg)"
  ` (?:${PREPOSITION}) ${REFERENCE}(?= ?[(?:]|$)`,
  // "Weight (kg) ${fish}"
  `(?<=\\)) ${REFERENCE}$`,
  // "Weight (${fish})"
  ` \\(${REFERENCE}\\)`,
  // "${fish}: weight"
  `^${REFERENCE}[:–-] `,
  // "Fish ${number}: length"
  ` ${REFERENCE}(?=:)`,
].map((pattern) => new RegExp(pattern, 'gi'));

export function convertToPlainText(text: string): string {
  return removeReferences(removeMarkup(text));
}

function removeMarkup(text: string): string {
  return collapseSpaces(
    text
      .replace(/<\/?(br|p|li|div|h\d)\b[^<>]*>/gi, ' ')
      .replace(/<\/?(span|font|a|b|i|u|em|strong|ul|ol|center|su[bp])\b[^<>]*>/gi, '')
      .replace(/^#{1,6} /gm, '')
      .replace(/(\*{1,2})([^\s*][^*]*)\1/g, '$2')
      .replace(/__([^\s_][^_]*)__/g, '$1'),
  );
}

/** A reference that its sentence needs becomes an ellipsis. */
function removeReferences(text: string): string {
  return REMOVABLE_REFERENCES.reduce((result, pattern) => result.replace(pattern, ''), text)
    .replace(/\$\{[^{}]*\}/g, '…')
    .replace(/…([ #]{0,3}…)+/g, '…');
}
