import { allEndpoints } from "@traslia/shared/contract/all-endpoints";
import { hasFileResponse } from "@traslia/shared/contract/core/binary";
import { API_BASE_PATH, type Endpoint } from "@traslia/shared/contract/core/endpoint";
import { createSuccessEnvelopeSchema, failureEnvelopeSchema } from "@traslia/shared/contract/core/envelope";
import { acceptedOperationSchema } from "@traslia/shared/contract/operations";
import { z } from "zod";
import {
  createDocument,
  type ZodOpenApiContentObject,
  type ZodOpenApiOperationObject,
  type ZodOpenApiPathsObject,
} from "zod-openapi";

let cachedDocument: object | undefined;

function describeJson(schema: z.ZodType): ZodOpenApiContentObject {
  return { "application/json": { schema } };
}

function describeOperation(endpoint: Endpoint): ZodOpenApiOperationObject {
  const { summary, permission, params, query, body, response, responseByRole } = endpoint;
  const data = responseByRole ? z.union([response, ...Object.values(responseByRole)]) : response;
  const requestType = endpoint.maxUploadBytes ? "multipart/form-data" : "application/json";
  return {
    summary,
    description: `Permission: ${permission}`,
    security: permission === "public" ? [] : [{ bearerAuth: [] }],
    requestParams: { ...(params && { path: params }), ...(query && { query }) },
    requestBody: body && { content: { [requestType]: { schema: body } } },
    responses: {
      200: hasFileResponse(endpoint)
        ? {
            description: "The file, as an attachment",
            content: { "*/*": { schema: { type: "string", format: "binary" } } },
          }
        : { description: "Success", content: describeJson(createSuccessEnvelopeSchema(data)) },
      ...(endpoint.isLongRunning && {
        202: {
          description: "Still running after 10 s, or requested with Prefer: respond-async",
          content: describeJson(createSuccessEnvelopeSchema(acceptedOperationSchema)),
        },
      }),
      default: { description: "Failure", content: describeJson(failureEnvelopeSchema) },
    },
  };
}

function buildDocument(): object {
  const paths: ZodOpenApiPathsObject = {};
  for (const endpoint of allEndpoints) {
    const path = endpoint.path.replace(/:(\w+)/g, "{$1}");
    paths[path] = { ...paths[path], [endpoint.method.toLowerCase()]: describeOperation(endpoint) };
  }
  return createDocument({
    openapi: "3.1.0",
    info: { title: "Traslia API", version: "1" },
    servers: [{ url: API_BASE_PATH }],
    components: { securitySchemes: { bearerAuth: { type: "http", scheme: "bearer", bearerFormat: "JWT" } } },
    paths,
  });
}

export function getOpenApiDocument(): object {
  return (cachedDocument ??= buildDocument());
}
