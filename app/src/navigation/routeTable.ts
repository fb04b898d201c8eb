import type { ReactNode } from 'react';

interface RouteDefinition {
  /** Its address in links. Params that it does not name travel in the query. */
  path: string;
  component: (props: never) => ReactNode;
  /** Who may open it; anyone by default. `staff` and `owner` screens can call `useManagedVenue`. */
  access?: 'signedIn' | 'staff' | 'owner';
  /** Reads the params of a link that are not text. */
  parse?: Record<string, (value: string) => unknown>;
}

export type RouteTable<Params> = Record<keyof Params, RouteDefinition>;
