/** The landing that sizes and speeds are measured with: GPS, nine trip answers and three lines. */
import type { FieldDef } from '@catch/domain/forms/form';
import type { Random } from '../random';
import { createChoices, createField } from './entry-forms';

const CHOICES = {
  gear: ['handline', 'gillnet', 'basket_trap', 'speargun', 'ring_net', 'beach_seine'],
  vessel: ['on_foot', 'dugout', 'outrigger', 'dhow', 'fibreglass'],
  drive: ['paddle', 'sail', 'outboard'],
  ground: ['reef', 'seagrass', 'mangrove', 'open_sea'],
  buyer: ['home', 'trader', 'hotel'],
};

export const WORKLOAD_FIELDS: FieldDef[] = [
  ...Object.entries(CHOICES).map(([key, values]) =>
    createField(key, { choices: createChoices(...values), required: false }),
  ),
  createField('fishers', { required: false }),
  createField('hours', { required: false }),
  createField('fuel_litres', { type: 'integer', required: false }),
  createField('used_ice', { type: 'photoless-boolean', required: false }),
  createField('species'),
  createField('count', { required: false }),
  createField('weight', { required: false }),
  createField('price', { required: false }),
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
