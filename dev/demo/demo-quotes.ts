import { getToday, type TenantContext } from "@traslia/api/db/tenant-context";
import { clientRepository } from "@traslia/api/repositories/customers";
import { getQuoteSummary, quoteRepository } from "@traslia/api/repositories/quotes";
import { acceptQuote, rejectQuote } from "@traslia/api/use-cases/quotes/answer-quote";
import { createQuote } from "@traslia/api/use-cases/quotes/save-quote";
import { getNetPrice } from "@traslia/shared/domain/money/vat";
import { addDays, resolveLocalTime } from "@traslia/shared/domain/time/local-time";

const AIRPORT = "Aeropuerto de Málaga (AGP)";
const VALIDITY_DAY_COUNT = 15;

/** Beyond the days that the demo books, so that an accepted quote does not make its day look booked. */
const LEAD_DAY_COUNT = 75;

const QUOTES = [
  { state: "sent", ageDays: 20, pickup: AIRPORT, dropoff: "Parador de Ronda", fare: 176, passengerCount: 3 },
  {
    state: "rejected",
    ageDays: 12,
    pickup: "Puerto de Málaga",
    dropoff: "Mezquita, Córdoba",
    fare: 264,
    passengerCount: 6,
  },
  { state: "accepted", ageDays: 8, pickup: AIRPORT, dropoff: "Club de Golf, Sotogrande", fare: 165, passengerCount: 4 },
  {
    state: "sent",
    ageDays: 4,
    pickup: "Hotel Miramar, Marbella",
    dropoff: "Alhambra, Granada",
    fare: 308,
    passengerCount: 7,
  },
  { state: "sent", ageDays: 2, pickup: AIRPORT, dropoff: "Palacio de Ferias, Málaga", fare: 49.5, passengerCount: 5 },
  {
    state: "draft",
    ageDays: 1,
    pickup: "Calle Larios, Málaga",
    dropoff: "Santa Justa, Sevilla",
    fare: 319,
    passengerCount: 2,
  },
];

/** Adds a set of quotes whenever none is waiting for an answer. */
export async function loadDemoQuotes(context: TenantContext): Promise<void> {
  if ((await getQuoteSummary(context)).sent) return;
  const { timeZone, defaultVat: vatRate } = context.company;
  const clients = (await clientRepository.listAll(context)).filter((client) => client.email);

  for (const [index, { state, ageDays, fare, ...trip }] of QUOTES.entries()) {
    const client = clients[index % clients.length]!;
    const issueDate = addDays(getToday(context), -ageDays);
    const getMorning = (dayCount: number): string =>
      resolveLocalTime(addDays(issueDate, dayCount), "09:30", timeZone)[0]!;
    const issueContext = { ...context, now: getMorning(0) };
    const { id } = await createQuote(issueContext, {
      ...trip,
      clientId: client.id,
      start: getMorning(LEAD_DAY_COUNT),
      price: getNetPrice(fare, vatRate),
      vatRate,
      validUntil: addDays(issueDate, VALIDITY_DAY_COUNT),
      notes:
        client.language === "es"
          ? "Incluye peajes y 60 minutos de espera."
          : "Includes tolls and 60 minutes of waiting.",
    });
    if (state !== "draft")
      await quoteRepository.update(context, id, { state: "sent", sentAt: issueContext.now, sentTo: client.email });
    if (state === "accepted") await acceptQuote(issueContext, id);
    if (state === "rejected") await rejectQuote(issueContext, id);
  }
}
