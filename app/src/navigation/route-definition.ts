import type { ComponentType } from 'react';

export interface RouteDefinition {
  /** The address below /app/, such as "members/:memberId". Other params go in the query. */
  path: string;
  /** Who can open the screen. `signedOut` includes a locked device. */
  access: 'anyone' | 'signedOut' | 'member' | 'admin';
  /** Wrap an admin screen in `lazy`, so that monitors' browsers need not load it at launch. */
  component: ComponentType;
}

export type RouteTable<Params> = { [Name in keyof Params]?: RouteDefinition };
