import { insertRows } from "@traslia/api/db/bulk-write";
import { services as servicesTable, type ServiceRow } from "@traslia/api/db/schema/services";
import { vtcAttempts } from "@traslia/api/db/schema/vtc-attempts";
import type { TenantContext } from "@traslia/api/db/tenant-context";
import { getDatabase } from "@traslia/api/db/pool";
import { buildServiceAttributes } from "@traslia/api/gateways/vtc-register/build-payload-xml";
import { describeAttempt } from "@traslia/api/use-cases/vtc/describe-attempt";
import { saveVtcStates } from "@traslia/api/use-cases/vtc/save-vtc-states";
import { addMilliseconds, HOUR_MS, MINUTE_MS } from "@traslia/shared/domain/time/clock";
import { getLocalDate, getLocalTime } from "@traslia/shared/domain/time/local-time";
import { buildVtcData } from "@traslia/shared/domain/vtc/vtc-data";
import { setVtcRegistration, type VtcResponse, type VtcState } from "@traslia/shared/domain/vtc/vtc-state";
import type { LocalServer } from "../server/start-local-server";

type DemoUpdate = { service: ServiceRow; state: VtcState; attempts: (typeof vtcAttempts.$inferInsert)[] };

/** Tomorrow's evening services have failed, so that the day's run has work to do. */
function getRegistrationResponse({ now, company }: TenantContext, { start, contractNumber }: ServiceRow): VtcResponse {
  const { timeZone } = company;
  return getLocalDate(start, timeZone) > getLocalDate(now, timeZone) && getLocalTime(start, timeZone) >= "20:00"
    ? { type: "refused", resultCode: "69", errorId: "3169" }
    : { type: "accepted", reference: `7${contractNumber.replace(/^\d\d|\D/g, "")}` };
}

function buildUpdate(context: TenantContext, service: ServiceRow): DemoUpdate {
  const { companyId, now } = context;
  const { id: serviceId, start } = service;
  const update: DemoUpdate = { service, state: service.vtcState!, attempts: [] };
  const addAttempt = (instant: string, ...call: Parameters<typeof describeAttempt>): number =>
    update.attempts.push({ companyId, serviceId, at: instant < now ? instant : now, ...describeAttempt(...call) });

  const data = buildVtcData(service)!;
  if (!update.state.registration) {
    const response = getRegistrationResponse(context, service);
    if (response.type === "refused" && update.state.failure) return update;
    addAttempt(addMilliseconds(start, -12 * HOUR_MS), { operation: "register", data, delay: null }, response);
    update.state =
      response.type === "accepted"
        ? setVtcRegistration(update.state, { reference: response.reference, data })
        : { ...update.state, failure: "register_error", notBefore: null };
  }
  const { registration } = update.state;
  if (registration && !registration.isStarted && addMilliseconds(start, -10 * MINUTE_MS) <= now) {
    const { reference } = registration;
    addAttempt(start, { operation: "start", reference }, { type: "accepted", reference });
    update.state = { ...update.state, registration: { ...registration, isStarted: true } };
  }
  return update;
}

/** Writes the communications directly, because the register accepts no trip in the past. */
export async function registerDemoServices(context: TenantContext, services: readonly ServiceRow[]): Promise<void> {
  const updates = services
    .filter((service) => ["assigned", "confirmed"].includes(service.state) && buildVtcData(service))
    .map((service) => buildUpdate(context, service))
    .filter(({ attempts }) => attempts.length > 0);
  await saveVtcStates(context, updates);
  await insertRows(
    context.tx,
    vtcAttempts,
    updates.flatMap(({ attempts }) => attempts),
  );
}

/** The stand-in keeps its records in memory, so each start gives it those that the database refers to. */
export async function restoreFakeRegistry({ dependencies, vtcRegister }: LocalServer): Promise<void> {
  const rows = await getDatabase(dependencies.pool).select({ state: servicesTable.vtcState }).from(servicesTable);
  for (const { reference, data, delay, isStarted } of rows.flatMap(({ state }) => state?.registration ?? [])) {
    const attributes = buildServiceAttributes({ operation: "register", data, delay });
    const entries = Object.entries({ ...attributes, finicio: isStarted ? attributes.fprevistainicio : null });
    const definedEntries = entries.flatMap(([name, value]) => (value ? [[name, value]] : []));
    vtcRegister.registry.servicesById.set(reference, Object.fromEntries(definedEntries));
  }
}
