import { promisify } from "node:util";
import { hasFileResponse, type OutgoingFile } from "@traslia/shared/contract/core/binary";
import { getResponseSchema, type Endpoint } from "@traslia/shared/contract/core/endpoint";
import { parseRequest } from "@traslia/shared/contract/core/parse-request";
import { json, Router, type RequestHandler } from "express";
import type { Dependencies } from "../dependencies";
import { authorizeRequest } from "../middlewares/authentication";
import { rejectUnknownRoute } from "../middlewares/error-handler";
import { createMultipartReader } from "../middlewares/multipart-body";
import { createRequestLimiter, type RequestLimiter } from "../middlewares/rate-limit";
import { SerializedJson } from "../repositories/core/serialized-json";
import type { Route } from "./bind-endpoint";
import { getOpenApiDocument } from "./openapi-document";
import { sendFile } from "./send-file";
import { createRoutes } from "./v1";

const readJsonBody = promisify(json({ limit: "1mb" }));

function createRequestHandler(
  dependencies: Dependencies,
  limitRequest: RequestLimiter,
  { endpoint, handle }: Route,
): RequestHandler {
  const readBody = endpoint.maxUploadBytes ? createMultipartReader(endpoint.maxUploadBytes) : readJsonBody;
  return async (request, response) => {
    response.setHeader("Cache-Control", "no-store");
    const claims =
      endpoint.permission === "public" ? undefined : authorizeRequest(dependencies, request, endpoint.permission);
    await limitRequest(claims ? `${claims.companyId}:${claims.sub}` : String(request.ip));

    await readBody(request, response);
    const result = await handle({ dependencies, request, response }, parseRequest(endpoint, request), claims);

    // The handler has already sent a 202 or a redirect.
    if (response.headersSent) return;
    if (hasFileResponse(endpoint)) return sendFile(response, result as OutgoingFile);
    if (result instanceof SerializedJson)
      return void response.type("json").send(`{"success":true,"data":${result.text}}`);
    // Parsing drops every field that the caller's response schema does not name.
    response.json({ success: true, data: getResponseSchema(endpoint, claims?.role).parse(result) });
  };
}

function countPathParams({ endpoint }: Route): number {
  return endpoint.path.split(":").length;
}

export function createApiRouter(dependencies: Dependencies): Router {
  const router = Router();
  const limitRequest = createRequestLimiter(dependencies.config.rateLimitPerMinute);

  router.get("/openapi.json", (_request, response) => void response.json(getOpenApiDocument()));
  // A literal segment must match before a parameter in the same position.
  for (const route of createRoutes(dependencies).sort(
    (left, right) => countPathParams(left) - countPathParams(right),
  )) {
    const method = route.endpoint.method.toLowerCase() as Lowercase<Endpoint["method"]>;
    router[method](route.endpoint.path, createRequestHandler(dependencies, limitRequest, route));
  }
  return router.use(rejectUnknownRoute);
}
