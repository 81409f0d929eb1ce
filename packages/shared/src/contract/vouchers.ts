import { z } from "zod";
import { fileResponseSchema } from "./core/binary";
import { defineEndpoint } from "./core/endpoint";
import { idParamsSchema } from "./core/resource";
import { languageQueryShape } from "./core/table-export";

/** The passenger's page. It takes `token` and `language` in the query string, which is never logged. */
export const STATUS_PAGE_PATH = "/trip";

const read = {
  method: "GET",
  permission: "requests:read",
  entities: [],
  params: idParamsSchema,
  query: z.object(languageQueryShape),
} as const;

export const voucherEndpoints = {
  getPdf: defineEndpoint({
    ...read,
    summary: "Download the voucher of an unfinished service; a partner gets those of their agency's requests",
    path: "/services/:id/voucher",
    response: fileResponseSchema,
  }),
  getStatusLink: defineEndpoint({
    ...read,
    summary: "Read the passenger's status link, which is the same on every call",
    path: "/services/:id/status-link",
    response: z.object({ url: z.string() }),
  }),
};
