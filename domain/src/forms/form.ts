import { getTranslation, type Translations } from '../languages';
import { isShown, type Condition, type ConditionScope } from './condition';

export const FIELD_TYPES = [
  'text',
  'integer',
  'decimal',
  'choice',
  'multiChoice',
  'species',
  'photoless-boolean',
] as const;
export type FieldType = (typeof FIELD_TYPES)[number];

/** Ordered from outermost to innermost. */
export const FIELD_LEVELS = ['trip', 'line', 'individual'] as const;
export type FieldLevel = (typeof FIELD_LEVELS)[number];

export interface Choice {
  value: string;
  icon: string;
  labels: Translations;
  /** ISSCFG code of a gear. */
  faoCode?: string;
  showWhen?: Condition;
}

export interface FieldDef {
  key: string;
  type: FieldType;
  level: FieldLevel;
  required: boolean;
  icon: string;
  labels: Translations;
  prompts: Translations;
  choices?: Choice[];
  min?: number;
  max?: number;
  unit?: string;
  showWhen?: Condition;
}

/** One published version of an organisation's form. It never changes. */
export interface FormConfig {
  id: string;
  orgId: string;
  version: number;
  publishedAt: string;
  fields: FieldDef[];
}

export function getFieldLabel(field: FieldDef, language: string): string {
  return getTranslation(field.labels, language, field.key);
}

/** A label in `language` is preferred to a prompt in English. */
export function getFieldPrompt(field: FieldDef, language: string): string {
  return (
    field.prompts[language] ||
    field.labels[language] ||
    field.prompts.en ||
    getFieldLabel(field, language)
  );
}

export function getChoiceLabel(choice: Choice, language: string): string {
  return getTranslation(choice.labels, language, choice.value);
}

export function isNumberType(type: FieldType): boolean {
  return type === 'integer' || type === 'decimal';
}

export function hasChoices(field: Pick<FieldDef, 'type'>): boolean {
  return field.type === 'choice' || field.type === 'multiChoice';
}

/** A field is asked when its condition holds and, for a choice field, a choice is offered. */
export function isFieldAsked(field: FieldDef, scope: ConditionScope): boolean {
  if (!isShown(field, scope)) return false;
  return !hasChoices(field) || (field.choices ?? []).some((choice) => isShown(choice, scope));
}
