import type { Member, Organisation } from '@catch/domain/api/members';
import type { Generated } from 'kysely';

export interface MemberTables {
  organisations: Omit<Organisation, 'sharesResults'> & {
    sharesResults: Generated<boolean>;
    sitesRevision: Generated<string>;
    speciesRevision: Generated<string>;
    boundsRevision: Generated<string>;
    resultsRevision: Generated<string>;
  };
  members: Omit<Member, 'authUid'> & {
    accountId: string | null;
    /** Tells a restore which logged changes the backup already has. */
    accessChangedAt: string | null;
  };
}
