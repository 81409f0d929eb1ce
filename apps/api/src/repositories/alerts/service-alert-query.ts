import type { ServiceSummary } from "@traslia/shared/contract/alert-kinds";
import { eq, gte, lte, sql, type SQL } from "drizzle-orm";
import type { PgColumn, SelectedFields, SelectedFieldsFlat } from "drizzle-orm/pg-core";
import type { SelectResultFields } from "drizzle-orm/query-builders/select.types";
import { definePreparedQuery } from "../../db/prepared-query";
import { drivers } from "../../db/schema/drivers";
import { services } from "../../db/schema/services";
import type { UserContext } from "../../db/tenant-context";
import type { TenantTable } from "../../db/tenant-table";
import { COMPANY_PLACEHOLDER, joinByReference, NOW_PLACEHOLDER, whereInCompany } from "../core/tenant-filter";
import { MAX_ALERT_COUNT } from "./alert-source";

/** A service that nobody ran stops raising alerts a day after its start. */
export const isRecentOrFuture = gte(services.start, sql`${NOW_PLACEHOLDER} - interval '24 hours'`);

export const isSoonToStart = lte(
  services.start,
  sql`${NOW_PLACEHOLDER} + make_interval(hours => ${sql.placeholder("dispatchAlertHours")})`,
);

type Options<Details> = {
  /** May use `NOW_PLACEHOLDER`, and placeholders named `userId` or after a column of the company. */
  where: SQL | undefined;
  /** The table whose rows raise the alerts, if not `services`, with its reference to the service. */
  source?: TenantTable;
  serviceId?: PgColumn;
  /** Each defaults to the service's own. */
  targetId?: PgColumn;
  driverId?: PgColumn;
  variant?: PgColumn | SQL;
  /** Selected besides the `ServiceSummary`. */
  details?: Details;
};

type ServiceAlertRow<Details> = {
  targetId: string;
  variant?: string;
  details: ServiceSummary & SelectResultFields<Details>;
};

/** The rows of an alert about services, in order of start. A driver gets only those of their own services. */
export function defineServiceAlertQuery<Details extends SelectedFieldsFlat = Record<never, never>>(
  options: Options<Details>,
): (context: UserContext) => Promise<ServiceAlertRow<NoInfer<Details>>[]> {
  const { where, source, serviceId, targetId = services.id, driverId = services.driverId, variant, details } = options;
  const { id, start, pickup, dropoff } = services;
  const summary = { serviceId: id, start, pickup, dropoff, driverName: drivers.name, driverPhone: drivers.phone };
  const selection: SelectedFields = { targetId, ...(variant && { variant }), details: { ...summary, ...details } };

  const getQuery = definePreparedQuery((tx, isDriver: boolean) => {
    const query = tx.select(selection).from(services).$dynamic();
    if (source && serviceId) query.innerJoin(source, joinByReference(source, serviceId, services));
    const isOwnService = isDriver ? eq(services.driverId, sql.placeholder("driverId")) : undefined;
    return query
      .leftJoin(drivers, joinByReference(services, driverId, drivers))
      .where(whereInCompany(COMPANY_PLACEHOLDER, services, where, isOwnService))
      .orderBy(start, targetId)
      .limit(MAX_ALERT_COUNT);
  });

  return async ({ tx, company, companyId, actor, now }) => {
    const values = { ...company, companyId, now, userId: actor.id, driverId: actor.driverId };
    return (await getQuery(tx, actor.role === "driver").execute(values)) as ServiceAlertRow<Details>[];
  };
}
