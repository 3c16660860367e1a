import type { Generated } from 'kysely';

export interface SiteTables {
  landingSites: {
    orgId: string;
    id: string;
    name: string;
    lat: number | null;
    lon: number | null;
    active: Generated<boolean>;
  };
}
