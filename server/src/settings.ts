import { z } from 'zod';

export interface Settings {
  /** Without a closing slash. */
  publicUrl: string;
  appSecret: string;
  /** The proxies whose forwarding headers are believed. */
  trustProxy: string[];
  operator: { name: string; contact: string };
}

const addressIn = (mailbox: string) => /<(.*)>$/.exec(mailbox)?.[1] ?? mailbox;

const proxy = z.union([
  z.enum(['loopback', 'linklocal', 'uniquelocal']),
  z.ipv4(),
  z.ipv6(),
  z.cidrv4(),
  z.cidrv6(),
]);

const variables = {
  DATABASE_URL: z
    .url({ protocol: /^postgres(ql)?$/ })
    .describe('an address such as postgres://user:password@host/partiu'),
  SMTP_URL: z
    .url({ protocol: /^smtps?$/, hostname: /./ })
    .describe('an address such as smtps://user:password@host'),
  MAIL_FROM: z
    .string()
    .refine((mailbox) => /^[^\s@]+@[^\s@]+$/.test(addressIn(mailbox)))
    .describe('a sender such as Partiu <ola@example.com>'),
  PUBLIC_URL: z
    .url({ protocol: /^https?$/ })
    .describe("this server's address as phones reach it, such as https://example.com"),
  APP_SECRET: z.string().min(32).describe('at least 32 random characters'),
  HOST: z
    .union([z.ipv4(), z.ipv6(), z.hostname()])
    .default('127.0.0.1')
    .describe('an address to listen on'),
  PORT: z.coerce.number().int().min(0).max(65535).default(3000).describe('a port number'),
  TRUST_PROXY: z
    .string()
    .default('loopback')
    .transform((list) => (list === 'false' ? [] : list.split(/\s*,\s*/)))
    .pipe(z.array(proxy))
    .describe(
      'a comma-separated list of proxy addresses or ranges, "loopback", or "false" for none',
    ),
  OPERATOR_NAME: z.string().default('Partiu'),
  OPERATOR_CONTACT: z.string().optional(),
  LOG_LEVEL: z
    .enum(['debug', 'info', 'warn', 'error', 'silent'])
    .default('info')
    .describe('debug, info, warn, error or silent'),
};

/** One setting from the environment. A missing or wrong one is an error that names it. */
export function readVariable<Name extends keyof typeof variables>(name: Name) {
  const value = process.env[name]?.trim() || undefined;
  const result = variables[name].safeParse(value);
  if (result.success) return result.data as z.output<(typeof variables)[Name]>;
  throw new Error(
    `${name} is ${value ? 'not valid' : 'not set'}: it must be ${variables[name].description}.`,
  );
}

export const readSettings = (): Settings => ({
  publicUrl: readVariable('PUBLIC_URL').replace(/\/+$/, ''),
  appSecret: readVariable('APP_SECRET'),
  trustProxy: readVariable('TRUST_PROXY'),
  operator: {
    name: readVariable('OPERATOR_NAME'),
    contact: readVariable('OPERATOR_CONTACT') ?? addressIn(readVariable('MAIL_FROM')),
  },
});
