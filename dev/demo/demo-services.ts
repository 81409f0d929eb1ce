import type { ServiceRow } from "@traslia/api/db/schema/services";
import { getToday, type TenantContext } from "@traslia/api/db/tenant-context";
import { agencyRepository, clientRepository } from "@traslia/api/repositories/customers";
import { driverRepository } from "@traslia/api/repositories/drivers";
import { listServices } from "@traslia/api/repositories/service-lists";
import { vehicleRepository } from "@traslia/api/repositories/vehicles";
import { createServices } from "@traslia/api/use-cases/services/create-services";
import { editServices } from "@traslia/api/use-cases/services/edit-services";
import { MAX_PAGE_SIZE } from "@traslia/shared/contract/core/page";
import { isBlockingIssue } from "@traslia/shared/domain/assignment/check-assignment";
import { rankCandidates } from "@traslia/shared/domain/assignment/rank-candidates";
import { buildSchedule } from "@traslia/shared/domain/assignment/schedule";
import { indexById } from "@traslia/shared/domain/collections";
import { addMilliseconds, HOUR_MS } from "@traslia/shared/domain/time/clock";
import { addDays, getStartOfDay } from "@traslia/shared/domain/time/local-time";
import { advanceDemoServices } from "./demo-driver-actions";
import { registerDemoServices } from "./demo-vtc";
import { generateBooking } from "./generate-bookings";
import { createRandom } from "./random";

const PLANNED_DAY_COUNT = 2;
const UNASSIGNED_SERVICE_INTERVAL = 7;

/** `context` at `hour` o'clock on `date`, unless that is in the future. */
function backdateContext(context: TenantContext, date: string, hour: number): TenantContext {
  const instant = addMilliseconds(getStartOfDay(date, context.company.timeZone), hour * HOUR_MS);
  return instant < context.now ? { ...context, now: instant } : context;
}

async function createBookings(context: TenantContext, date: string): Promise<ServiceRow[]> {
  const random = createRandom(date);
  const agencies = await agencyRepository.listAll(context);
  const clients = await clientRepository.listAll(context);
  const bookings = Array.from({ length: random.pickInteger(37, 43) }, () => {
    const booking = generateBooking(random, date);
    if (random.pickBoolean(40)) return booking;
    const payer = random.pickBoolean(75)
      ? { agencyId: random.pickItem(agencies).id, externalReference: String(random.pickInteger(480_000, 499_999)) }
      : { clientId: random.pickItem(clients).id, kind: "vtc" as const };
    return { ...booking, ...payer, paymentMethod: "account" as const };
  });
  return createServices(
    context,
    bookings.sort((left, right) => left.start.localeCompare(right.start)),
  );
}

async function assignServices(context: TenantContext, services: ServiceRow[], drafts: ServiceRow[]): Promise<void> {
  const { company } = context;
  const fleet = {
    driversById: indexById(await driverRepository.listAll(context)),
    vehiclesById: indexById(await vehicleRepository.listAll(context)),
    settings: company,
    timeZone: company.timeZone,
    today: getToday(context),
  };
  const scheduledServices = services.filter((service) => service.state !== "draft");
  const edits = drafts.flatMap((service) => {
    const [candidate] = rankCandidates(service, "driver", { ...fleet, schedule: buildSchedule(scheduledServices) });
    if (!candidate || candidate.issues.some(isBlockingIssue)) return [];
    const changes = { driverId: candidate.driverId, vehicleId: candidate.vehicleId };
    scheduledServices.push({ ...service, ...changes });
    return [{ service, changes, action: "update" as const }];
  });
  await editServices(context, edits);
}

function isDueForAssignment({ now }: TenantContext, service: ServiceRow, index: number): boolean {
  return service.start < now || index % UNASSIGNED_SERVICE_INTERVAL !== 3;
}

/** Books `date` if it is empty, then assigns and drives its services as far as the current time implies. */
export async function loadDemoDay(
  context: TenantContext,
  date: string,
  shouldAssign = isDueForAssignment,
): Promise<void> {
  const listDay = async (from = date): Promise<ServiceRow[]> =>
    (await listServices(context, { from, to: date, limit: MAX_PAGE_SIZE })).items;
  const storedServices = await listDay();
  const services =
    storedServices.length > 0
      ? storedServices
      : await createBookings(backdateContext(context, addDays(date, -6), 11), date);
  if (date >= addDays(getToday(context), PLANNED_DAY_COUNT)) return;

  const drafts = services.filter(
    (service, index) => service.state === "draft" && service.version === 1 && shouldAssign(context, service, index),
  );
  await assignServices(backdateContext(context, addDays(date, -1), 18), await listDay(addDays(date, -1)), drafts);
  await registerDemoServices(context, await listDay());
  await advanceDemoServices(context, await listDay());
}
