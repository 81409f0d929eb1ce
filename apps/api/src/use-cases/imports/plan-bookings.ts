import type { Booking } from "@traslia/shared/contract/bookings";
import type { ImportOptions, ImportRow } from "@traslia/shared/contract/imports";
import { checkAssignment, isBlockingIssue } from "@traslia/shared/domain/assignment/check-assignment";
import { indexById } from "@traslia/shared/domain/collections";
import { getBookingKeys } from "@traslia/shared/domain/imports/booking-keys";
import { toBooking } from "@traslia/shared/domain/imports/merge-booking";
import type { ParsedRow } from "@traslia/shared/domain/imports/row-reader";
import { getStartOfDay } from "@traslia/shared/domain/time/local-time";
import { mapInBatches } from "../../concurrency/map-in-batches";
import { getToday, type TenantContext } from "../../db/tenant-context";
import { listCandidateServiceIds, listImportedBookings } from "../../repositories/imported-bookings";
import { getServices, lockServices } from "../../repositories/services";
import { runInWorker } from "../../workers/run-in-worker";
import { loadAssignmentContext } from "../services/load-assignment-context";
import { loadTripPricer } from "../tariffs/load-trip-pricer";
import { planBooking, type BookingPlan, type BookingWrite, type KnownService } from "./plan-booking";

type PlanOptions = ImportOptions & { isLocking?: boolean };

async function loadKnownServices(
  context: TenantContext,
  bookings: readonly Booking[],
  { agencyId = null, isLocking }: PlanOptions,
): Promise<KnownService[]> {
  const ids = await listCandidateServiceIds(context, agencyId, bookings);
  // Sorted, so that the batches lock rows in the same order as one statement would.
  return mapInBatches(ids.sort(), async (batchIds) => {
    const services = await (isLocking ? lockServices : getServices)(context, batchIds);
    const importedBookings = indexById(await listImportedBookings(context, batchIds));
    return services.map((service) => {
      const { booking = null, isTariffPrice = false } = importedBookings.get(service.id) ?? {};
      return { service, current: toBooking(service), imported: booking, isTariffPrice };
    });
  });
}

async function matchServices(
  { companyId, company: { timeZone } }: TenantContext,
  bookings: Booking[],
  services: readonly KnownService[],
): Promise<Map<Booking, KnownService | undefined>> {
  if (services.length === 0) return new Map();
  const knownBookings = services.map(({ current, imported }, index) => ({ current, imported, index }));
  const indexes = await runInWorker(companyId, "findMatchIndexes", { bookings, knownBookings, timeZone });
  return new Map(bookings.map((booking, index) => [booking, services[indexes[index]!]]));
}

/** A new start at which the assigned driver or vehicle is blocked would make `editServices` refuse the whole list. */
async function rejectBlockedChanges(context: TenantContext, plans: readonly BookingPlan[]): Promise<void> {
  const movedServices = plans.flatMap((plan) => {
    const { service, changes } = plan.write ?? {};
    return service && changes?.start ? { ...service, ...changes, plan } : [];
  });
  const assignmentContext = await loadAssignmentContext(context, movedServices);
  for (const service of movedServices) {
    if (checkAssignment(service, assignmentContext).some(isBlockingIssue))
      Object.assign(service.plan, {
        status: "invalid",
        issues: [{ code: "ASSIGNMENT_BLOCKED" }],
        write: undefined,
      } satisfies BookingPlan);
  }
}

/** Costs a fixed number of queries per batch. */
export async function planBookings(
  context: TenantContext,
  parsedRows: readonly ParsedRow<Booking>[],
  options: PlanOptions,
): Promise<{ rows: ImportRow[]; writes: BookingWrite[] }> {
  const { timeZone, defaultVat } = context.company;
  const bookings = parsedRows.flatMap(({ values }) => values ?? []);
  const knownServices = await loadKnownServices(context, bookings, options);
  const ownServices = knownServices.filter(({ service }) => service.agencyId === (options.agencyId ?? null));
  const matches = await matchServices(context, bookings, ownServices);
  const priceTrip = await loadTripPricer(context, [...bookings, ...ownServices.map(({ current }) => current)]);
  const pricing = { ...options, priceTrip, defaultVat };

  const matchedServices = new Set(matches.values());
  const contractNumbersByTrip = new Map(
    knownServices
      .filter((known) => !matchedServices.has(known) && !known.current.isCancelled)
      .map(({ current, service }) => [getBookingKeys(current, timeZone).trip, service.contractNumber]),
  );
  const startOfToday = getStartOfDay(getToday(context), timeZone);

  function planRow({ values: booking, ...row }: ParsedRow<Booking>): ImportRow & BookingPlan {
    if (!booking) return { ...row, status: "invalid" };
    const plan = planBooking(booking, matches.get(booking), pricing);
    if (plan.status === "new") {
      const contractNumber = contractNumbersByTrip.get(getBookingKeys(booking, timeZone).trip);
      if (contractNumber) plan.issues.push({ code: "POSSIBLE_DUPLICATE", params: { contractNumber } });
      if (booking.start < startOfToday) plan.issues.push({ code: "START_IN_PAST" });
    }
    return { ...row, ...plan, issues: [...row.issues, ...plan.issues] };
  }
  const plans = await mapInBatches(parsedRows, (batch) => batch.map(planRow));
  await rejectBlockedChanges(context, plans);
  return { rows: plans, writes: plans.flatMap(({ write }) => write ?? []) };
}
