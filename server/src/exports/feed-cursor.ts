import { parseJson } from '@catch/domain/json';
import { Type, type Static } from 'typebox';
import { ProblemError } from '../http/problems';
import { createAjv } from '../http/validation';

/** The text of a pg_snapshot: xmin, xmax and the transactions then in progress. */
const Snapshot = Type.String({ pattern: '^\\d+:\\d+:[\\d,]*$' });

const FeedCursor = Type.Object({
  /** Identifies the organisation, and the database whose transaction ids the cursor holds. */
  epoch: Type.String(),
  /** Every change visible in this snapshot has been delivered. Absent during the first pass. */
  since: Type.Optional(Snapshot),
  /** Present between the pages of a pass: its snapshot, and the last row delivered. */
  pass: Type.Optional(
    Type.Object({
      until: Snapshot,
      changeXid: Type.String({ pattern: '^\\d+$' }),
      id: Type.String({ format: 'uuid' }),
    }),
  ),
});
export type FeedCursor = Static<typeof FeedCursor>;

const isFeedCursor = createAjv().compile<FeedCursor>(FeedCursor);

export function encodeCursor(cursor: FeedCursor): string {
  return Buffer.from(JSON.stringify(cursor)).toString('base64url');
}

export function decodeCursor(text: string): FeedCursor {
  const cursor = parseJson(Buffer.from(text, 'base64url').toString());
  if (isFeedCursor(cursor)) return cursor;
  throw new ProblemError('malformed_request', '"cursor" is not a nextCursor of this feed.');
}
