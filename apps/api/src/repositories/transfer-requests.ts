import type { Page, PageQuery } from "@traslia/shared/contract/core/page";
import type { RequestFilter } from "@traslia/shared/contract/transfer-request-endpoints";
import type { TransferRequest } from "@traslia/shared/contract/transfer-requests";
import { createNotFoundError } from "@traslia/shared/domain/errors";
import { getTripStage, isAssignmentDisclosed } from "@traslia/shared/domain/services/trip-stage";
import { HOUR_MS } from "@traslia/shared/domain/time/clock";
import { getLocalDate, getStartOfDay } from "@traslia/shared/domain/time/local-time";
import { and, eq, getTableColumns, gte, isNull, lt, or, sql, type SQL } from "drizzle-orm";
import { upsertRows } from "../db/bulk-write";
import { agencies } from "../db/schema/customers";
import { drivers } from "../db/schema/drivers";
import { services } from "../db/schema/services";
import {
  isAwaitingAnswer,
  transferRequests as requests,
  type TransferRequestRow,
} from "../db/schema/transfer-requests";
import { users } from "../db/schema/users";
import { vehicles } from "../db/schema/vehicles";
import { buildSearchText } from "../db/search-text";
import type { TenantContext } from "../db/tenant-context";
import { createRecordRepository } from "./core/record-repository";
import { selectPage } from "./core/select-page";
import { isAnyId, joinByReference, whereInCompany } from "./core/tenant-filter";
import { buildSearchFilter } from "./core/text-search";

/** Yesterday's trips stay upcoming this long after midnight, because some are still running. */
const OVERNIGHT_MS = 4 * HOUR_MS;

const SEARCHED_RELATIONS = [
  { key: requests.agencyId, relatedKey: agencies.id, text: buildSearchText(agencies.name) },
  { key: requests.id, relatedKey: services.transferRequestId, text: services.contractNumber },
];

/** Stored columns only, and not confined to a partner's agency. */
export const requestRepository = createRecordRepository({
  table: requests,
  selection: getTableColumns(requests),
  sortColumn: requests.start,
});

function selectRequests({ tx }: TenantContext) {
  const { id, contractNumber, price, vatRate, paymentMethod, cancellationFee } = services;
  const { state, arrivedAt, boardedAt, outcome } = services;
  const booking = { id, contractNumber, price, vatRate, paymentMethod, cancellationFee };
  const hasNoOtherAgency = or(isNull(services.agencyId), eq(services.agencyId, requests.agencyId));
  return tx
    .select({
      ...getTableColumns(requests),
      agencyName: agencies.name,
      requestedByName: users.name,
      service: { ...booking, state, arrivedAt, boardedAt, outcome },
      assignment: { driverName: drivers.name, plate: vehicles.plate, vehicleModel: vehicles.model },
    })
    .from(requests)
    .innerJoin(agencies, joinByReference(requests, requests.agencyId, agencies))
    .innerJoin(users, joinByReference(requests, requests.requestedById, users))
    .leftJoin(services, and(joinByReference(services, services.transferRequestId, requests), hasNoOtherAgency))
    .leftJoin(drivers, joinByReference(services, services.driverId, drivers))
    .leftJoin(vehicles, joinByReference(services, services.vehicleId, vehicles));
}

/** Extends `row` in place, because copying a page of wide rows takes longer than its query. */
function toRequest(row: Awaited<ReturnType<typeof selectRequests>>[number]): TransferRequest {
  const { service, assignment } = row;
  if (!service) return Object.assign(row, { serviceId: null, service, assignment: null });
  const stage = getTripStage(service);
  const disclosedAssignment = isAssignmentDisclosed(stage)
    ? assignment
    : { driverName: null, plate: null, vehicleModel: null };
  return Object.assign(row, {
    serviceId: service.id,
    service: Object.assign(service, { stage }, disclosedAssignment),
    assignment: null,
  });
}

function whereReadable(context: TenantContext, ...conditions: (SQL | undefined)[]): SQL | undefined {
  const { actor } = context;
  const isOwn = actor?.role === "partner" ? sql`${requests.agencyId} = ${actor.agencyId}` : undefined;
  return whereInCompany(context, requests, isOwn, ...conditions);
}

export async function listRequests(
  context: TenantContext,
  query: RequestFilter & PageQuery,
): Promise<Page<TransferRequest>> {
  const { timeZone } = context.company;
  const { id, start } = requests;
  const cutoff = getStartOfDay(getLocalDate(Date.parse(context.now) - OVERNIGHT_MS, timeZone), timeZone);
  const filtersByView = { pending: isAwaitingAnswer(requests), upcoming: gte(start, cutoff), past: lt(start, cutoff) };
  const page = await selectPage(selectRequests(context), {
    ...query,
    where: whereReadable(
      context,
      query.view && filtersByView[query.view],
      buildSearchFilter(context, query.search, requests.searchText, SEARCHED_RELATIONS),
    ),
    sortColumns: [start, id],
    isDescending: (query.view ?? "past") === "past",
  });
  return { ...page, items: page.items.map(toRequest) };
}

/** Throws `NOT_FOUND` for a request of another agency than the calling partner's. */
export async function getRequest(context: TenantContext, id: string): Promise<TransferRequest> {
  const [row] = await selectRequests(context).where(whereReadable(context, eq(requests.id, id)));
  if (!row) throw createNotFoundError("transfer_requests", id);
  return toRequest(row);
}

export async function hasReadableRequest(context: TenantContext, serviceId: string): Promise<boolean> {
  return (await selectRequests(context).where(whereReadable(context, eq(services.id, serviceId)))).length > 0;
}

export function lockRequestRows(
  context: TenantContext,
  ids: readonly (string | null)[],
): Promise<TransferRequestRow[]> {
  const where = whereInCompany(context, requests, isAnyId(requests.id, ids));
  return context.tx.select().from(requests).where(where).orderBy(requests.id).for("no key update");
}

export function saveRequestRows({ tx }: TenantContext, rows: readonly TransferRequestRow[]): Promise<void> {
  const writableRows = rows.map(({ searchText: _searchText, ...row }) => row as TransferRequestRow);
  return upsertRows(tx, requests, writableRows);
}
