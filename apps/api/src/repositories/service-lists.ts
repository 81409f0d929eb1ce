import type { Page } from "@traslia/shared/contract/core/page";
import type { ServiceQuery } from "@traslia/shared/contract/service-endpoints";
import {
  serviceOutlineSchema,
  serviceSchema,
  type Service,
  type ServiceOutline,
} from "@traslia/shared/contract/services";
import { OPEN_STATES } from "@traslia/shared/domain/services/service-states";
import { getEndOfDay, getStartOfDay } from "@traslia/shared/domain/time/local-time";
import { and, eq, gte, lt, or, type SQL } from "drizzle-orm";
import { services, type ServiceRow } from "../db/schema/services";
import type { TenantContext } from "../db/tenant-context";
import { isOneOf } from "../db/tenant-table";
import { selectPage, type PageOptions } from "./core/select-page";
import { selectRowJson, serializePage, type SerializedJson } from "./core/serialized-json";
import { whereInCompany } from "./core/tenant-filter";
import { buildSearchCondition } from "./service-search";

export const SERVICE_SORT_COLUMNS = [services.start, services.id];

export function buildServiceFilter(context: TenantContext, query: Partial<ServiceQuery>): SQL | undefined {
  const { from, to, includeOpen, state, driverId, vehicleId } = query;
  const { timeZone } = context.company;
  const isOpen = includeOpen ? isOneOf(services.state, OPEN_STATES) : undefined;
  return whereInCompany(
    context,
    services,
    from ? or(gte(services.start, getStartOfDay(from, timeZone)), isOpen) : undefined,
    to ? lt(services.start, getEndOfDay(to, timeZone)) : undefined,
    state ? eq(services.state, state) : undefined,
    driverId ? eq(services.driverId, driverId) : undefined,
    vehicleId ? eq(services.vehicleId, vehicleId) : undefined,
  );
}

async function buildPageOptions(context: TenantContext, query: ServiceQuery): Promise<PageOptions> {
  const where = and(buildServiceFilter(context, query), await buildSearchCondition(context, query.search));
  return { ...query, where, sortColumns: SERVICE_SORT_COLUMNS };
}

export async function listServices(context: TenantContext, query: ServiceQuery): Promise<Page<ServiceRow>> {
  return selectPage(context.tx.select().from(services), await buildPageOptions(context, query));
}

function defineJsonList<Item>(
  json: SQL<string>,
): (context: TenantContext, query: ServiceQuery) => Promise<SerializedJson<Page<Item>>> {
  const selection = { id: services.id, start: services.start, json };
  return async (context, query) =>
    serializePage(
      await selectPage(context.tx.select(selection).from(services), await buildPageOptions(context, query)),
    );
}

/** The office's response to `GET /services`. */
export const listServicesAsJson = defineJsonList<Service>(selectRowJson(services, serviceSchema.shape));

export const listServiceOutlines = defineJsonList<ServiceOutline>(selectRowJson(services, serviceOutlineSchema.shape));
