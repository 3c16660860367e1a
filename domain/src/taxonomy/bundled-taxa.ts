import type { Taxon } from '../api/species';
import { BUNDLED_TAXA_TABLE } from './bundled-taxa-table';

const NAME_COLUMN_LANGUAGES = ['en', 'sw', 'mg', 'pt', 'fr', 'af', 'xh', 'zu'];

let bundledTaxa: Taxon[] | undefined;

/** Returns the taxa that ship with the app and the server, each followed by its synonyms. */
export function getBundledTaxa(): Taxon[] {
  bundledTaxa ??= BUNDLED_TAXA_TABLE.trim().split('\n').flatMap(parseTableRow);
  return bundledTaxa;
}

function parseTableRow(row: string): Taxon[] {
  const [id, name = '', rank = '', icon = '', faoCode, synonymCell, ...names] = row.split('|');
  const synonyms = synonymCell ? synonymCell.split(';').map(parseSynonym) : [];
  const commonNames = NAME_COLUMN_LANGUAGES.map((language, index) => [language, names[index]]);
  const acceptedTaxon: Taxon = {
    AphiaID: Number(id),
    scientificname: name,
    rank,
    status: 'accepted',
    valid_name: name,
    valid_AphiaID: Number(id),
    synonyms: synonyms.map((synonym) => synonym.scientificname),
    faoCode: faoCode || undefined,
    commonNames: Object.fromEntries(commonNames.filter(([, commonName]) => commonName)),
    icon,
  };
  return [acceptedTaxon, ...synonyms.map((synonym) => ({ ...acceptedTaxon, ...synonym }))];
}

function parseSynonym(text: string): Pick<Taxon, 'AphiaID' | 'scientificname' | 'status'> {
  const [id, scientificname = ''] = text.split(':');
  return { AphiaID: Number(id), scientificname, status: 'unaccepted' };
}
