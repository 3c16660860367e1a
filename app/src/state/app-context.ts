import type { Client, Views } from '@catch/client/client';
import type { Catalogue, Profile } from '@catch/client/model';
import { createContext, use, useSyncExternalStore, type Context } from 'react';
import type { AppServices } from '../services';

export const ServicesContext = createContext<AppServices | undefined>(undefined);
export const ClientContext = createContext<Client | undefined>(undefined);
export const ProfileContext = createContext<Profile | undefined>(undefined);
export const CatalogueContext = createContext<Catalogue | undefined>(undefined);

export function useRequiredContext<Value>(
  context: Context<Value | undefined>,
  name: string,
): Value {
  const value = use(context);
  if (value === undefined) throw new Error(`${name} has no value above this component.`);
  return value;
}

export const useServices = () => useRequiredContext(ServicesContext, 'ServicesContext');
export const useClient = () => useRequiredContext(ClientContext, 'ClientContext');

/** For screens that need a signed-in member. They unmount before the member changes. */
export const useProfile = () => useRequiredContext(ProfileContext, 'ProfileContext');
export const useCatalogue = () => useRequiredContext(CatalogueContext, 'CatalogueContext');

type Snapshot<Name extends keyof Views> = ReturnType<Views[Name]['getSnapshot']>;

export function useView<Name extends keyof Views>(name: Name): Snapshot<Name> {
  const view = useClient().views[name];
  return useSyncExternalStore<unknown>(view.subscribe, view.getSnapshot) as Snapshot<Name>;
}
