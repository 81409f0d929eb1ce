import Big from "big.js";
import type { PricedTrip, Tariff, TariffPrice } from "../../contract/tariffs";
import { roundAmount } from "../money/vat";
import { getLocalTime } from "../time/local-time";

export const DEFAULT_NIGHT_PERIOD = { nightStartTime: "22:00", nightEndTime: "06:00" };

/** The zones that contain each end of a trip, most specific first. */
export type ZonedTrip = PricedTrip & { pickupZoneIds: readonly string[]; dropoffZoneIds: readonly string[] };

type Candidate = { tariff: Tariff; basePrice: number; ranks: number[] };

/** One candidate per direction in which `tariff` covers `trip`. Lower `ranks` win, compared in order. */
function listCandidates(tariff: Tariff, trip: ZonedTrip): Candidate[] {
  const { clientId, agencyId, originZoneId, destinationZoneId } = tariff;
  if (!tariff.active || (clientId && clientId !== trip.clientId) || (agencyId && agencyId !== trip.agencyId)) return [];
  const [band] = tariff.priceBands
    .filter(({ maxPassengerCount }) => maxPassengerCount >= (trip.passengerCount ?? 1))
    .sort((left, right) => left.maxPassengerCount - right.maxPassengerCount);
  if (!band) return [];

  return (tariff.isBidirectional ? [false, true] : [false]).flatMap((isReversed) => {
    const pickupRank = trip.pickupZoneIds.indexOf(isReversed ? destinationZoneId : originZoneId);
    const dropoffRank = trip.dropoffZoneIds.indexOf(isReversed ? originZoneId : destinationZoneId);
    if (pickupRank < 0 || dropoffRank < 0) return [];
    return {
      tariff,
      basePrice: band.price,
      ranks: [!clientId, !agencyId, pickupRank + dropoffRank, isReversed].map(Number),
    };
  });
}

function compareCandidates(left: Candidate, right: Candidate): number {
  return left.ranks.map((rank, index) => rank - right.ranks[index]!).find(Boolean) ?? 0;
}

function isNightTime({ nightStartTime, nightEndTime }: Tariff, time: string): boolean {
  return nightStartTime > nightEndTime
    ? time >= nightStartTime || time < nightEndTime
    : time >= nightStartTime && time < nightEndTime;
}

/** A client's tariff takes precedence over an agency's, and that over a general one. Null if none covers `trip`. */
export function priceTrip(tariffs: readonly Tariff[], trip: ZonedTrip, timeZone: string): TariffPrice | null {
  const [candidate] = tariffs.flatMap((tariff) => listCandidates(tariff, trip)).sort(compareCandidates);
  if (!candidate) return null;

  const { tariff, basePrice } = candidate;
  const isNight = trip.start && isNightTime(tariff, getLocalTime(trip.start, timeZone));
  const nightSurcharge = new Big(basePrice).times(isNight ? tariff.nightSurchargeRate : 0).times(0.01);
  const extraLuggageCount = Math.max(0, (trip.luggageCount ?? 0) - (trip.passengerCount ?? 1));
  const extrasPrice = new Big(tariff.childSeatPrice ?? 0)
    .times(trip.childSeatCount ?? 0)
    .plus(new Big(tariff.extraLuggagePrice ?? 0).times(extraLuggageCount));
  return {
    price: roundAmount(nightSurcharge.plus(extrasPrice).plus(basePrice), 4),
    nightSurcharge: roundAmount(nightSurcharge, 4),
    extrasPrice: roundAmount(extrasPrice, 4),
    durationMinutes: tariff.durationMinutes,
    scope: (tariff.clientId && "client") || (tariff.agencyId && "agency") || "general",
  };
}
