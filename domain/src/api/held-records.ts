/** An admin's view of the records that devices have sent to `POST /held-records`. */
import { Type, type Static } from 'typebox';
import { allowNull, Instant, Uuid } from './common';

export const HeldGroupParams = Type.Object({ memberId: Uuid });

/** One author's held records, and what accepting them would add to the organisation. */
export const HeldGroup = Type.Object({
  memberId: Uuid,
  authorName: Type.String(),
  isAuthorKnown: Type.Boolean(),
  recordCount: Type.Integer(),
  firstOccurredAt: Instant,
  lastOccurredAt: Instant,
  missingFormVersions: Type.Array(Type.Integer()),
  missingSiteNames: Type.Array(Type.String()),
  missingSpeciesNames: Type.Array(Type.String()),
  rejectReason: allowNull(Type.String({ description: 'Why one of them could not be accepted.' })),
});
export type HeldGroup = Static<typeof HeldGroup>;

export const AcceptanceCounts = Type.Object({
  acceptedCount: Type.Integer(),
  rejectedCount: Type.Integer({ description: 'These failed validation and stay held.' }),
});
export type AcceptanceCounts = Static<typeof AcceptanceCounts>;
