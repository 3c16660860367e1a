/** The landing that sizes and speeds are measured with: GPS, nine trip answers and three lines. */
import type { FieldDef } from '@catch/domain/forms/form';
import type { Random } from '../random';
import { defineField } from './weight-form';

const CHOICES = {
  gear: ['handline', 'gillnet', 'basket_trap', 'speargun', 'ring_net', 'beach_seine'],
  vessel: ['on_foot', 'dugout', 'outrigger', 'dhow', 'fibreglass'],
  drive: ['paddle', 'sail', 'outboard'],
  ground: ['reef', 'seagrass', 'mangrove', 'open_sea'],
  buyer: ['home', 'trader', 'hotel'],
};

export const WORKLOAD_FIELDS: FieldDef[] = [
  ...Object.entries(CHOICES).map(([key, values]) => ({
    ...defineField({ key, type: 'choice', level: 'trip' }),
    choices: values.map((value) => ({ value, icon: 'fish', labels: { en: value } })),
  })),
  defineField({ key: 'fishers', type: 'integer', level: 'trip' }),
  defineField({ key: 'hours', type: 'decimal', level: 'trip' }),
  defineField({ key: 'fuel_litres', type: 'integer', level: 'trip' }),
  defineField({ key: 'used_ice', type: 'photoless-boolean', level: 'trip' }),
  { ...defineField({ key: 'species', type: 'species', level: 'line' }), required: true },
  defineField({ key: 'count', type: 'integer', level: 'line' }),
  defineField({ key: 'weight', type: 'decimal', level: 'line' }),
  defineField({ key: 'price', type: 'decimal', level: 'line' }),
];

/** The position is as unrounded as a GPS gives it. An id that is listed more often is commoner. */
export function generateWorkloadLanding(random: Random, siteIds: string[], speciesIds: string[]) {
  const choices = Object.entries(CHOICES).map(
    ([key, values]) => [key, random.pickItem(values)] as const,
  );
  return {
    landingSiteId: random.pickItem(siteIds),
    gpsStatus: 'ok' as const,
    lat: random.pickNumber(-4.7, -4.6),
    lon: random.pickNumber(39.3, 39.4),
    gpsAccuracyM: random.pickNumber(3, 60),
    values: {
      ...Object.fromEntries(choices),
      fishers: random.pickInteger(1, 12),
      hours: random.pickInteger(2, 24) / 2,
      fuel_litres: random.pickInteger(0, 40),
      used_ice: random.pickItem([true, false]),
    },
    lines: Array.from({ length: 3 }, () => ({
      values: {
        species: random.pickItem(speciesIds),
        count: random.pickInteger(1, 80),
        weight: random.pickInteger(1, 600) / 10,
        price: random.pickInteger(10, 60) * 10,
      },
    })),
  };
}
