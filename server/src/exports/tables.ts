export interface ExportTables {
  readKeys: {
    orgId: string;
    id: string;
    name: string;
    keyHash: Buffer;
    createdAt: string;
    lastUsedAt: string | null;
  };
}
