/** Reads a table of WoRMS records, headed as in the WoRMS API or in Darwin Core. */
import { MAX_APHIA_ID, type Taxon } from '@catch/domain/api/species';
import { getTaxonPicture } from '@catch/domain/taxonomy/taxon-picture';
import { readTable } from '../imports/read-table';
import { hasValues } from '../imports/sheet';
import { trimNames } from './merge-species';
import { extendBundledTaxonomy } from './taxonomy-store';

/** Headings are compared in lower case, with letters only. */
const HEADINGS = {
  id: ['aphiaid', 'taxonid'],
  name: ['scientificname'],
  rank: ['rank', 'taxonrank'],
  status: ['status', 'taxonstatus', 'taxonomicstatus'],
  validId: ['validaphiaid', 'aphiaidaccepted', 'acceptednameusageid'],
  validName: ['validname', 'scientificnameaccepted', 'acceptednameusage'],
  family: ['family'],
  order: ['order'],
  class: ['class'],
  group: ['group', 'groupmodellabelled'],
  faoCode: ['faocode'],
  englishName: ['nameen'],
  frenchName: ['namefr'],
};
type Column = keyof typeof HEADINGS;

const REQUIRED_COLUMNS: Column[] = ['id', 'name', 'status'];
const APHIA_ID_PATTERN = /^(?:urn:lsid:marinespecies\.org:taxname:)?([1-9]\d*)(?:\.0)?$/;
/** Some established common names contain an ethnic slur. */
const OFFENSIVE_NAME_PATTERN = /hottentot|kaffir|jewfish/i;

interface TableRow {
  rowNumber: number;
  getCell: (column: Column) => string;
}

export interface TaxaTable {
  taxa: Taxon[];
  /** Rows that lack an id or a name, or lead to no accepted taxon. Numbered from 1. */
  skippedRowNumbers: number[];
}

/** Rejects with a message of one line if the file cannot be used. */
export async function readTaxa(bytes: Uint8Array): Promise<TaxaTable> {
  const rows = await readRows(bytes);
  const namedRows = rows.filter((row) => row.getCell('id') && row.getCell('name'));
  const acceptedIdsByName = new Map(
    namedRows.filter(isAcceptedRow).map((row) => [row.getCell('name'), parseAphiaId(row, 'id')]),
  );
  const taxaByRow = new Map(namedRows.map((row) => [row, parseTaxon(row, acceptedIdsByName)]));
  const parsedTaxa = [...taxaByRow.values()].filter((taxon) => taxon !== undefined);

  const taxonomy = extendBundledTaxonomy(parsedTaxa);
  const isUsable = (taxon: Taxon | undefined) => taxon && taxonomy.findById(taxon.AphiaID);
  const taxaById = new Map(parsedTaxa.filter(isUsable).map((taxon) => [taxon.AphiaID, taxon]));
  if (taxaById.size === 0) throw new Error('The file has no row with the status "accepted".');

  const skippedRows = rows.filter((row) => !isUsable(taxaByRow.get(row)));
  return {
    taxa: [...taxaById.values()],
    skippedRowNumbers: skippedRows.map((row) => row.rowNumber),
  };
}

/** Returns the rows below the first heading row of any sheet. */
async function readRows(bytes: Uint8Array): Promise<TableRow[]> {
  for (const { rows } of await readTable(bytes)) {
    const headingIndex = rows.findIndex(isHeadingRow);
    if (headingIndex === -1) continue;
    const columnIndexes = findColumnIndexes(rows[headingIndex]!);
    return rows.flatMap((cells, index) => {
      if (index <= headingIndex || !hasValues(cells)) return [];
      const getCell = (column: Column) => cleanCell(cells[columnIndexes.get(column)!]);
      return { rowNumber: index + 1, getCell };
    });
  }
  throw new Error('The file has no row with the headings AphiaID, scientificname and status.');
}

/** R, in which most WoRMS tables are made, writes a missing value as NA. */
function cleanCell(cell = ''): string {
  return cell === 'NA' ? '' : cell.replace(/\s+/g, ' ');
}

function isHeadingRow(cells: string[]): boolean {
  const columnIndexes = findColumnIndexes(cells);
  return REQUIRED_COLUMNS.every((column) => columnIndexes.get(column) !== -1);
}

/** A column that `cells` lacks has the index -1. */
function findColumnIndexes(cells: string[]): Map<string, number> {
  const headings = cells.map((cell) => cell.toLowerCase().replace(/[^a-z]/g, ''));
  return new Map(
    Object.entries(HEADINGS).map(([column, spellings]) => [
      column,
      headings.findIndex((heading) => spellings.includes(heading)),
    ]),
  );
}

function isAcceptedRow(row: TableRow): boolean {
  return row.getCell('status').toLowerCase() === 'accepted';
}

function parseAphiaId({ rowNumber, getCell }: TableRow, column: Column): number {
  const aphiaId = Number(APHIA_ID_PATTERN.exec(getCell(column))?.[1]);
  if (aphiaId <= MAX_APHIA_ID) return aphiaId;
  throw new Error(`Row ${rowNumber}: "${getCell(column)}" is not an AphiaID. Use digits only.`);
}

/** WoRMS points a doubtful name at itself, which makes it neither accepted nor a synonym. */
function findValidId(row: TableRow, acceptedIdsByName: Map<string, number>): number | undefined {
  const id = parseAphiaId(row, 'id');
  if (isAcceptedRow(row)) return id;
  const validId = row.getCell('validId')
    ? parseAphiaId(row, 'validId')
    : acceptedIdsByName.get(row.getCell('validName'));
  return validId === id ? undefined : validId;
}

function parseTaxon(row: TableRow, acceptedIdsByName: Map<string, number>): Taxon | undefined {
  const validId = findValidId(row, acceptedIdsByName);
  if (validId === undefined) return undefined;
  const { getCell } = row;
  return {
    AphiaID: parseAphiaId(row, 'id'),
    scientificname: getCell('name'),
    rank: getCell('rank'),
    status: isAcceptedRow(row) ? 'accepted' : 'unaccepted',
    valid_name: getCell(isAcceptedRow(row) ? 'name' : 'validName'),
    valid_AphiaID: validId,
    faoCode: getCell('faoCode').toUpperCase() || undefined,
    commonNames: trimNames({
      en: cleanCommonName(getCell('englishName')),
      fr: cleanCommonName(getCell('frenchName')),
    }),
    icon: getTaxonPicture({
      scientificName: getCell('name'),
      family: getCell('family'),
      order: getCell('order'),
      class: getCell('class'),
      group: getCell('group').toLowerCase(),
    }),
  };
}

/** FAO ends a group's name with "nei" or "nca", for "not elsewhere included". */
function cleanCommonName(name: string): string {
  return OFFENSIVE_NAME_PATTERN.test(name) ? '' : name.replace(/ (nei|nca)$/i, '');
}
