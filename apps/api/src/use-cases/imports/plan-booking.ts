import { randomUUID } from "node:crypto";
import type { Booking } from "@traslia/shared/contract/bookings";
import type { ImportOptions, ImportRow } from "@traslia/shared/contract/imports";
import { pickChangedFields } from "@traslia/shared/domain/changed-fields";
import type { KnownBooking } from "@traslia/shared/domain/imports/match-bookings";
import { getMergeBase, mergeBooking, toServiceFields } from "@traslia/shared/domain/imports/merge-booking";
import { getNetPrice } from "@traslia/shared/domain/money/vat";
import type { ServiceRow } from "../../db/schema/services";
import type { TripPricer } from "../tariffs/load-trip-pricer";

const PRICED_FIELDS = ["start", "pickup", "dropoff", "passengerCount", "childSeatCount", "luggageCount"];

export type KnownService = KnownBooking & { service: ServiceRow; isTariffPrice: boolean };

export type Pricing = ImportOptions & { priceTrip: TripPricer; defaultVat: number };

/** `booking` is the listed one with its net price. Without `service`, a service is created with `id`. */
export type BookingWrite = {
  id: string;
  booking: Booking;
  isTariffPrice: boolean;
  service?: ServiceRow;
  changes?: Partial<ServiceRow>;
};

export type BookingPlan = Pick<ImportRow, "status" | "issues" | "changes" | "conflicts" | "trip"> & {
  write?: BookingWrite;
};

function getListedNetPrice({ price }: Booking, { pricesIncludeVat }: Pricing, vatRate: number): number | undefined {
  return price !== undefined && pricesIncludeVat ? getNetPrice(price, vatRate) : price;
}

function toChangedValues(changes: ImportRow["changes"] = []): Partial<Booking> {
  return Object.fromEntries(changes.map(({ field, to }) => [field, to]));
}

function planCreation(listed: Booking, pricing: Pricing): BookingPlan {
  const { agencyId, clientId, priceTrip, defaultVat } = pricing;
  const price = getListedNetPrice(listed, pricing, defaultVat) ?? priceTrip({ ...listed, agencyId, clientId })?.price;
  const booking = { ...listed, price };
  const isTariffPrice = listed.price === undefined;
  return {
    status: listed.isCancelled ? "cancelled" : "new",
    issues: [],
    trip: { ...booking, isTariffPrice },
    write: { id: randomUUID(), booking: { ...booking, passengerCount: listed.passengerCount ?? 1 }, isTariffPrice },
  };
}

/** A tariff prices the trip again only if the list changes it, so that editing a tariff changes no service. */
function planUpdate(listed: Booking, known: KnownService, pricing: Pricing): BookingPlan {
  const { service, current, imported } = known;
  const tripChanges = toChangedValues(mergeBooking(listed, known).changes);
  const currentTrip = { ...current, agencyId: service.agencyId, clientId: service.clientId };
  const hasTripChanged = PRICED_FIELDS.some((field) => field in tripChanges);
  const tariffPrice = hasTripChanged ? pricing.priceTrip({ ...currentTrip, ...tripChanges }) : null;
  const isTariffPrice = known.isTariffPrice && listed.price === undefined;
  const booking = {
    ...listed,
    price: isTariffPrice ? tariffPrice?.price : getListedNetPrice(listed, pricing, service.vatRate),
  };

  const { changes, conflicts } = mergeBooking(booking, known);
  const values = toChangedValues(changes);
  const hasTariffDuration =
    hasTripChanged && service.durationMinutes === (pricing.priceTrip(currentTrip)?.durationMinutes ?? null);
  const serviceChanges = {
    ...toServiceFields(values, service.passengers),
    ...(hasTariffDuration && { durationMinutes: tariffPrice?.durationMinutes ?? null }),
  };
  const base = getMergeBase(known);
  const listChanges = pickChangedFields(base, booking);
  return {
    status: changes.length > 0 ? "changed" : "unchanged",
    issues: [],
    changes,
    conflicts: conflicts.filter(({ field }) => field !== "price" || !isTariffPrice),
    trip: { ...current, ...values },
    write:
      imported && Object.keys(listChanges).length === 0
        ? undefined
        : {
            id: service.id,
            booking: { ...base, ...listChanges },
            isTariffPrice,
            service,
            changes: changes.length > 0 ? serviceChanges : undefined,
          },
  };
}

/** What importing `listed` does to the service that it matches, if any. */
export function planBooking(listed: Booking, known: KnownService | undefined, pricing: Pricing): BookingPlan {
  if (!known) return planCreation(listed, pricing);

  const { service, current, imported, isTariffPrice } = known;
  const unchangedPlan: BookingPlan = { status: "unchanged", issues: [], trip: current };
  if (current.isCancelled) {
    if (listed.isCancelled) return unchangedPlan;
    return imported?.isCancelled
      ? { ...planCreation(listed, pricing), issues: [{ code: "BOOKING_REINSTATED" }] }
      : { ...unchangedPlan, issues: [{ code: "CANCELLED_BY_OFFICE" }] };
  }

  const plan: BookingPlan = listed.isCancelled
    ? { ...unchangedPlan, status: "cancelled", write: { id: service.id, booking: listed, isTariffPrice, service } }
    : planUpdate(listed, known, pricing);
  const isLocked = service.state === "started" || service.state === "closed" || service.invoiceId !== null;
  if (!isLocked) return plan;
  return plan.status === "unchanged" ? unchangedPlan : { ...unchangedPlan, issues: [{ code: "SERVICE_LOCKED" }] };
}
