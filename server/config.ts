// Reads the settings from the environment and works out the mode. A bad one stops start-up by name.
import { resolve } from 'node:path';
import type { ServerInfo } from '@core/records/auth';
import { z } from 'zod';

/** A reason not to run that the operator can act on. It is printed without a stack. */
export class StartupError extends Error {}

const whole = (most: number) => {
  const rule = `must be a whole number from 0 to ${most}`;
  return z.string().regex(/^\d+$/, rule).transform(Number).pipe(z.number().max(most, rule));
};
const listOf = (entry: RegExp, example: string) =>
  z
    .string()
    .transform((text) => text.split(',').map((part) => part.trim()))
    .pipe(z.array(z.string().regex(entry, `must be a comma-separated list of ${example}`)))
    .default([]);

const settingsSchema = z.object({
  PORT: whole(65_535).default(3000),
  HOST: z.string().optional(),
  DATA_DIR: z.string().default('data'),
  DATABASE_URL: z
    .url({ protocol: /^postgres(ql)?$/, error: 'must be a postgres:// URL' })
    .optional(),
  PUBLIC_URL: z
    .url({ protocol: /^https$/, error: 'must be an https:// URL', abort: true })
    .refine((url) => new URL(url).pathname === '/', 'must have no path')
    .optional(),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// URL' }).optional(),
  MAIL_FROM: z.string().includes('@', 'must be an e-mail address').optional(),
  TRUST_PROXY: z.string().default('loopback'),
  SUPPLIER_TOKEN: z.string().min(16, 'must have at least 16 characters').optional(),
  DELIVERY_FEE_MINOR: whole(1_000_000_000).default(2500),
  BACKUP_DIR: z.string().optional(),
  WEB_DIR: z.string().optional(),
  LOG_LEVEL: z
    .enum(
      ['debug', 'info', 'warn', 'error', 'silent'],
      'must be debug, info, warn, error or silent',
    )
    .optional(),
  APPLE_APP_IDS: listOf(/^[A-Z0-9]{10}\.[\w.-]+$/, 'ids such as ABCDE12345.com.example.app'),
  ANDROID_PACKAGE: z.string().optional(),
  ANDROID_CERT_SHA256: listOf(/^[\dA-F]{2}(:[\dA-F]{2}){31}$/i, 'fingerprints such as 14:6D:…:E5'),
});
type Settings = z.infer<typeof settingsSchema>;

export interface Flags {
  lan?: boolean;
  local?: boolean;
}

export type Config = ReturnType<typeof readConfig>;

export function readConfig(env: Record<string, string | undefined>, flags: Flags = {}) {
  const given = Object.fromEntries(Object.entries(env).filter(([, value]) => value));
  const parsed = settingsSchema.safeParse(given);
  if (!parsed.success) {
    const faults = parsed.error.issues.map(({ path, message }) => `${String(path[0])} ${message}.`);
    throw new StartupError(faults.join('\n'));
  }
  const settings = parsed.data;
  const mode = modeOf(settings, flags);
  if (Boolean(settings.ANDROID_PACKAGE) !== settings.ANDROID_CERT_SHA256.length > 0) {
    throw new StartupError('Set ANDROID_PACKAGE and ANDROID_CERT_SHA256 together.');
  }
  const publicUrl = settings.PUBLIC_URL ? new URL(settings.PUBLIC_URL) : null;
  const hosts = { local: '127.0.0.1', lan: '0.0.0.0', production: settings.HOST ?? '127.0.0.1' };
  return {
    mode,
    host: hosts[mode],
    port: settings.PORT,
    publicUrl,
    trustProxy: mode === 'production' && settings.TRUST_PROXY,
    dataDir: resolve(settings.DATA_DIR),
    databaseUrl: settings.DATABASE_URL ?? null,
    backupDir: settings.BACKUP_DIR ? resolve(settings.BACKUP_DIR) : null,
    webDir: settings.WEB_DIR ? resolve(settings.WEB_DIR) : null,
    smtpUrl: settings.SMTP_URL ?? null,
    mailFrom: settings.MAIL_FROM ?? `no-reply@${publicUrl?.hostname ?? 'localhost'}`,
    supplierToken: settings.SUPPLIER_TOKEN ?? null,
    deliveryMinor: settings.DELIVERY_FEE_MINOR,
    logLevel: settings.LOG_LEVEL ?? (mode === 'production' ? 'info' : 'warn'),
    appleAppIds: settings.APPLE_APP_IDS,
    androidPackage: settings.ANDROID_PACKAGE ?? null,
    androidFingerprints: settings.ANDROID_CERT_SHA256.map((print) => print.toUpperCase()),
  };
}

function modeOf(settings: Settings, { lan, local }: Flags): ServerInfo['mode'] {
  if (settings.PUBLIC_URL) {
    if (lan || local) {
      throw new StartupError('PUBLIC_URL means production, so leave out --lan and --local.');
    }
    if (!settings.SMTP_URL) {
      throw new StartupError('SMTP_URL is missing. Production needs it to send sign-in codes.');
    }
    return 'production';
  }
  if (settings.DATABASE_URL && !local) {
    throw new StartupError(
      'PUBLIC_URL is missing. DATABASE_URL needs it, or --local to try the app with stand-ins.',
    );
  }
  return lan ? 'lan' : 'local';
}
