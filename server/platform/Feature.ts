import type { FastifyInstance } from 'fastify';
import type { Providers } from '../providers/createProviders';
import type { Clock } from './clock';
import type { Db } from './database/openDatabase';
import type { PubSub } from './database/PubSub';
import type { Serve } from './http/serve';
import type { Every } from './jobs';
import type { Settings } from './settings';

export interface FeatureContext {
  db: Db;
  pubSub: PubSub;
  clock: Clock;
  settings: Partial<Settings>;
  providers: Providers;
  serve: Serve;
  every: Every;
  /** The `/api` scope, for what `serve` cannot say. A route without `config.access` admits nobody. */
  api: FastifyInstance;
}

export type Feature = (context: FeatureContext) => void | Promise<void>;
