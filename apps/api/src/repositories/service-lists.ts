import type { Page } from "@traslia/shared/contract/core/page";
import type { ServiceQuery } from "@traslia/shared/contract/service-endpoints";
import {
  serviceOutlineSchema,
  serviceSchema,
  type Service,
  type ServiceOutline,
} from "@traslia/shared/contract/services";
import { and, sql, type SQL } from "drizzle-orm";
import type { Database } from "../db/pool";
import { definePreparedQuery } from "../db/prepared-query";
import { selectRowJson } from "../db/row-json";
import { services, type ServiceRow } from "../db/schema/services";
import type { TenantContext } from "../db/tenant-context";
import { selectPage, selectPageRows, toPage, type PageOptions } from "./core/select-page";
import { serializePage, type SerializedJson } from "./core/serialized-json";
import { COMPANY_PLACEHOLDER } from "./core/tenant-filter";
import { buildRangeCondition, buildServiceFilter, getServiceRange, SERVICE_SORT_COLUMNS } from "./service-filter";
import { buildSearchCondition } from "./service-search";

type ServiceList<Result> = (context: TenantContext, query: ServiceQuery) => Promise<Result>;

async function buildPageOptions(context: TenantContext, query: ServiceQuery): Promise<PageOptions> {
  const where = and(buildServiceFilter(context, query), await buildSearchCondition(context, query.search));
  return { ...query, where, sortColumns: SERVICE_SORT_COLUMNS };
}

export async function listServices(context: TenantContext, query: ServiceQuery): Promise<Page<ServiceRow>> {
  return selectPage(context.tx.select().from(services), await buildPageOptions(context, query));
}

/**
 * Lists the text of `rowJson`, which must include the sort columns. The first page of a date range, which agendas and
 * drivers request all day, is a prepared query.
 */
export function defineServiceJsonList(rowJson: SQL): ServiceList<Page<string>> {
  const selectRows = (tx: Database) => tx.select({ json: sql<string>`${rowJson}::text` }).from(services);
  const getFirstPageQuery = definePreparedQuery(
    (tx, variant: Record<"hasEnd" | "hasDriver" | "includeOpen", boolean>) => {
      const range = {
        ...COMPANY_PLACEHOLDER,
        fromInstant: sql.placeholder("fromInstant"),
        toInstant: variant.hasEnd ? sql.placeholder("toInstant") : undefined,
        driverId: variant.hasDriver ? sql.placeholder("driverId") : undefined,
      };
      return selectRows(tx)
        .where(buildRangeCondition(range, variant.includeOpen))
        .orderBy(...SERVICE_SORT_COLUMNS)
        .limit(sql.placeholder("rowLimit"));
    },
  );

  async function listRows(context: TenantContext, query: ServiceQuery): Promise<{ json: string }[]> {
    const { from, to, driverId, includeOpen = false, limit, ...otherParameters } = query;
    if (!from || Object.values(otherParameters).some(Boolean))
      return selectPageRows(selectRows(context.tx), await buildPageOptions(context, query));
    const firstPageQuery = getFirstPageQuery(context.tx, { hasEnd: !!to, hasDriver: !!driverId, includeOpen });
    return firstPageQuery.execute({ ...getServiceRange(context, query), rowLimit: limit + 1 });
  }

  return async (context, query) => {
    const texts = (await listRows(context, query)).map(({ json }) => json);
    return toPage(texts, query.limit, SERVICE_SORT_COLUMNS, JSON.parse);
  };
}

function defineSerializedList<Item>(rowJson: SQL): ServiceList<SerializedJson<Page<Item>>> {
  const listJson = defineServiceJsonList(rowJson);
  return async (context, query) => serializePage(await listJson(context, query));
}

/** The office's response to `GET /services`. */
export const listServicesAsJson = defineSerializedList<Service>(selectRowJson(services, serviceSchema.shape));

export const listServiceOutlines = defineSerializedList<ServiceOutline>(
  selectRowJson(services, serviceOutlineSchema.shape),
);
