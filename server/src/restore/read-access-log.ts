import { parseJson } from '@catch/domain/json';
import { formatInstant } from '@catch/domain/time';
import { Type, type Static } from 'typebox';
import { AccessChange } from '../auth/access-changes';
import { createAjv } from '../http/validation';

const LogEntry = Type.Object({ time: Type.Integer(), accessChange: Type.Optional(AccessChange) });
const isLogEntry = createAjv().compile<Static<typeof LogEntry>>(LogEntry);

export interface AccessLog {
  changes: AccessChange[];
  firstEntryAt: string;
  lastEntryAt: string;
}

/** Skips other programs' lines. Throws rather than miss a change, since that would reopen access. */
export async function readAccessLog(
  fileName: string,
  lines: AsyncIterable<string> | Iterable<string>,
): Promise<AccessLog> {
  const changes: AccessChange[] = [];
  let firstEntryMs = Infinity;
  let lastEntryMs = -Infinity;
  let lineNumber = 0;
  for await (const line of lines) {
    lineNumber += 1;
    const entry = parseJson(line);
    if (isLogEntry(entry)) {
      firstEntryMs = Math.min(firstEntryMs, entry.time);
      lastEntryMs = Math.max(lastEntryMs, entry.time);
      if (entry.accessChange) changes.push(entry.accessChange);
    } else if (line.includes('accessChange')) {
      throw new Error(
        `Line ${lineNumber} of ${fileName} holds an accessChange that cannot be parsed.`,
      );
    }
  }
  if (firstEntryMs > lastEntryMs) {
    throw new Error(`${fileName} has no log entry. Each line must be JSON as the server wrote it.`);
  }
  return {
    changes,
    firstEntryAt: formatInstant(firstEntryMs),
    lastEntryAt: formatInstant(lastEntryMs),
  };
}
