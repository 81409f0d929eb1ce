import { STREET_TILES_PATH } from "@traslia/shared/contract/locations";
import cors from "cors";
import { Router } from "express";
import { contentSecurityPolicy } from "helmet";
import type { Config } from "../config/environment";

const MAP_PAGE_PATTERN = /^\/assets\/.*\/map\.\w+\.html$/;

/** The map page is one file of inline code, which the app's own policy would block. The sandbox denies it the app's origin. */
const MAP_PAGE_DIRECTIVES = {
  defaultSrc: "'none'",
  scriptSrc: "'unsafe-inline'",
  styleSrc: "'unsafe-inline'",
  imgSrc: "data:",
  connectSrc: "'self'",
  sandbox: "allow-scripts",
};

export function createMapRouter(config: Config): Router {
  const router = Router();
  router.get(MAP_PAGE_PATTERN, contentSecurityPolicy({ useDefaults: false, directives: MAP_PAGE_DIRECTIVES }));
  // The page has an opaque origin, so its range requests are cross-origin.
  router.use(STREET_TILES_PATH, cors({ exposedHeaders: ["ETag"] }));
  router.get(STREET_TILES_PATH, (_request, response, next) =>
    config.mapTilesFile ? response.sendFile(config.mapTilesFile, { dotfiles: "allow" }) : next(),
  );
  return router;
}
