import { existsSync } from "node:fs";
import path from "node:path";
import { parseInput } from "@traslia/shared/contract/core/field-errors";
import { z } from "zod";
import { resolvePackagePath } from "./package-paths";
import { toVerifactuConfig, verifactuEnvironmentSchema } from "./verifactu-environment";

const databaseEnvironmentSchema = z.object({ DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//) });

const configSchema = databaseEnvironmentSchema
  .extend({
    PUBLIC_URL: z.url({ protocol: /^https?$/ }),
    JWT_SECRET: z.string().min(32),
    ENCRYPTION_KEY: z.hex().length(64),
    HOST: z.string().default("127.0.0.1"),
    PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
    TRUST_PROXY: z.union([z.coerce.number().int().min(0), z.stringbool(), z.string()]).default(false),
    CORS_ORIGINS: z.string().optional(),
    LOG_LEVEL: z.enum(["fatal", "error", "warn", "info", "debug", "trace", "silent"]).default("info"),
    RATE_LIMIT_PER_MINUTE: z.coerce.number().int().min(1).default(1200),
    MAP_TILES_FILE: z.string().refine(existsSync, "Must be the path of an existing PMTiles file").optional(),
    SIGNUP_ENABLED: z.stringbool().default(false),
    SMTP_URL: z.url({ protocol: /^smtps?$/ }).optional(),
    MAIL_FROM: z.string().includes("@").optional(),
    VTC_REGISTER_URL: z.url({ protocol: /^https?$/ }).optional(),
    VTC_SIGNATURE_HASH: z.enum(["sha1", "sha256"]).default("sha1"),
    ...verifactuEnvironmentSchema.shape,
  })
  .transform((environment) => ({
    databaseUrl: environment.DATABASE_URL,
    publicUrl: new URL(environment.PUBLIC_URL).origin,
    /** The origin at which browsers reach the API. */
    apiUrl: new URL(environment.PUBLIC_URL).origin,
    jwtSecret: environment.JWT_SECRET,
    encryptionKey: environment.ENCRYPTION_KEY,
    host: environment.HOST,
    port: environment.PORT,
    trustProxy: environment.TRUST_PROXY,
    corsOrigins: environment.CORS_ORIGINS?.split(/\s*,\s*/) ?? [],
    logLevel: environment.LOG_LEVEL,
    rateLimitPerMinute: environment.RATE_LIMIT_PER_MINUTE,
    isSignupEnabled: environment.SIGNUP_ENABLED,
    smtpUrl: environment.SMTP_URL,
    mailFrom: environment.MAIL_FROM,
    mapTilesFile: environment.MAP_TILES_FILE && path.resolve(environment.MAP_TILES_FILE),
    vtcRegisterUrl: environment.VTC_REGISTER_URL,
    vtcSignatureHash: environment.VTC_SIGNATURE_HASH,
    verifactu: toVerifactuConfig(environment),
    webBuildDirectory: resolvePackagePath("../mobile/dist/web"),
  }));

export type Config = z.output<typeof configSchema>;

/** A variable that is set to the empty string counts as unset. */
export function loadConfig(environment: Record<string, string | undefined>): Config {
  return parseInput(configSchema, Object.fromEntries(Object.entries(environment).filter(([, value]) => value)));
}

export function loadDatabaseUrl(environment: Record<string, string | undefined>): string {
  return parseInput(databaseEnvironmentSchema, { DATABASE_URL: environment.DATABASE_URL }).DATABASE_URL;
}
