import { getFieldLabel, type FieldDef } from '@catch/domain/forms/form';
import type { Rejection } from '@catch/domain/records/rejection';
import type { TFunction } from 'i18next';
import { createFormatters } from '../i18n/formatters';

interface RejectionContext {
  t: TFunction;
  language: string;
  /** Of the rejected record's own form version. */
  fields: FieldDef[];
  /** The server's English sentence, for a code that this app does not know. */
  fallback?: string;
}

/** Says in the user's language why a record was rejected. */
export function describeRejection(
  rejection: Rejection | undefined,
  { t, language, fields, fallback = t('rejections.unknown') }: RejectionContext,
): string {
  if (!rejection) return fallback;
  const { code, params, lineIndex } = rejection;
  const { formatNumber } = createFormatters(t, 0);
  const field = fields.find(({ key }) => key === rejection.field);
  const reason = t(`rejections.codes.${code}`, {
    field: field ? getFieldLabel(field, language) : (rejection.field ?? ''),
    min: formatNumber(Number(params?.min)),
    max: formatNumber(Number(params?.max)),
    defaultValue: fallback,
  });
  return lineIndex === undefined
    ? reason
    : t('rejections.inLine', { number: lineIndex + 1, reason });
}
