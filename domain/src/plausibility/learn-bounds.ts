/** Learns usual ranges from landings. Quantiles keep earlier mistakes from widening them. */
import { MIN_GROUP_SIZE } from '../disclosure';
import type { RecordAnswers } from '../records/record';
import type { PlausibilityBounds, UsualRange } from './bounds';
import type { GetSpeciesGroup } from './find-unusual-values';
import { listMeasurements, type MeasureKind } from './measurements';

/**
 * The factors below and above the median that are always usual. Three is halfway, on a logarithmic
 * scale, to a misplaced decimal mark. No catch is too small: empty trips are common.
 */
const MEDIAN_FACTORS: Record<MeasureKind, { below: number; above: number }> = {
  unitWeight: { below: 20, above: 3 },
  price: { below: 4, above: 3 },
  length: { below: 5, above: 3 },
  catchPerFisher: { below: Infinity, above: 10 },
};
/** A range also extends this factor past the outer deciles, for values that vary widely. */
const DECILE_FACTOR = 1.25;
const SIGNIFICANT_DIGITS = 2;

/** A key without `landingSiteId` covers the organisation. */
interface SampleKey {
  kind: MeasureKind;
  landingSiteId?: string;
  speciesId?: string;
  group?: string;
}

interface Sample extends SampleKey {
  values: number[];
  landings: Set<RecordAnswers>;
}

export function learnBounds(
  landings: RecordAnswers[],
  getSpeciesGroup: GetSpeciesGroup,
): PlausibilityBounds {
  const bounds = createEmptyBounds();
  for (const sample of collectSamples(landings, getSpeciesGroup)) {
    if (sample.landings.size >= MIN_GROUP_SIZE) storeRange(bounds, sample, computeRange(sample));
  }
  return bounds;
}

export function createEmptyBounds(): PlausibilityBounds {
  return { sites: {}, organisation: { species: {} }, groups: {} };
}

function collectSamples(landings: RecordAnswers[], getSpeciesGroup: GetSpeciesGroup): Sample[] {
  const siteSamples = new Map<string, Sample>();
  for (const landing of landings) {
    const { landingSiteId } = landing;
    for (const { kind, speciesId, value } of listMeasurements(landing)) {
      if (value <= 0 || (kind !== 'catchPerFisher' && !speciesId)) continue;
      const sample = getOrCreateSample(siteSamples, { kind, landingSiteId, speciesId });
      sample.values.push(value);
      sample.landings.add(landing);
    }
  }
  return [...siteSamples.values(), ...poolSamples([...siteSamples.values()], getSpeciesGroup)];
}

/** Merges the samples of sites into those of the organisation and of groups of species. */
function poolSamples(siteSamples: Sample[], getSpeciesGroup: GetSpeciesGroup): Sample[] {
  const pooledSamples = new Map<string, Sample>();
  for (const { kind, speciesId, values, landings } of siteSamples) {
    // Prices and lengths differ too much within a group to judge a rare species by them.
    const group = kind === 'unitWeight' && speciesId ? getSpeciesGroup(speciesId) : undefined;
    for (const key of [{ kind, speciesId }, ...(group ? [{ kind, group }] : [])]) {
      const pooled = getOrCreateSample(pooledSamples, key);
      for (const value of values) pooled.values.push(value);
      for (const landing of landings) pooled.landings.add(landing);
    }
  }
  return [...pooledSamples.values()];
}

function getOrCreateSample(samples: Map<string, Sample>, key: SampleKey): Sample {
  const id = `${key.kind}/${key.landingSiteId}/${key.speciesId}/${key.group}`;
  const sample = samples.get(id) ?? { ...key, values: [], landings: new Set() };
  samples.set(id, sample);
  return sample;
}

function computeRange({ kind, values }: Sample): UsualRange {
  const sortedValues = Float64Array.from(values).sort();
  const getQuantile = (fraction: number) =>
    sortedValues[Math.round(fraction * (sortedValues.length - 1))]!;
  const { below, above } = MEDIAN_FACTORS[kind];
  const low = Math.min(getQuantile(0.5) / below, getQuantile(0.1) / DECILE_FACTOR);
  const high = Math.max(getQuantile(0.5) * above, getQuantile(0.9) * DECILE_FACTOR);
  return [
    Number(low.toPrecision(SIGNIFICANT_DIGITS)),
    Number(high.toPrecision(SIGNIFICANT_DIGITS)),
  ];
}

function storeRange(bounds: PlausibilityBounds, sample: Sample, range: UsualRange): void {
  const { kind, landingSiteId, speciesId, group } = sample;
  const scopeBounds = landingSiteId
    ? (bounds.sites[landingSiteId] ??= { species: {} })
    : bounds.organisation;
  if (group) bounds.groups[group] = { [kind]: range };
  else if (speciesId)
    scopeBounds.species[speciesId] = { ...scopeBounds.species[speciesId], [kind]: range };
  else scopeBounds.catchPerFisher = range;
}
