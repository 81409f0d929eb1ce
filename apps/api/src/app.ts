import { constants } from "node:zlib";
import { API_BASE_PATH } from "@traslia/shared/contract/core/endpoint";
import compression from "compression";
import cors from "cors";
import express, { type Express } from "express";
import helmet from "helmet";
import type { Dependencies } from "./dependencies";
import { handleError, rejectUnknownRoute } from "./middlewares/error-handler";
import { createRequestLogger } from "./middlewares/request-logger";
import { createApiRouter } from "./routes/api-router";
import { createHubRouter } from "./routes/hub-router";
import { createMapRouter } from "./routes/map-router";
import { createStatusPageRouter } from "./routes/status-page-router";
import { createWebAppRouter } from "./routes/web-app-router";

/** The web app holds picked and downloaded files as `blob:` URLs. */
const CONTENT_SECURITY_DIRECTIVES = {
  imgSrc: ["'self'", "data:", "blob:"],
  connectSrc: ["'self'", "blob:"],
  upgradeInsecureRequests: null,
};

/** At the default levels, compressing a long list takes longer than querying it. */
const FASTEST_COMPRESSION = {
  level: constants.Z_BEST_SPEED,
  chunkSize: 128 * 1024,
  brotli: { params: { [constants.BROTLI_PARAM_QUALITY]: 1 } },
};

export function createApp(dependencies: Dependencies): Express {
  const { config, logger } = dependencies;
  const app = express();
  app.set("trust proxy", config.trustProxy);
  app.set("etag", false);

  app.use(createRequestLogger(logger));
  app.use(helmet({ contentSecurityPolicy: { directives: CONTENT_SECURITY_DIRECTIVES } }));
  app.use(createMapRouter(config));
  if (config.corsOrigins.length > 0)
    app.use(cors({ origin: config.corsOrigins, credentials: true, exposedHeaders: "Content-Disposition" }));
  app.use(API_BASE_PATH, compression(FASTEST_COMPRESSION));

  app.use(API_BASE_PATH, createApiRouter(dependencies));
  app.use(createHubRouter(dependencies));
  app.use(createStatusPageRouter(dependencies));
  app.use(compression(), createWebAppRouter(config.webBuildDirectory));
  app.use(rejectUnknownRoute);
  app.use(handleError);
  return app;
}
