export const MAX_NAME_LENGTH = 120;
export const MAX_LABEL_LENGTH = 1000;

/** Lower-cases `text`, strips accents and collapses white space, for searching and matching. */
export function normaliseText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .trim();
}

/** False for text with a NUL or an unpaired surrogate, which PostgreSQL's jsonb refuses. */
export function isStorableText(text: string): boolean {
  return !text.includes('\0') && !/[\ud800-\udfff]/u.test(text);
}

/** Replaces each `{name}` in `template` with `params[name]`. */
export function fillTemplate(template: string, params: Record<string, string | number>): string {
  return template.replace(/\{(\w+)\}/g, (_placeholder, name: string) => String(params[name]));
}

/** Ends over-long `text` with an ellipsis, without splitting a surrogate pair. */
export function truncateText(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  return `${text.slice(0, maxLength - 1).replace(/[\ud800-\udbff]$/, '')}…`;
}

export function collapseSpaces(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}
