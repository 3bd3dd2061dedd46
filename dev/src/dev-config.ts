import { readConfig, type Config, type Environment } from '@fuel-card/server/platform/config';
import { DEMO_REGION } from './demo/region.ts';

/** One machine plays every phone and terminal, so the rate limits are raised. */
export const DEV_SETTINGS = {
  NETWORK_NAME: 'Fuel Card',
  NETWORK_COUNTRY: DEMO_REGION.country,
  NETWORK_CURRENCY: DEMO_REGION.currency,
  NETWORK_TIME_ZONE: DEMO_REGION.timeZone,
  SESSION_SECRET: 'development-only-session-secret-never-deploy',
  PIN_PEPPER: 'development-only-pin-pepper-never-deploy',
  REQUESTS_PER_ADDRESS_PER_MINUTE: '100000000',
  REQUESTS_PER_SESSION_PER_MINUTE: '100000000',
  SMS_PER_ADDRESS_PER_HOUR: '100000000',
};

export function createDevConfig(environment: Environment): Config {
  return readConfig({ ...DEV_SETTINGS, ...environment });
}
