import type { AuthTables } from '../auth/tables';
import type { ExportTables } from '../exports/tables';
import type { FormTables } from '../forms/tables';
import type { MemberTables } from '../members/tables';
import type { RecordTables } from '../records/tables';
import type { SiteTables } from '../sites/tables';
import type { SpeciesTables } from '../species/tables';
import type { SummaryTables } from '../summary/tables';

/** Every table, in camelCase; the query builder maps names to the database's snake_case. */
export interface Tables
  extends
    AuthTables,
    MemberTables,
    FormTables,
    SiteTables,
    SpeciesTables,
    RecordTables,
    SummaryTables,
    ExportTables {}
