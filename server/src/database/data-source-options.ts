import type { DataSourceOptions } from 'typeorm';
import { AudioObject } from '../audio/audio-object.entity.js';
import { CreateAudioObject1799481393905 } from './migrations/1799481393905-create-audio-object.js';

/** Shorter than the app's 20 s stream timeout, so that a client receives the 503. */
const DATABASE_TIMEOUT_MS = 5_000;

export function createDataSourceOptions(databaseUrl: string): DataSourceOptions {
  return {
    type: 'postgres',
    url: databaseUrl,
    entities: [AudioObject],
    migrations: [CreateAudioObject1799481393905],
    connectTimeoutMS: DATABASE_TIMEOUT_MS,
    extra: {
      query_timeout: DATABASE_TIMEOUT_MS,
      // TypeORM releases a timed-out connection as if it were usable. With this lifetime, such a
      // connection has always expired, so the pool replaces it and recovers from a failover.
      maxLifetimeSeconds: DATABASE_TIMEOUT_MS / 1000,
    },
  };
}
