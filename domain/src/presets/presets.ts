import type { CountryPreset } from '../accounts';
import { KENYA } from './kenya';
import type { Preset } from './preset';

export const PRESETS: Record<CountryPreset, Preset> = {
  MG: { ...KENYA, timeZone: 'Indian/Antananarivo', currency: 'MGA' },
  TZ: { ...KENYA, timeZone: 'Africa/Dar_es_Salaam', currency: 'TZS' },
  MZ: { ...KENYA, timeZone: 'Africa/Maputo', utcOffsetMinutes: 120, currency: 'MZN' },
  ZA: { ...KENYA, timeZone: 'Africa/Johannesburg', utcOffsetMinutes: 120, currency: 'ZAR' },
  KE: KENYA,
};
