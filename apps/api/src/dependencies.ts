import { systemClock, type Clock } from "@traslia/shared/domain/time/clock";
import type { Pool } from "pg";
import type { PgBoss } from "pg-boss";
import type { Logger } from "pino";
import type { CompanyLimiter } from "./concurrency/company-limiter";
import type { Config } from "./config/environment";
import { createLogger } from "./config/logger";
import { createPool, createTransactionLimiter } from "./db/pool";
import { createAeatClient } from "./gateways/aeat/aeat-client";
import type { AeatGateway } from "./gateways/aeat/aeat-gateway";
import { createMailGateway, type MailGateway } from "./gateways/mail";
import { createPublicNetworkPolicy, type NetworkPolicy } from "./gateways/oidc/network-policy";
import { createVtcRegisterClient } from "./gateways/vtc-register/vtc-register-client";
import type { VtcRegisterGateway } from "./gateways/vtc-register/vtc-register-gateway";
import { createJobQueue } from "./jobs/core/job-queue";
import { createHubPublisher, type HubPublisher } from "./realtime/hub-publisher";
import { createAccessTokenCodec, type AccessTokenCodec } from "./security/access-tokens";
import { createPasswordHasher, type PasswordHasher } from "./security/passwords";

export type Dependencies = {
  config: Config;
  logger: Logger;
  pool: Pool;
  transactionLimiter: CompanyLimiter;
  clock: Clock;
  accessTokens: AccessTokenCodec;
  passwordHasher: PasswordHasher;
  jobQueue: PgBoss;
  mail: MailGateway;
  ssoNetworkPolicy: NetworkPolicy;
  aeat: AeatGateway | null;
  vtcRegister: VtcRegisterGateway | null;
  hubPublisher: HubPublisher;
};

/** The production implementations. Other entry points spread their own over the result. */
export function createDependencies(config: Config): Dependencies {
  const logger = createLogger(config.logLevel);
  const pool = createPool(config.databaseUrl, logger);
  return {
    config,
    logger,
    pool,
    transactionLimiter: createTransactionLimiter(),
    clock: systemClock,
    accessTokens: createAccessTokenCodec(config.jwtSecret),
    passwordHasher: createPasswordHasher(),
    jobQueue: createJobQueue(config.databaseUrl, logger),
    mail: createMailGateway(config),
    ssoNetworkPolicy: createPublicNetworkPolicy(),
    aeat: config.verifactu && createAeatClient(config.verifactu.aeatUrl),
    vtcRegister: config.vtcRegisterUrl ? createVtcRegisterClient(config.vtcRegisterUrl, config.vtcSignatureHash) : null,
    hubPublisher: createHubPublisher(pool, logger),
  };
}
