import { loadConfig, type Config, type Environment } from '../src/config';

/** The settings that production requires explicitly, filled in for development and tests. */
const DEVELOPMENT_ENVIRONMENT: Environment = {
  CORS_ORIGINS: '*',
  ROOM_TOKEN_SECRET: 'development-only-room-token-secret',
};

export function loadDevelopmentConfig(environment: Environment): Config {
  return loadConfig({ ...DEVELOPMENT_ENVIRONMENT, ...environment });
}
