import { fillTemplate } from '../text';

/** Every reason to reject a record, with its English sentence. The app translates by code. */
const REJECTION_TEMPLATES = {
  required: '"{field}" is required.',
  wrong_type: '"{field}" must be of type {type}.',
  out_of_range: '"{field}" must be between {min} and {max}.',
  too_many_decimals: '"{field}" may have at most {max} decimal places.',
  text_too_long: '"{field}" may have at most {max} characters.',
  invalid_text: '"{field}" contains a character that cannot be stored.',
  unknown_choice: '"{field}" holds a choice that is not offered, or holds one twice.',
  unknown_species: '"{field}" names a species that the server does not know.',
  unknown_field: '"{field}" is not a field at this level of this form version.',
  not_applicable: '"{field}" is answered although its condition hides it.',
  too_many_lines: 'A record may have at most {max} lines.',
  too_many_individuals: 'A record may have at most {max} measured individuals.',
  time_in_future: 'occurredAt is more than 10 minutes in the future.',
  time_too_old: 'occurredAt is more than 30 days before capturedAt.',
  clock_ahead: "The record's time is more than 10 minutes in the future. Check the phone's clock.",
  unknown_config: 'configId names no form version of this organisation.',
  unknown_site: 'landingSiteId names no landing site of this organisation.',
  id_conflict: "The id belongs to another member's record.",
  malformed: 'The record is malformed: {detail}.',
} as const;

export type RejectionCode = keyof typeof REJECTION_TEMPLATES;

export interface Rejection {
  code: RejectionCode;
  field?: string;
  params?: Record<string, string | number>;
  lineIndex?: number;
  individualIndex?: number;
}

export function describeRejection({ code, field = '', params, lineIndex }: Rejection): string {
  const sentence = fillTemplate(REJECTION_TEMPLATES[code], { field, ...params });
  return lineIndex === undefined ? sentence : `Line ${lineIndex + 1}: ${sentence}`;
}

export function createMalformedRejection(detail: string): Rejection {
  return { code: 'malformed', params: { detail } };
}
