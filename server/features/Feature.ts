import type { FastifyInstance } from 'fastify';
import type { Clock } from '../platform/clock';
import type { PubSub } from '../platform/database/connections/PubSub';
import type { Db } from '../platform/database/Db';
import type { Every } from '../platform/jobs';
import type { Providers, ProviderSettings } from '../providers/createProviders';
import type { Serve } from './serve';

export interface FeatureContext {
  db: Db;
  pubSub: PubSub;
  clock: Clock;
  settings: Partial<ProviderSettings>;
  providers: Providers;
  serve: Serve;
  every: Every;
  /** The `/api` scope, for what `serve` cannot say. A route without `config.access` admits nobody. */
  api: FastifyInstance;
}

export type Feature = (context: FeatureContext) => void | Promise<void>;
