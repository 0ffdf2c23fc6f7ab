import { loadConfig, type Config, type Environment } from '../src/config';

/** The settings that production requires explicitly, filled in for development and tests. */
const DEVELOPMENT_ENVIRONMENT: Environment = {
  CORS_ORIGINS: '*',
};

export function loadDevelopmentConfig(environment: Environment): Config {
  return loadConfig({ ...DEVELOPMENT_ENVIRONMENT, ...environment });
}
