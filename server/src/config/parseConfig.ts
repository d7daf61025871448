import {z} from 'zod';
import {DEFAULT_LIMITS} from '../serverLimits';

const secretSchema = z.string().min(32, 'must have at least 32 characters');
const positiveIntegerSchema = z.coerce.number().int().positive();
const baseUrlSchema = z
  .url({protocol: /^https?$/, error: 'must be an http or https URL'})
  .transform(url => url.replace(/\/+$/, ''));

/** The variables of one integration. Setting only some of a group is an error. */
const VARIABLE_GROUPS = [
  ['APNS_KEY_FILE', 'APNS_KEY_ID', 'APNS_TEAM_ID'],
  ['APP_STORE_ROOT_CERTIFICATE_FILE', 'APP_STORE_APP_ID'],
] as const;

const configSchema = z
  .object({
    DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'must be a postgres:// URL'),
    TOKEN_SECRET: secretSchema,
    LICENCE_SECRET: secretSchema.optional(),
    HOST: z.string().default('127.0.0.1'),
    PORT: z.coerce.number().int().min(0).max(65_535).default(8080),
    TRUSTED_PROXIES: z.string().optional(),
    REQUESTS_PER_MINUTE: positiveIntegerSchema.default(DEFAULT_LIMITS.requestsPerMinute),
    MAX_SOCKETS: positiveIntegerSchema.default(DEFAULT_LIMITS.maxSockets),
    MAX_SOCKETS_PER_CLIENT: positiveIntegerSchema.default(DEFAULT_LIMITS.maxSocketsPerClient),
    APNS_KEY_FILE: z.string().optional(),
    APNS_KEY_ID: z.string().optional(),
    APNS_TEAM_ID: z.string().optional(),
    APNS_URL: baseUrlSchema.default('https://api.push.apple.com'),
    STORE_ENVIRONMENT: z.enum(['production', 'sandbox']).default('production'),
    APP_STORE_ROOT_CERTIFICATE_FILE: z.string().optional(),
    APP_STORE_APP_ID: positiveIntegerSchema.optional(),
    GOOGLE_PLAY_SERVICE_ACCOUNT_FILE: z.string().optional(),
    GOOGLE_PLAY_URL: baseUrlSchema.default('https://androidpublisher.googleapis.com'),
    WEATHER_URL: baseUrlSchema.optional(),
    GEOCODING_URL: baseUrlSchema.optional(),
    CURRENCY_URL: baseUrlSchema.optional(),
  })
  .superRefine((config, context) => {
    for (const names of VARIABLE_GROUPS) {
      const presentName = names.find(name => config[name] !== undefined);
      const missingNames = presentName ? names.filter(name => config[name] === undefined) : [];
      for (const name of missingNames) {
        context.addIssue({
          code: 'custom',
          path: [name],
          message: `must be set with ${presentName}`,
        });
      }
    }
  });

export type Config = z.infer<typeof configSchema>;

type Environment = Record<string, string | undefined>;

/** An empty variable counts as unset. The error names each invalid variable, never its value. */
function parseEnvironment<Output>(schema: z.ZodType<Output>, environment: Environment): Output {
  const variables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = schema.safeParse(variables, {
    error: issue => (issue.input === undefined ? 'must be set' : undefined),
  });
  if (!result.success) {
    const lines = result.error.issues.map(issue => `  ${issue.path.join('.')}: ${issue.message}`);
    throw new Error(['Invalid configuration:', ...lines].join('\n'));
  }
  return result.data;
}

export function parseConfig(environment: Environment): Config {
  return parseEnvironment(configSchema, environment);
}

export function parseLicenceSecret(environment: Environment): string {
  return parseEnvironment(z.object({LICENCE_SECRET: secretSchema}), environment).LICENCE_SECRET;
}
