export interface AuthTables {
  accounts: {
    id: string;
    email: string | null;
    passwordHash: string | null;
    /** Tells a restore which logged changes the backup already has. */
    passwordChangedAt: string | null;
    displayName: string;
    createdAt: string;
  };
  /** One row for each signed-in device. */
  sessions: {
    id: string;
    accountId: string;
    tokenHash: Buffer;
    deviceName: string | null;
    createdAt: string;
    lastUsedAt: string;
  };
  codes: {
    codeHash: Buffer;
    accountId: string | null;
    orgId: string | null;
    memberId: string | null;
    expiresAt: string;
  };
}
