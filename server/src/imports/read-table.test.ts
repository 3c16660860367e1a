import { createWorkbook } from '@catch/dev/testing/workbook';
import fc from 'fast-check';
import iconv from 'iconv-lite';
import { describe, expect, it } from 'vitest';
import { ImportError } from './import-error';
import { readTable } from './read-table';

async function readRows(file: string | Uint8Array) {
  const [sheet] = await readTable(typeof file === 'string' ? Buffer.from(file) : file);
  return sheet?.rows;
}

describe('a CSV', () => {
  const encodings = ['utf-8', 'windows-1252', 'utf-16le', 'utf-16be'];
  const names = [
    'Ilha de Moçambique',
    'Sélingué',
    'São João',
    'Baie d’Ambaro',
    'Praia de São da de do de',
  ];

  it.each(encodings)('keeps the accents of a short list saved as %s', async (encoding) => {
    for (const name of names) {
      const bytes = iconv.encode(`nome\n${name}`, encoding, { addBOM: encoding.includes('16') });
      expect(await readRows(bytes)).toEqual([['nome'], [name]]);
    }
  });

  it('splits at semicolons although decimal commas are as frequent', async () => {
    expect(await readRows('Gazi;-4,4;39,5\nWaa;-4,2;39,6')).toEqual([
      ['Gazi', '-4,4', '39,5'],
      ['Waa', '-4,2', '39,6'],
    ]);
  });

  it('is refused once it has more rows than the caller takes', async () => {
    await expect(readTable(Buffer.from('Gazi\n'.repeat(100)), 10)).rejects.toMatchObject({
      note: { code: 'too_many_rows', params: { max: 10 } },
    });
  });

  it('names the row of an unclosed quotation mark', async () => {
    await expect(readRows('name\nGazi\n"Waa\nVanga')).rejects.toMatchObject({
      note: { code: 'quote_unclosed', row: 3 },
    });
  });
});

describe('a workbook', () => {
  it('gives numbers as a spreadsheet shows them', async () => {
    expect(await readRows(createWorkbook({ Sites: [[0.1 + 0.2]] }))).toEqual([['0.3']]);
  });

  it('may have formatted empty cells in its last row', async () => {
    const Sites =
      '<row r="1"><c r="A1"><v>1</v></c></row><row r="1048576"><c r="XFD1048576" s="1"/></row>';
    expect(await readRows(createWorkbook({ Sites }))).toEqual([['1']]);
  });

  it('is refused past the unpacked limit although its header declares a small size', async () => {
    const bytes = createWorkbook({ Sites: ' '.repeat(51 * 1024 * 1024) });
    const unpackedSizeOffset = 22;
    bytes.writeUInt32LE(100, unpackedSizeOffset);
    await expect(readTable(bytes)).rejects.toMatchObject({ note: { code: 'unpacked_too_large' } });
  });

  it('is read or refused with a cause, whichever byte is damaged', async () => {
    const original = createWorkbook({ Sites: [['Name'], ['Gazi']] });
    const property = fc.asyncProperty(
      fc.nat(original.length - 1),
      fc.nat(255),
      async (offset, byte) => {
        const bytes = Buffer.from(original).fill(byte, offset, offset + 1);
        const outcome = await readTable(bytes).catch((error: unknown) => error);
        expect(Array.isArray(outcome) || outcome instanceof ImportError).toBe(true);
      },
    );
    await fc.assert(property, { seed: 1, numRuns: 200 });
  });
});

it.each([
  ['an empty file', 'file_empty', ' \n,,\n'],
  ['an .xls file', 'legacy_workbook', Buffer.from([0xd0, 0xcf, 0x11, 0xe0, 0xa1])],
  ['a web page', 'not_a_table', '<html><body>Sign in</body></html>'],
  [
    'a truncated workbook',
    'workbook_damaged',
    createWorkbook({ Sites: [['Gazi']] }).subarray(0, 90),
  ],
  [
    'a huge sparse sheet',
    'too_many_cells',
    createWorkbook({ Sites: '<row r="999999"><c r="XFD999999"><v>1</v></c></row>' }),
  ],
  ['a CSV of separators', 'too_many_cells', ','.repeat(2_000_001)],
])('refuses %s as %s', async (_description, code, file) => {
  await expect(readRows(file)).rejects.toMatchObject({ note: { code } });
});

describe('a workbook with a sheet of more rows than the caller takes', () => {
  const longRows = Array.from({ length: 100 }, () => ['Gazi']);

  it('is refused if its other sheets are empty', async () => {
    await expect(readTable(createWorkbook({ Log: longRows, Spare: [] }), 10)).rejects.toMatchObject(
      {
        note: { code: 'too_many_rows', params: { max: 10 } },
      },
    );
  });

  it('is read if another sheet fits', async () => {
    const workbook = createWorkbook({ Log: longRows, Sites: [['Waa']] });
    expect(await readTable(workbook, 10)).toHaveLength(2);
  });

  it('is read if the further rows hold only empty text', async () => {
    const workbook = createWorkbook({ Sites: [['Waa'], ...longRows.map(() => [''])] });
    expect(await readTable(workbook, 10)).toHaveLength(1);
  });
});
