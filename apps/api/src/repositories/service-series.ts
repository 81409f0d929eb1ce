import { eq, gt } from "drizzle-orm";
import { services, type ServiceRow } from "../db/schema/services";
import type { TenantContext } from "../db/tenant-context";
import { whereInCompany } from "./core/tenant-filter";

/** The services of the same series that start later, in any state. */
export async function lockFollowingServices(
  context: TenantContext,
  { seriesId, start }: ServiceRow,
): Promise<ServiceRow[]> {
  if (!seriesId) return [];
  const where = whereInCompany(context, services, eq(services.seriesId, seriesId), gt(services.start, start));
  return context.tx.select().from(services).where(where).orderBy(services.id).for("update");
}
