/** Small files to import. Each has one row that the preview must comment on. */
import { createWorkbook, parseRows } from '@catch/dev/testing/workbook';

export interface ImportFile {
  name: string;
  buffer: Buffer;
}

export const SITES_CSV: ImportFile = {
  name: 'sites.csv',
  buffer: Buffer.from(
    'Our coast\n\nSite;Village;Lat;Lon\nNorth;Kiwe;-4,1;39,6\nSouth;Jambe;95;39,2',
  ),
};

export const SPECIES_CSV: ImportFile = {
  name: 'species.csv',
  buffer: Buffer.from('Species,Swahili\nCarangoides ferdau,Kambisi\nThunus albacore,Jodari kubwa'),
};

export const XLSFORM: ImportFile = {
  name: 'survey.xlsx',
  buffer: createWorkbook({
    survey: parseRows(`
      type               | name         | label        | relevant
      select_one sites   | landing_site | Landing site |
      integer            | jetty_fee    | Jetty fee    | \${landing_site} = 'north'
      image              | photo        | Photo        |
      begin repeat       | catch        | Catch        |
      select_one species | species      | Species      |
      decimal            | weight_kg    | Weight (kg)  |
      end repeat         |              |              |`),
    choices: parseRows(`
      list_name | name  | label
      sites     | north | North jetty
      sites     | south | South cove
      species   | silver | Silver shoal`),
  }),
};
