/** Invents landings that look like a Kenyan reef fishery's. None of the figures is an observation. */
import type { LandingSite } from '@catch/domain/api/sites';
import type { Species } from '@catch/domain/api/species';
import type { FormConfig } from '@catch/domain/forms/form';
import type { CatchLine, RecordUpload } from '@catch/domain/records/record';
import { formatInstant } from '@catch/domain/time';
import type { Random } from '../random';
import { createUploadMetadata } from '../testing/uploads';

/** Keyed by picture name. */
const GROUPS = {
  rabbitfish: { kgEach: 0.27, maxCount: 22, price: 300, lengthCm: 25 },
  emperor: { kgEach: 0.35, maxCount: 14, price: 280, lengthCm: 27 },
  parrotfish: { kgEach: 0.25, maxCount: 12, price: 220, lengthCm: 23 },
  snapper: { kgEach: 0.3, maxCount: 10, price: 300, lengthCm: 24 },
  goatfish: { kgEach: 0.2, maxCount: 8, price: 260, lengthCm: 22 },
  octopus: { kgEach: 1.1, maxCount: 5, price: 380, lengthCm: 14 },
  trevally: { kgEach: 1.6, maxCount: 4, price: 330, lengthCm: 48 },
  kingfish: { kgEach: 5, maxCount: 2, price: 480, lengthCm: 90 },
  tuna: { kgEach: 6, maxCount: 2, price: 400, lengthCm: 72 },
  sweetlips: { kgEach: 0.8, maxCount: 4, price: 250, lengthCm: 36 },
};

const FISHERIES = [
  {
    gear: 'basket_trap',
    boat: 'dugout',
    habitat: 'seagrass',
    groups: ['rabbitfish', 'parrotfish', 'emperor'],
  },
  {
    gear: 'basket_trap',
    boat: 'dugout',
    habitat: 'lagoon',
    groups: ['rabbitfish', 'goatfish', 'parrotfish'],
  },
  {
    gear: 'handline',
    boat: 'outrigger',
    habitat: 'reef',
    groups: ['emperor', 'snapper', 'trevally'],
  },
  {
    gear: 'gillnet',
    boat: 'outrigger',
    habitat: 'lagoon',
    groups: ['rabbitfish', 'sweetlips', 'snapper'],
  },
  { gear: 'hook_stick', boat: 'on_foot', habitat: 'reef', groups: ['octopus'] },
  { gear: 'troll_line', boat: 'motorboat', habitat: 'open_sea', groups: ['kingfish', 'tuna'] },
] as const;

const EMPTY_TRIP_SHARE = 0.06;
const MEASURED_LINE_SHARE = 0.3;
const MAX_MEASURED_COUNT = 4;
const POSITION_SPREAD_DEGREES = 0.001;

export interface LandingContext {
  random: Random;
  config: FormConfig;
  site: LandingSite;
  species: Species[];
}

export function generateLanding(context: LandingContext, occurredMs: number): RecordUpload {
  const { random, config, site } = context;
  const { groups, ...tripAnswers } = random.pickItem(FISHERIES);
  const lineCount =
    random.pickFraction() < EMPTY_TRIP_SHARE ? 0 : random.pickInteger(1, groups.length);
  const instant = formatInstant(occurredMs);
  const offsetCoordinate = (degrees = 0) =>
    Number((degrees + random.pickNumber(-1, 1) * POSITION_SPREAD_DEGREES).toFixed(5));

  return {
    ...createUploadMetadata(config, site.id, instant),
    gpsStatus: 'ok',
    lat: offsetCoordinate(site.lat),
    lon: offsetCoordinate(site.lon),
    gpsAccuracyM: random.pickInteger(4, 30),
    values: {
      ...tripAnswers,
      fishers: tripAnswers.boat === 'on_foot' ? 1 : random.pickInteger(1, 3),
      hours: random.pickInteger(3, 8),
    },
    lines: groups.slice(0, lineCount).map((group) => generateLine(context, group)),
  };
}

function generateLine({ random, species }: LandingContext, group: keyof typeof GROUPS): CatchLine {
  const speciesId = species.find(({ icon }) => icon === group)?.id;
  if (!speciesId) throw new Error(`No species has the icon "${group}".`);

  const { kgEach, maxCount, price, lengthCm } = GROUPS[group];
  const varyValue = (value: number) =>
    value * (random.pickNumber(0.35, 0.65) + random.pickNumber(0.35, 0.65));
  const count = random.pickInteger(1, maxCount);
  const values = {
    species: speciesId,
    count,
    weight: Number(varyValue(count * kgEach).toFixed(1)),
    price: Math.round(varyValue(price) / 10) * 10,
  };
  if (random.pickFraction() > MEASURED_LINE_SHARE) return { values };

  const measuredCount = Math.min(count, MAX_MEASURED_COUNT);
  return {
    values,
    individuals: Array.from({ length: measuredCount }, () => ({
      length: Math.round(varyValue(lengthCm)),
    })),
  };
}
