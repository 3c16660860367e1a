import type { CountryPreset } from '../accounts';
import { KENYA } from './kenya';
import { MADAGASCAR } from './madagascar';
import { MOZAMBIQUE } from './mozambique';
import type { Preset } from './preset';
import { SOUTH_AFRICA } from './south-africa';
import { TANZANIA } from './tanzania';

/** The selections and some local names are model-labelled; no native speaker has reviewed them. */
export const PRESETS: Record<CountryPreset, Preset> = {
  MG: MADAGASCAR,
  TZ: TANZANIA,
  MZ: MOZAMBIQUE,
  ZA: SOUTH_AFRICA,
  KE: KENYA,
};
