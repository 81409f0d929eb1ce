import { hasFileResponse } from "@traslia/shared/contract/core/binary";
import type { Endpoint } from "@traslia/shared/contract/core/endpoint";
import { MAX_PAGE_SIZE, type Page } from "@traslia/shared/contract/core/page";
import { invoiceEndpoints } from "@traslia/shared/contract/invoice-endpoints";
import { addDays } from "@traslia/shared/domain/time/local-time";
import { findRecordId } from "../testing/id-probes";
import { buildSampleValue, listVariants, toJsonSchema, type JsonSchema } from "../testing/sample-value";
import type { PreparedRequest } from "./preparation";
import { findPreparation, prepareRequest } from "./prepare-request";
import { listPermittedUsers, sendRequest } from "./send-request";
import type { WalkedCompany } from "./walked-company";

type Query = Record<string, unknown>;

/** The largest page that a screen shows of a list that grows. */
const PAGE_SIZE = 100;

/** A file, or the verification, which like an export reads every invoice. */
export function isBulkRead(endpoint: Endpoint): boolean {
  return hasFileResponse(endpoint) || endpoint === invoiceEndpoints.verify;
}

/** A list, detail or report that can be requested repeatedly. */
export function isRepeatableRead(endpoint: Endpoint): boolean {
  return endpoint.method === "GET" && !isBulkRead(endpoint) && !findPreparation(endpoint);
}

/** The queries that exercise one parameter, by label. */
function listParameterQueries(name: string, schema: JsonSchema, company: WalkedCompany): [string, Query][] {
  const { sampleRows, today, previousMonth } = company;
  const variant = listVariants(schema)[0]!;
  const queriesByName: Record<string, Record<string, Query>> = {
    cursor: {},
    to: {},
    from: { period: previousMonth },
    limit: { [`limit=${MAX_PAGE_SIZE}`]: { limit: MAX_PAGE_SIZE } },
    includeOpen: { includeOpen: { from: today, to: today, includeOpen: true } },
    isDescending: { isDescending: { isDescending: true } },
    reference: { reference: { reference: "ABCDEF12" } },
    search: { "search with matches": { search: "mar" }, "search without a match": { search: "zúñiga" } },
  };
  if (variant.enum) return variant.enum.map((value) => [`${name}=${value}`, { [name]: value }]);
  if (queriesByName[name]) return Object.entries(queriesByName[name]);
  return [[name, { [name]: buildSampleValue(variant, () => findRecordId(sampleRows, name)) }]];
}

/** Requests by label: one per role, per optional filter and per value of an enumeration, and one for a later page. */
export async function listReadVariants(
  endpoint: Endpoint,
  company: WalkedCompany,
): Promise<Map<string, PreparedRequest>> {
  const { properties = {}, required = [] } = endpoint.query ? toJsonSchema(endpoint.query) : {};
  const { params, query } = await prepareRequest(endpoint, company);
  const buildRequest = (changes?: Query): PreparedRequest => ({
    params,
    query: { ...query, ...(properties.limit && { limit: PAGE_SIZE }), ...changes },
  });
  const variants = new Map([["", buildRequest()]]);

  // A record that the path names may be outside a role's scope.
  for (const client of params ? [] : listPermittedUsers(endpoint, company).slice(1))
    variants.set(`as ${client.user.role}`, { ...buildRequest(), client });

  for (const [name, schema] of Object.entries(properties as Record<string, JsonSchema>)) {
    if (required.includes(name) && !schema.enum) continue;
    for (const [label, changes] of listParameterQueries(name, schema, company)) {
      const isAgencyParty = query?.partyId && changes.partyType === "agency";
      variants.set(
        label,
        buildRequest(isAgencyParty ? { ...changes, partyId: company.partner.user.agencyId } : changes),
      );
    }
  }

  if (properties.groupBy)
    variants.set("a year", buildRequest({ from: addDays(company.today, -365), to: company.today }));
  if (properties.cursor) {
    const page = (await sendRequest(endpoint, company, buildRequest({ limit: MAX_PAGE_SIZE }))) as Page<unknown>;
    if (page.nextCursor) variants.set("later page", buildRequest({ cursor: page.nextCursor }));
  }
  return variants;
}
