import type { FastifyInstance } from 'fastify';
import type { Routes } from '../../src/types/route';
import type { Clock } from '../platform/clock';
import type { PubSub } from '../platform/database/connections/PubSub';
import type { Db } from '../platform/database/Db';
import type { Every } from '../platform/jobs';
import type { ServerSettings } from '../platform/settings';
import type { Providers } from '../providers/createProviders';
import type { ProviderSettings } from '../providers/settings';
import type { Serve } from './serve';

/** Routes by their heading in the API's documents, and then by name. */
export type Contract = Record<string, Routes>;

export interface FeatureContext {
  db: Db;
  pubSub: PubSub;
  clock: Clock;
  settings: Partial<ServerSettings & ProviderSettings>;
  providers: Providers;
  serve: Serve;
  every: Every;
  /** The routes of all the features. */
  contract: Contract;
  /** The `/api` scope, for what `serve` cannot say. A route without `config.access` admits nobody. */
  api: FastifyInstance;
}

export interface Feature {
  /** The routes that it adds to the contract. A workflow may also serve some of a feature's. */
  routes: Contract;
  start(context: FeatureContext): void | Promise<void>;
}

export const defineFeature = (routes: Contract, start: Feature['start']): Feature => ({
  routes,
  start,
});
