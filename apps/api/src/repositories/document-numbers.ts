import { toZonedDateTime } from "@traslia/shared/domain/time/local-time";
import type { TenantContext } from "../db/tenant-context";
import { allocateNumbers } from "./counters";

/** Consecutive numbers such as `P-2027-00001`, which restart each year and sort as text. */
export async function allocateDocumentNumbers(
  context: TenantContext,
  prefix: string,
  count: number,
): Promise<string[]> {
  const series = `${prefix}-${toZonedDateTime(context.now, context.company.timeZone).year}`;
  const firstNumber = await allocateNumbers(context, `document:${series}`, count);
  return Array.from({ length: count }, (_, index) => `${series}-${String(firstNumber + index).padStart(5, "0")}`);
}
