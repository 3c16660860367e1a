import { lazy } from 'react';
import type { RouteTable } from '../../navigation/route-definition';

export type CatalogueParams = {
  Sites: undefined;
  SiteImport: undefined;
  SpeciesList: undefined;
  AddSpecies: undefined;
  SpeciesImport: undefined;
  SpeciesOrder: undefined;
};

export const CATALOGUE_ROUTES: RouteTable<CatalogueParams> = {
  Sites: {
    path: 'sites',
    access: 'admin',
    component: lazy(async () => ({ default: (await import('./SitesScreen')).SitesScreen })),
  },
  SiteImport: {
    path: 'sites/import',
    access: 'admin',
    component: lazy(async () => ({
      default: (await import('./SiteImportScreen')).SiteImportScreen,
    })),
  },
  SpeciesList: {
    path: 'species',
    access: 'admin',
    component: lazy(async () => ({
      default: (await import('./SpeciesListScreen')).SpeciesListScreen,
    })),
  },
  AddSpecies: {
    path: 'species/add',
    access: 'admin',
    component: lazy(async () => ({
      default: (await import('./AddSpeciesScreen')).AddSpeciesScreen,
    })),
  },
  SpeciesImport: {
    path: 'species/import',
    access: 'admin',
    component: lazy(async () => ({
      default: (await import('./SpeciesImportScreen')).SpeciesImportScreen,
    })),
  },
  SpeciesOrder: {
    path: 'species/order',
    access: 'admin',
    component: lazy(async () => ({
      default: (await import('./SpeciesOrderScreen')).SpeciesOrderScreen,
    })),
  },
};
