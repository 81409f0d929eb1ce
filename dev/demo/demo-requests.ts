import { getToday, type TenantContext } from "@traslia/api/db/tenant-context";
import { listRequests } from "@traslia/api/repositories/transfer-requests";
import { findUserByEmail } from "@traslia/api/repositories/users";
import { acceptRequest, declineRequest } from "@traslia/api/use-cases/transfer-requests/answer-request";
import { requestChange } from "@traslia/api/use-cases/transfer-requests/submit-amendment";
import { createRequest } from "@traslia/api/use-cases/transfer-requests/submit-request";
import type { NewTransferRequest } from "@traslia/shared/contract/transfer-requests";
import { getNetPrice } from "@traslia/shared/domain/money/vat";
import { addDays, resolveLocalTime } from "@traslia/shared/domain/time/local-time";
import { DEMO_EMAILS, SECOND_PARTNER_EMAIL } from "./demo-logins";
import { loadDemoDay } from "./demo-services";

const AIRPORT = "Aeropuerto de Málaga (AGP)";
const HOTEL = "Hotel Miramar, Marbella";

type DemoRequest = Partial<NewTransferRequest> & {
  passengerName: string;
  dayOffset: number;
  time: string;
  email?: string;
  /** The gross price at which the office accepts. */
  fare?: number;
  declineReason?: string;
  requestedTime?: string;
  returnDayOffset?: number;
};

const REQUESTS: DemoRequest[] = [
  { dayOffset: -1, time: "09:15", passengerName: "Ingrid Solberg", fare: 88, flightNumber: "DY1803" },
  { dayOffset: 0, time: "10:20", passengerName: "Familia Whitmore", passengerCount: 4, luggageCount: 3, fare: 110 },
  { dayOffset: 0, time: "20:30", passengerName: "Pierre Lacombe", dropoff: "Puerto Banús, Marbella", fare: 38.5 },
  {
    dayOffset: 1,
    time: "07:00",
    passengerName: "Hanna Vogel",
    fare: 88,
    flightNumber: "LH1151",
    requestedTime: "08:30",
  },
  {
    dayOffset: 1,
    time: "17:45",
    passengerName: "Aoife Brennan",
    pickup: AIRPORT,
    dropoff: HOTEL,
    flightNumber: "EI584",
    childSeatCount: 1,
    notes: "Viaja con un bebé de diez meses.",
    returnDayOffset: 8,
  },
  {
    dayOffset: 2,
    time: "09:00",
    passengerName: "Boda Lindqvist",
    passengerCount: 34,
    dropoff: "Parador de Ronda",
    declineReason: "No tenemos vehículos suficientes esa mañana.",
  },
  {
    dayOffset: 3,
    time: "12:10",
    passengerName: "Amparo Ferrer",
    pickup: "Estación María Zambrano, Málaga",
    dropoff: "Parador de Nerja",
    externalReference: "VL-20841",
    email: SECOND_PARTNER_EMAIL,
  },
];

/** Adds a set of requests whenever none is upcoming. */
export async function loadDemoRequests(context: TenantContext): Promise<void> {
  if ((await listRequests(context, { view: "upcoming", limit: 1 })).items.length > 0) return;
  const { timeZone, defaultVat } = context.company;
  const today = getToday(context);
  const getInstant = (dayOffset: number, time: string): string =>
    resolveLocalTime(addDays(today, dayOffset), time, timeZone)[0]!;

  for (const [index, request] of REQUESTS.entries()) {
    const {
      dayOffset,
      time,
      email = DEMO_EMAILS.partner,
      fare,
      declineReason,
      requestedTime,
      returnDayOffset,
      ...fields
    } = request;
    const officeContext = { ...context, now: getInstant(fare ? -9 : -1, "18:40") };
    const partnerContext = { ...officeContext, actor: (await findUserByEmail(context, email))! };
    const { id } = await createRequest(partnerContext, {
      start: getInstant(dayOffset, time),
      pickup: HOTEL,
      dropoff: AIRPORT,
      passengerCount: 2,
      passengerPhone: `+44770090040${index}`,
      externalReference: `Hab. ${204 + 37 * index}`,
      returnTrip: returnDayOffset ? { start: getInstant(returnDayOffset, "11:00") } : null,
      ...fields,
    });
    if (fare) await acceptRequest(officeContext, id, { price: getNetPrice(fare, defaultVat) });
    if (declineReason) await declineRequest(officeContext, id, { reason: declineReason });
    if (requestedTime) await requestChange(partnerContext, id, { start: getInstant(dayOffset, requestedTime) });
  }
  for (const dayOffset of [-1, 0, 1])
    await loadDemoDay(context, addDays(today, dayOffset), (_, service) => service.transferRequestId !== null);
}
