import { STATUS_PAGE_PATH } from "@traslia/shared/contract/vouchers";
import { DomainError } from "@traslia/shared/domain/errors";
import { LANGUAGES } from "@traslia/shared/domain/languages";
import { Router } from "express";
import { contentSecurityPolicy } from "helmet";
import { z } from "zod";
import type { Dependencies } from "../dependencies";
import { createRequestLimiter } from "../middlewares/rate-limit";
import { PAGE_SECURITY_DIRECTIVES } from "../status-page/page-assets";
import { renderStatusPage } from "../status-page/render-status-page";
import { getTripStatus } from "../use-cases/vouchers/get-trip-status";

/** A damaged link gets the page that explains it instead of a validation error. */
const querySchema = z.object({ token: z.string().max(200).catch(""), language: z.enum(LANGUAGES).catch("es") });

export function createStatusPageRouter(dependencies: Dependencies): Router {
  const limitRequest = createRequestLimiter(dependencies.config.rateLimitPerMinute);
  const setPolicy = contentSecurityPolicy({ useDefaults: false, directives: PAGE_SECURITY_DIRECTIVES });

  return Router().get(STATUS_PAGE_PATH, setPolicy, async (request, response) => {
    await limitRequest(String(request.ip));
    const { token, language } = querySchema.parse(request.query);
    const status = await getTripStatus(dependencies, token).catch((error: unknown) => {
      if (error instanceof DomainError && error.code === "INVALID_LINK") return null;
      throw error;
    });
    response.status(status ? 200 : 404).setHeader("Cache-Control", "no-store");
    response.send(renderStatusPage(status, token, language));
  });
}
