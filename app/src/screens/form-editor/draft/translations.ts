import { hasChoices, type FieldDef } from '@catch/domain/forms/form';
import { getTranslation, type Translations } from '@catch/domain/languages';
import { getItemId, type FormItem } from './items';

/** Unlike a monitor's screen, the editor prefers a label in any language to the key. */
export function getItemName(item: FormItem, language: string): string {
  const fallback = Object.values(item.labels).find((label) => label.trim()) ?? getItemId(item);
  return getTranslation(item.labels, language, fallback).trim() || fallback;
}

/** Returns those of `languages` in which `item`, or one of its choices, lacks a text. */
export function listMissingLanguages(item: FormItem, languages: readonly string[]): string[] {
  const texts = 'key' in item ? listFieldTexts(item) : [item.labels];
  return languages.filter((language) => texts.some((text) => !text[language]?.trim()));
}

/** A field without prompts is asked by its label, so it lacks none. */
export function hasPrompts(field: FieldDef): boolean {
  return Object.keys(field.prompts).length > 0;
}

function listFieldTexts(field: FieldDef): Translations[] {
  const choices = hasChoices(field) ? (field.choices ?? []) : [];
  const prompts = hasPrompts(field) ? [field.prompts] : [];
  return [field.labels, ...prompts, ...choices.map((choice) => choice.labels)];
}
