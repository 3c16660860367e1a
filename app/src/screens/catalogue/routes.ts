import type { RouteTable } from '../../navigation/route-definition';

export type CatalogueParams = {
  Sites: undefined;
  SpeciesList: undefined;
};

export const CATALOGUE_ROUTES: RouteTable<CatalogueParams> = {};
