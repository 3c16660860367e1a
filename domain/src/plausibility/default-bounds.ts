/** Broad, model-made ranges that apply until an organisation has a history of its own. */
import type { PictureName } from '../pictures';
import type { SpeciesBounds, UsualRange } from './bounds';

export const DEFAULT_CATCH_PER_FISHER: UsualRange = [0, 500];

type GroupLimits = [minUnitWeightKg: number, maxUnitWeightKg: number, maxLengthCm: number];

const GROUP_LIMITS: Record<string, GroupLimits> = {
  rabbitfish: [0.005, 1.5, 55],
  emperor: [0.005, 8, 90],
  parrotfish: [0.005, 8, 90],
  grouper: [0.01, 60, 180],
  snapper: [0.005, 15, 110],
  goatfish: [0.005, 2, 60],
  tuna: [0.1, 120, 220],
  kingfish: [0.1, 50, 220],
  mackerel: [0.01, 2, 65],
  sardine: [0.001, 0.4, 35],
  anchovy: [0.0002, 0.1, 25],
  barracuda: [0.02, 35, 190],
  trevally: [0.005, 50, 170],
  mullet: [0.005, 5, 90],
  surgeonfish: [0.005, 5, 90],
  wrasse: [0.005, 8, 90],
  sweetlips: [0.01, 12, 100],
  seabream: [0.01, 25, 130],
  kob: [0.02, 60, 190],
  needlefish: [0.02, 6, 150],
  halfbeak: [0.005, 0.6, 55],
  billfish: [2, 400, 450],
  dolphinfish: [0.2, 35, 200],
  catfish: [0.005, 15, 130],
  triggerfish: [0.01, 6, 80],
  mojarra: [0.002, 1, 45],
  snoek: [0.2, 9, 160],
  eel: [0.02, 25, 280],
  flatfish: [0.005, 5, 80],
  shark: [0.2, 400, 450],
  ray: [0.1, 200, 400],
  octopus: [0.02, 10, 180],
  squid: [0.005, 4, 90],
  cuttlefish: [0.01, 6, 70],
  lobster: [0.03, 5, 65],
  crab: [0.01, 3.5, 35],
  prawn: [0.0002, 0.35, 36],
  'sea-cucumber': [0.01, 6, 90],
  urchin: [0.005, 1, 30],
  bivalve: [0.001, 5, 60],
  gastropod: [0.001, 4, 50],
  turtle: [0.5, 400, 220],
  dolphin: [5, 400, 400],
  fish: [0.0002, 100, 300],
  mixed: [0.0002, 100, 300],
} satisfies Record<PictureName<'species'>, GroupLimits>;

/** An unknown `group` gets the ranges of an unspecified fish. */
export function getDefaultBounds(group: string | undefined): SpeciesBounds {
  const isKnown = group !== undefined && Object.hasOwn(GROUP_LIMITS, group);
  const [minUnitWeightKg, maxUnitWeightKg, maxLengthCm] = GROUP_LIMITS[isKnown ? group : 'fish']!;
  return { unitWeight: [minUnitWeightKg, maxUnitWeightKg], length: [0, maxLengthCm] };
}
