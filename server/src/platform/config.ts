import { MAX_PASS_UV_LIMIT, MIN_PASS_UV } from '@fuel-card/domain/pass';
import { isSupportedCountry, type CountryCode, type PhoneRegion } from '@fuel-card/domain/phone';
import Joi from 'joi';
import { IANAZone } from 'luxon';

export interface NetworkSettings extends PhoneRegion {
  name: string;
  currency: string;
  timeZone: string;
}

export interface Config {
  databaseUrl: string;
  databasePoolSize: number;
  host: string;
  port: number;
  metricsHost: string;
  /** 0 turns the metrics listener off. */
  metricsPort: number;
  logLevel: string;
  network: NetworkSettings;
  sessionSecret: string;
  /** Keys every stored hash of a guessable secret. It is never stored in the database. */
  pinPepper: string;
  /** The base-2 logarithm of scrypt's N, for new hashes. */
  scryptCost: number;
  /** The addresses and CIDR ranges whose `X-Forwarded-For` is trusted. */
  trustedProxies: string[];
  requestsPerAddressPerMinute: number;
  requestsPerSessionPerMinute: number;
  smsPerAddressPerHour: number;
  maxPassUv: number;
  /** Where an operator's payment page sends the payer back to. */
  topUpReturnUrl: string;
}

export type Environment = Record<string, string | undefined>;

/** A fault in the deployment's settings. Its message is for the operator, one problem a line. */
export class ConfigError extends Error {
  override readonly name = 'ConfigError';

  constructor(problems: string[]) {
    super(problems.join('\n'));
  }
}

function createCheckedString(isValid: (value: string) => boolean, expected: string): Joi.Schema {
  return Joi.string().custom((value: string, helpers) =>
    isValid(value) ? value : helpers.message({ custom: `must be ${expected}` }),
  );
}

function splitList(text: string): string[] {
  return text.split(/[\s,]+/).filter(Boolean);
}

const secretSchema = Joi.string().min(32).required();
const countSchema = Joi.number().integer().min(1);
const addressSchema = Joi.string().ip({ version: ['ipv4', 'ipv6'] });

const SETTING_SCHEMAS = {
  DATABASE_URL: createCheckedString(
    (url) => /^postgres(?:ql)?:\/\//.test(url),
    'a postgres:// URL',
  ).required(),
  DATABASE_POOL_SIZE: countSchema.default(8),
  HOST: Joi.string().hostname().default('127.0.0.1'),
  PORT: Joi.number().port().default(3000),
  METRICS_HOST: Joi.string().hostname().default('127.0.0.1'),
  METRICS_PORT: Joi.number().port().default(0),
  LOG_LEVEL: Joi.string().valid('debug', 'info', 'warn', 'error', 'silent').default('info'),
  NETWORK_NAME: Joi.string().max(30).required(),
  NETWORK_COUNTRY: createCheckedString(isSupportedCountry, 'a country code such as BJ').required(),
  NETWORK_CURRENCY: Joi.string().uppercase().length(3).required(),
  NETWORK_TIME_ZONE: createCheckedString(
    (zone) => IANAZone.isValidZone(zone),
    'an IANA time zone such as Africa/Porto-Novo',
  ).required(),
  EXTRA_PHONE_COUNTRIES: createCheckedString(
    (list) => splitList(list).every((country) => isSupportedCountry(country)),
    'a list of country codes such as TG,CI',
  ).default(''),
  SESSION_SECRET: secretSchema,
  PIN_PEPPER: secretSchema,
  SCRYPT_COST: countSchema.min(14).max(17).default(14),
  TRUSTED_PROXIES: createCheckedString(
    (list) => splitList(list).every((address) => !addressSchema.validate(address).error),
    'a list of IP addresses or CIDR ranges',
  ).default(''),
  REQUESTS_PER_ADDRESS_PER_MINUTE: countSchema.default(30_000),
  REQUESTS_PER_SESSION_PER_MINUTE: countSchema.default(600),
  SMS_PER_ADDRESS_PER_HOUR: countSchema.default(300),
  MAX_PASS_UV: countSchema.min(MIN_PASS_UV).max(MAX_PASS_UV_LIMIT).default(50_000),
  TOP_UP_RETURN_URL: Joi.string().uri().default('fuelcard://'),
};

type SettingName = keyof typeof SETTING_SCHEMAS;

function readSettings<Name extends SettingName>(
  environment: Environment,
  names: Name[],
): Record<Name, string> {
  const problems: string[] = [];
  const entries = names.map((name) => {
    const result = SETTING_SCHEMAS[name]
      .empty('')
      .validate(environment[name], { errors: { label: false } });
    if (result.error) problems.push(`${name} ${result.error.message}`);
    return [name, String(result.value)];
  });
  if (problems.length > 0) throw new ConfigError(problems);
  return Object.fromEntries(entries) as Record<Name, string>;
}

export function readDatabaseUrl(environment: Environment): string {
  return readSettings(environment, ['DATABASE_URL']).DATABASE_URL;
}

/** Throws a `ConfigError` that names every missing or invalid variable. */
export function readConfig(environment: Environment): Config {
  const settings = readSettings(environment, Object.keys(SETTING_SCHEMAS) as SettingName[]);
  const country = settings.NETWORK_COUNTRY as CountryCode;
  return {
    databaseUrl: settings.DATABASE_URL,
    databasePoolSize: Number(settings.DATABASE_POOL_SIZE),
    host: settings.HOST,
    port: Number(settings.PORT),
    metricsHost: settings.METRICS_HOST,
    metricsPort: Number(settings.METRICS_PORT),
    logLevel: settings.LOG_LEVEL,
    network: {
      name: settings.NETWORK_NAME,
      country,
      allowedCountries: [country, ...(splitList(settings.EXTRA_PHONE_COUNTRIES) as CountryCode[])],
      currency: settings.NETWORK_CURRENCY,
      timeZone: settings.NETWORK_TIME_ZONE,
    },
    sessionSecret: settings.SESSION_SECRET,
    pinPepper: settings.PIN_PEPPER,
    scryptCost: Number(settings.SCRYPT_COST),
    trustedProxies: splitList(settings.TRUSTED_PROXIES),
    requestsPerAddressPerMinute: Number(settings.REQUESTS_PER_ADDRESS_PER_MINUTE),
    requestsPerSessionPerMinute: Number(settings.REQUESTS_PER_SESSION_PER_MINUTE),
    smsPerAddressPerHour: Number(settings.SMS_PER_ADDRESS_PER_HOUR),
    maxPassUv: Number(settings.MAX_PASS_UV),
    topUpReturnUrl: settings.TOP_UP_RETURN_URL,
  };
}
