import { FIXED_FIELDS } from '../forms/fixed-fields';
import type { Choice, FieldDef } from '../forms/form';
import type { Language } from '../languages';
import { pickTranslations, type ChoiceRow } from './preset';
import { QUESTION_TEXTS } from './question-texts';

const OTHER_LABELS = {
  en: 'Other',
  sw: 'Nyingine',
  mg: 'Hafa',
  pt: 'Outra',
  fr: 'Autre',
  af: 'Ander',
  xh: 'Enye',
  zu: 'Okunye',
};

interface PresetFormOptions {
  languages: Language[];
  currency: string;
  gears: ChoiceRow[];
  boats: ChoiceRow[];
  habitats: ChoiceRow[];
}

/** Builds the short form that all presets share, with one country's choices and languages. */
export function createPresetFields(options: PresetFormOptions): FieldDef[] {
  const { languages, currency, gears, boats, habitats } = options;

  const createField = (
    key: keyof typeof QUESTION_TEXTS,
    properties: Pick<FieldDef, 'type' | 'level'> & Partial<FieldDef>,
  ): FieldDef => ({
    key,
    required: false,
    icon: key,
    labels: pickTranslations(QUESTION_TEXTS[key].labels, languages),
    prompts: pickTranslations(QUESTION_TEXTS[key].prompts, languages),
    ...properties,
  });
  const createChoices = (rows: ChoiceRow[]): Choice[] => [
    ...rows.map(([value, icon, labels, faoCode]) => ({
      value,
      icon,
      labels,
      ...(faoCode && { faoCode }),
    })),
    { value: 'other', icon: 'other', labels: pickTranslations(OTHER_LABELS, languages) },
  ];

  return [
    createField('gear', { ...FIXED_FIELDS.gear, required: true, choices: createChoices(gears) }),
    createField('boat', { level: 'trip', type: 'choice', choices: createChoices(boats) }),
    createField('habitat', { level: 'trip', type: 'choice', choices: createChoices(habitats) }),
    createField('fishers', { ...FIXED_FIELDS.fishers, required: true }),
    createField('hours', FIXED_FIELDS.hours),
    createField('species', { ...FIXED_FIELDS.species, required: true }),
    createField('count', FIXED_FIELDS.count),
    createField('weight', FIXED_FIELDS.weight),
    createField('price', { ...FIXED_FIELDS.price, unit: currency }),
    createField('length', FIXED_FIELDS.length),
  ];
}
