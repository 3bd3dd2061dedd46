import { readConfig, type Config, type Environment } from '@fuel-card/server/platform/config';

/** One machine plays every phone and terminal, so the rate limits are raised. */
export const DEV_SETTINGS = {
  NETWORK_NAME: 'Fuel Card',
  NETWORK_COUNTRY: 'BJ',
  NETWORK_CURRENCY: 'XOF',
  NETWORK_TIME_ZONE: 'Africa/Porto-Novo',
  SESSION_SECRET: 'development-only-session-secret-never-deploy',
  PIN_PEPPER: 'development-only-pin-pepper-never-deploy',
  REQUESTS_PER_ADDRESS_PER_MINUTE: '100000000',
  REQUESTS_PER_SESSION_PER_MINUTE: '100000000',
  SMS_PER_ADDRESS_PER_HOUR: '100000000',
};

export function createDevConfig(environment: Environment): Config {
  return readConfig({ ...DEV_SETTINGS, ...environment });
}
