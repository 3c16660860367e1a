import type { Insertable } from 'kysely';
import type { Author, RecordRow } from './record-rows';
import type { HistoryEvent, RecordTables } from './tables';

export interface ChangeContext {
  author: Author;
  /** The member who makes the changes: the author, or an admin. */
  actorId: string;
  changedAt: string;
}

/** One transaction's changes to one author's records, held in memory until `saveChanges`. */
export class ChangeSet {
  readonly changedRows = new Map<string, RecordRow>();
  /** The local dates of the changed rows, both before and after each change. */
  readonly changedDates = new Set<string>();
  readonly historyRows: Insertable<RecordTables['recordHistory']>[] = [];
  private readonly rows: Map<string, RecordRow>;

  constructor(
    readonly context: ChangeContext,
    storedRows: RecordRow[],
  ) {
    this.rows = new Map(storedRows.map((row) => [row.id, row]));
  }

  /** Returns the author's row, with the changes made so far. */
  getRow(id: string): RecordRow | undefined {
    return this.belongsToOtherMember(id) ? undefined : this.rows.get(id);
  }

  belongsToOtherMember(id: string): boolean {
    const row = this.rows.get(id);
    return row !== undefined && row.memberId !== this.context.author.memberId;
  }

  findRow(predicate: (row: RecordRow) => boolean): RecordRow | undefined {
    for (const row of this.rows.values()) if (predicate(row)) return row;
    return undefined;
  }

  putRow(row: RecordRow): RecordRow {
    this.rows.set(row.id, row);
    this.changedRows.set(row.id, row);
    this.changedDates.add(row.localDate);
    return row;
  }

  updateRow(row: RecordRow, columns: Partial<RecordRow>, event: HistoryEvent): RecordRow {
    this.historyRows.push({
      orgId: row.orgId,
      recordId: row.id,
      entryIndex: row.changeCount,
      actorId: this.context.actorId,
      changedAt: this.context.changedAt,
      event: JSON.stringify(event),
    });
    this.changedDates.add(row.localDate);
    return this.putRow({ ...row, ...columns, changeCount: row.changeCount + 1 });
  }
}
