import { describe, expect, test } from 'vitest';
import { COUNTRY_PRESETS } from '../accounts';
import { validateForm } from '../forms/validate-form';
import { getBundledTaxa } from '../taxonomy/bundled-taxa';
import { getSpeciesName } from '../taxonomy/species';
import { createTaxonomy } from '../taxonomy/taxonomy';
import { getLocalTime } from '../time';
import { PRESETS } from './presets';

const FIRST_PAGE_TILE_COUNT = 12;
const taxonomy = createTaxonomy(getBundledTaxa());

function findRepeated(values: string[]): string[] {
  return values.filter((value, index) => values.indexOf(value) !== index);
}

describe.each(COUNTRY_PRESETS)('the %s preset', (country) => {
  const { fields, species, languages, currency, timeZone, utcOffsetMinutes } = PRESETS[country];
  const taxa = species.filter((entry) => entry.aphiaId);

  test('has a form that can be published', () => {
    expect(validateForm(fields, [], { currency })).toEqual([]);
  });

  test('lets a catch be recorded without weighing it', () => {
    const requiredKeys = fields.filter((field) => field.required).map((field) => field.key);
    expect(requiredKeys).toEqual(['gear', 'fishers', 'species']);
  });

  test.each(languages)('has every label, prompt and choice in %s', (language) => {
    const texts = fields.flatMap(({ labels, prompts, choices = [] }) => [
      labels,
      prompts,
      ...choices.map((choice) => choice.labels),
    ]);
    expect(texts.filter((translations) => !translations[language])).toEqual([]);
  });

  test('repeats no picture among the choices of a question', () => {
    const icons = fields.map(({ choices = [] }) => choices.map((choice) => choice.icon));
    expect(icons.flatMap(findRepeated)).toEqual([]);
  });

  test('has at least 40 taxa', () => {
    expect(taxa.length).toBeGreaterThanOrEqual(40);
  });

  test('uses the accepted ids of the bundled list', () => {
    const bundledIds = taxa.map((entry) => taxonomy.findByName(entry.scientificName!)?.AphiaID);
    expect(taxa.map((entry) => entry.aphiaId)).toEqual(bundledIds);
  });

  test('has entries for a mixed and an unknown catch', () => {
    const ownEntries = species.filter((entry) => !entry.aphiaId);
    expect(ownEntries.map((entry) => entry.localNames.en)).toEqual(['Mixed', 'Unknown']);
  });

  test('repeats no picture on the first species page', () => {
    const icons = species.slice(0, FIRST_PAGE_TILE_COUNT).map((entry) => entry.icon);
    expect(findRepeated(icons)).toEqual([]);
  });

  test.each(languages)('repeats no species name in %s', (language) => {
    expect(findRepeated(species.map((entry) => getSpeciesName(entry, language)))).toEqual([]);
  });

  test("has its time zone's offset", () => {
    const instant = '2027-07-01T12:00:00Z';
    const expected = new Date(instant).toLocaleTimeString('en-GB', {
      timeZone,
      timeStyle: 'short',
    });
    expect(getLocalTime(instant, utcOffsetMinutes)).toBe(expected);
  });
});

test("Madagascar's first tiles describe gleaning for octopus on foot", () => {
  const { fields, species } = PRESETS.MG;
  const firstTiles = [...fields.flatMap((field) => field.choices?.[0] ?? []), species[0]!];
  expect(firstTiles.map((tile) => tile.icon)).toEqual([
    'hook-stick',
    'on-foot',
    'reef-flat',
    'octopus',
  ]);
});
