import type { Quote } from "@traslia/shared/contract/quotes";
import { assertQuoteAction } from "@traslia/shared/domain/quotes/quote-states";
import type { TenantContext } from "../../db/tenant-context";
import { clientRepository } from "../../repositories/customers";
import { isRepeatedRequest } from "../../repositories/processed-requests";
import { applyExpiry, quoteRepository } from "../../repositories/quotes";
import { createServices } from "../services/create-services";

/** Idempotent with any request id: the row lock serialises callers, and an accepted quote never changes again. */
export async function acceptQuote(context: TenantContext, id: string): Promise<Quote> {
  const quote = applyExpiry(context, await quoteRepository.lock(context, id));
  if (quote.state === "accepted") return quote;
  assertQuoteAction(quote, "accept");

  const { kind, start, pickup, dropoff, price, vatRate, clientId, agencyId, passengerName, passengerCount } = quote;
  const client = await clientRepository.get(context, clientId);
  const passengers = [{ name: passengerName ?? client.name, phone: client.phone, count: passengerCount }];
  // The quote's conditions may name prices, which a driver must not see.
  const officeNotes = quote.notes;
  await createServices(context, [
    { kind, start, pickup, dropoff, price, vatRate, clientId, agencyId, passengers, officeNotes, quoteId: id },
  ]);
  return quoteRepository.update(context, id, { state: "accepted" });
}

export async function rejectQuote(context: TenantContext, id: string, requestId?: string): Promise<Quote> {
  const quote = applyExpiry(context, await quoteRepository.lock(context, id));
  if ((await isRepeatedRequest(context, requestId)) || quote.state === "rejected") return quote;
  assertQuoteAction(quote, "reject");
  return quoteRepository.update(context, id, { state: "rejected" });
}
