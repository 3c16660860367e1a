/** Checks the environment that an entry point hands in. Messages name a setting but never its value. */
import { isIP } from 'node:net';
import ipaddr from 'ipaddr.js';

type Environment = Record<string, string | undefined>;

const MIN_SECRET_LENGTH = 32;
const MAX_PORT = 65_535;
const NAMED_PROXY_RANGES = ['loopback', 'linklocal', 'uniquelocal'];

interface SettingRule {
  expected: string;
  isValid(value: string): boolean;
  defaultValue?: string;
}

const SETTING_RULES = {
  DATABASE_URL: {
    expected: 'a URL such as postgres://USER:PASSWORD@HOST/DATABASE',
    isValid: (value) => /^postgres(ql)?:\/\//.test(value) && URL.canParse(value),
  },
  AUTH_SECRET: {
    expected: `${MIN_SECRET_LENGTH} or more random characters, as from "openssl rand -base64 32"`,
    isValid: (value) => value.length >= MIN_SECRET_LENGTH,
  },
  SMTP_URL: {
    expected: 'a URL such as smtps://USER:PASSWORD@HOST:465',
    isValid: (value) => /^smtps?:\/\/./.test(value) && URL.canParse(value),
  },
  MAIL_FROM: {
    expected: 'an address such as catch@example.org or "Catch <catch@example.org>"',
    isValid: (value) => /[^\s@<>]+@[^\s@<>]+/.test(value),
  },
  PUBLIC_URL: {
    expected:
      'the address at which users reach the server, without a path, such as https://catch.example.org',
    isValid: (value) => /^https?:\/\/[^/?#@]+\/?$/.test(value) && URL.canParse(value),
  },
  HOST: {
    expected: 'an IP address or a host name',
    isValid: (value) => /^[\w.:-]+$/.test(value),
    defaultValue: '127.0.0.1',
  },
  PORT: {
    expected: `an integer from 0 to ${MAX_PORT}`,
    isValid: (value) => /^\d+$/.test(value) && Number(value) <= MAX_PORT,
    defaultValue: '3000',
  },
  TRUST_PROXY: {
    expected: `"none", or comma-separated IP addresses, CIDR ranges or ${NAMED_PROXY_RANGES.join(', ')}`,
    isValid: (value) =>
      value === 'none' || value.split(',').every((range) => isProxyRange(range.trim())),
    defaultValue: 'loopback',
  },
  RATE_LIMIT_FACTOR: {
    expected: 'an integer from 1 to 9999999',
    isValid: (value) => /^[1-9]\d{0,6}$/.test(value),
    defaultValue: '1',
  },
} satisfies Record<string, SettingRule>;

function isProxyRange(range: string): boolean {
  return NAMED_PROXY_RANGES.includes(range) || isIP(range) !== 0 || ipaddr.isValidCIDR(range);
}

/** Throws an error of one line if the setting is missing or invalid. */
export function readSetting(environment: Environment, name: keyof typeof SETTING_RULES): string {
  const rule: SettingRule = SETTING_RULES[name];
  const value = environment[name] || rule.defaultValue;
  if (value === undefined) throw new Error(`${name} is not set. Set it to ${rule.expected}.`);
  if (!rule.isValid(value)) throw new Error(`${name} must be ${rule.expected}.`);
  return value;
}

export function readSettings(environment: Environment) {
  const trustProxy = readSetting(environment, 'TRUST_PROXY');
  return {
    databaseUrl: readSetting(environment, 'DATABASE_URL'),
    authSecret: readSetting(environment, 'AUTH_SECRET'),
    smtpUrl: readSetting(environment, 'SMTP_URL'),
    mailFrom: readSetting(environment, 'MAIL_FROM'),
    publicUrl: new URL(readSetting(environment, 'PUBLIC_URL')).origin,
    host: readSetting(environment, 'HOST'),
    port: Number(readSetting(environment, 'PORT')),
    trustProxy: trustProxy !== 'none' && trustProxy,
    rateLimitFactor: Number(readSetting(environment, 'RATE_LIMIT_FACTOR')),
  };
}
