import type { NewChoice, NewField } from '../api/forms';
import { normaliseText } from '../text';
import { getFixedField } from './fixed-fields';
import type { Choice, FieldDef } from './form';

const UNIT_SPELLINGS = new Map([
  ['kg', ['kgs', 'kilo', 'kilos', 'kilogram', 'kilograms']],
  ['h', ['hr', 'hrs', 'hour', 'hours']],
  ['cm', ['centimetre', 'centimetres', 'centimeter', 'centimeters']],
]);

/** Completes a submitted field. `currency` is the organisation's, and is the unit of `price`. */
export function applyFieldDefaults(field: NewField, currency: string): FieldDef {
  const fixedField = getFixedField(field.key, currency);
  return {
    key: field.key,
    type: field.type,
    level: field.level ?? fixedField?.level ?? 'trip',
    required: field.required ?? false,
    icon: field.icon || (fixedField ? field.key : 'question'),
    labels: field.labels ?? {},
    prompts: field.prompts ?? {},
    choices: field.choices?.map(applyChoiceDefaults),
    min: field.min ?? fixedField?.min,
    max: field.max ?? fixedField?.max,
    unit: resolveUnit(field.unit?.trim(), fixedField?.unit),
    showWhen: field.showWhen ?? undefined,
  };
}

function applyChoiceDefaults(choice: NewChoice): Choice {
  return {
    value: choice.value,
    icon: choice.icon || 'other',
    labels: choice.labels ?? {},
    faoCode: choice.faoCode || undefined,
    showWhen: choice.showWhen ?? undefined,
  };
}

/** Another spelling of the fixed unit, such as "hours" or "KES/kg", is stored as the fixed unit. */
function resolveUnit(unit: string | undefined, fixedUnit: string | undefined): string | undefined {
  if (!unit || !fixedUnit) return unit || fixedUnit;
  const spellings = [fixedUnit, ...(UNIT_SPELLINGS.get(fixedUnit) ?? [`${fixedUnit}/kg`])];
  return spellings.map(normaliseText).includes(normaliseText(unit)) ? fixedUnit : unit;
}
