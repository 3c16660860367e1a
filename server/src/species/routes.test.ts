import { registerOrganisation } from '@catch/dev/testing/api-session';
import { createServerReset } from '@catch/dev/testing/server-reset';
import { startTestServer } from '@catch/dev/testing/test-server';
import { COUNTRY_PRESETS } from '@catch/domain/accounts';
import type { NewSpecies, Species, Taxon } from '@catch/domain/api/species';
import type { SyncManifest } from '@catch/domain/api/sync';
import { PRESETS } from '@catch/domain/presets/presets';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import { adoptSpecies } from './adopt-species';

const YELLOWFIN_ID = '127027';
/** Skipjack tuna: bundled, but not in Kenya's preset. */
const SKIPJACK_ID = '127018';

const server = await startTestServer();
afterAll(server.stop);

const admin = await registerOrganisation(server.url);
beforeEach(await createServerReset(server));

const listSpecies = () => admin.fetchBody<Species[]>('GET', '/species');
const listIds = async () => (await listSpecies()).map((entry) => entry.id);
const addSpecies = (row: NewSpecies) => admin.fetchBody<Species>('POST', '/species', row);
const importSpecies = (rows: NewSpecies[]) => admin.fetchBody('POST', '/species:batch', { rows });
const retireSpecies = (id: string) => admin.fetchBody('PATCH', `/species/${id}`, { active: false });
const reorderSpecies = (ids: string[]) => admin.sendRequest('PUT', '/species/order', { ids });
const adoptIds = (ids: string[]) =>
  adoptSpecies(server.database.queries, admin.organisation.id, ids);

test.each(COUNTRY_PRESETS)(
  "a new %s organisation has its preset's tiles",
  async (countryPreset) => {
    const session = await registerOrganisation(server.url, { countryPreset });
    expect(await session.fetchBody('GET', '/species')).toMatchObject(
      PRESETS[countryPreset].species,
    );
  },
);

describe('search', () => {
  test('returns the exact match first', async () => {
    const taxa = await admin.fetchBody<Taxon[]>('GET', '/species/search?name=thunnus%20albacares');
    expect(taxa[0]).toMatchObject({
      AphiaID: 127027,
      scientificname: 'Thunnus albacares',
      rank: 'Species',
      status: 'accepted',
      valid_name: 'Thunnus albacares',
    });
  });

  test('answers 204 for no match', async () => {
    expect((await admin.sendRequest('GET', '/species/search?name=zzzz')).status).toBe(204);
  });
});

describe('adding', () => {
  test('an id alone brings the names, code and picture', async () => {
    expect(await addSpecies({ aphiaId: Number(SKIPJACK_ID) })).toMatchObject({
      id: SKIPJACK_ID,
      scientificName: 'Katsuwonus pelamis',
      localNames: { en: 'Skipjack tuna' },
      faoCode: 'SKJ',
      icon: 'tuna',
    });
  });

  test('a synonym adds the accepted taxon', async () => {
    await addSpecies({ scientificName: 'Sepia pharaonis' });
    expect((await listSpecies()).at(-1)).toMatchObject({
      scientificName: 'Acanthosepion pharaonis',
      synonyms: ['Sepia pharaonis'],
    });
  });

  test('a listed species takes the new name and keeps its others', async () => {
    const entry = await addSpecies({ aphiaId: 127027, localNames: { sw: 'Jodari njano' } });
    expect(entry.localNames).toMatchObject({ en: 'Yellowfin tuna', sw: 'Jodari njano' });
  });

  test("an unmatched name is kept without an id, with its genus's picture", async () => {
    const { aphiaId, icon } = await addSpecies({ scientificName: 'Argyrosomus inodorus' });
    expect({ aphiaId, icon }).toEqual({ aphiaId: undefined, icon: 'kob' });
  });

  test.each<[string, NewSpecies]>([
    ['no name', { localNames: { en: ' ' } }],
    ['an unknown id and no name', { aphiaId: 999_999_999 }],
    ["one taxon's id and another's name", { aphiaId: 127018, scientificName: 'Thunnus albacares' }],
  ])('a species with %s is refused', async (_, row) => {
    expect((await admin.sendRequest('POST', '/species', row)).status).toBe(422);
  });
});

describe('editing', () => {
  test('replaces the local names and the picture', async () => {
    const changes = { localNames: { sw: 'Jodari' }, icon: 'fish' };
    await admin.fetchBody('PATCH', `/species/${YELLOWFIN_ID}`, changes);
    expect(await listSpecies()).toContainEqual(expect.objectContaining(changes));
  });

  test("leaves another organisation's entry of the same id alone", async () => {
    const outsider = await registerOrganisation(server.url);
    const expected = await listSpecies();
    await outsider.fetchBody('PATCH', `/species/${YELLOWFIN_ID}`, { active: false });
    expect(await listSpecies()).toEqual(expected);
  });

  test("cannot remove an entry's last name", async () => {
    const { id } = await addSpecies({ localNames: { sw: 'Samaki wadogo' } });
    const { status } = await admin.sendRequest('PATCH', `/species/${id}`, { localNames: {} });
    expect(status).toBe(422);
  });

  test('an order puts its tiles first and keeps the order of the others', async () => {
    const otherIds = (await listIds()).filter((id) => id !== YELLOWFIN_ID);
    await reorderSpecies([YELLOWFIN_ID]);
    expect(await listIds()).toEqual([YELLOWFIN_ID, ...otherIds]);
  });

  test('an order with an unlisted species is refused', async () => {
    expect((await reorderSpecies([SKIPJACK_ID])).status).toBe(422);
  });

  test.each([
    ['retiring', () => retireSpecies(YELLOWFIN_ID)],
    ['ordering', () => reorderSpecies([YELLOWFIN_ID])],
    ['adopting', () => adoptIds([SKIPJACK_ID])],
  ])('%s renews the revision that phones compare', async (_, changeList) => {
    const before = await admin.fetchBody<SyncManifest>('GET', '/sync');
    await changeList();
    const after = await admin.fetchBody<SyncManifest>('GET', '/sync');
    expect(after.revisions.species).not.toBe(before.revisions.species);
  });
});

describe('importing', () => {
  test('a dry run counts but stores nothing', async () => {
    const expected = await listSpecies();
    const rows = [
      { scientificName: 'Sepia pharaonis' },
      { scientificName: 'Acanthosepion pharaonis' },
      { aphiaId: 127027, localNames: { sw: 'Jodari njano' } },
    ];
    const counts = await admin.fetchBody('POST', '/species:batch?dryRun=true', { rows });
    expect(counts).toEqual({ added: 1, updated: 1, unchanged: 1 });
    expect(await listSpecies()).toEqual(expected);
  });

  test('two groups that share a local name stay two', async () => {
    const rows = ['Small emperors', 'Large emperors'].map((en) => ({
      localNames: { en, sw: 'Changu' },
    }));
    expect(await importSpecies(rows)).toMatchObject({ added: 2 });
  });

  test('a retired species stays retired', async () => {
    await retireSpecies(YELLOWFIN_ID);
    expect(await importSpecies([{ aphiaId: 127027 }])).toMatchObject({ unchanged: 1 });
  });

  test('5,000 rows, sent twice, double nothing', async () => {
    const rows = Array.from({ length: 5000 }, (_, index) =>
      index % 2
        ? { scientificName: `Piscis n${index}` }
        : { localNames: { sw: `Samaki ${index}` } },
    );
    expect(await importSpecies(rows)).toMatchObject({ added: 5000 });
    expect(await importSpecies(rows)).toMatchObject({ unchanged: 5000 });
  });
});

describe('adoptSpecies', () => {
  test('appends a looked-up taxon once, however many uploads name it', async () => {
    const listedIds = await listIds();
    await Promise.all([adoptIds([SKIPJACK_ID]), adoptIds([SKIPJACK_ID])]);
    expect(await listIds()).toEqual([...listedIds, SKIPJACK_ID]);
  });

  test('returns only listed and adopted ids', async () => {
    const knownIds = await adoptIds([YELLOWFIN_ID, SKIPJACK_ID, `0${SKIPJACK_ID}`, '1e99', 'a\0']);
    expect(knownIds).toEqual(new Set([YELLOWFIN_ID, SKIPJACK_ID]));
  });

  test('knows a species that was retired while a record was pending', async () => {
    await retireSpecies(YELLOWFIN_ID);
    expect(await adoptIds([YELLOWFIN_ID])).toEqual(new Set([YELLOWFIN_ID]));
  });
});
