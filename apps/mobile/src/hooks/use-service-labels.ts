import type { Service } from "@traslia/shared/contract/services";
import { countPassengers } from "@traslia/shared/domain/services/passengers";
import { shortenAddress } from "@traslia/shared/domain/services/shorten-address";
import { t } from "i18next";
import { joinParts } from "@/components/ui";
import { useFormatter } from "@/services/i18n/use-formatter";

type Route = Pick<Service, "pickup" | "dropoff">;
type Load = Pick<Service, "luggageCount" | "childSeatCount">;
type Party = Pick<Service, "passengers" | "flightNumber">;

type ServiceLabels = {
  /** `AGP → Marbella` */
  describeRoute: (service: Route) => string;
  /** `12:40 · AGP → Marbella` */
  describeTrip: (service: Route & Pick<Service, "start">) => string;
  /** `5 pax · FR2542` */
  describeParty: (service: Party) => string;
  /** `3 maletas · 1 silla infantil` */
  describeLoad: (service: Load) => string;
};

function describeRoute({ pickup, dropoff }: Route): string {
  const [origin, destination] = [shortenAddress(pickup), shortenAddress(dropoff)];
  return origin === destination ? `${pickup.split(",")[0]} → ${dropoff.split(",")[0]}` : `${origin} → ${destination}`;
}

function describeParty({ passengers, flightNumber }: Party): string {
  return joinParts(`${countPassengers(passengers)} pax`, flightNumber);
}

function describeLoad({ luggageCount, childSeatCount }: Load): string {
  return joinParts(
    luggageCount ? t("services.luggageCount", { count: luggageCount }) : null,
    childSeatCount ? t("services.childSeatCount", { count: childSeatCount }) : null,
  );
}

export function useServiceLabels(): ServiceLabels {
  const { formatTime } = useFormatter();
  return {
    describeRoute,
    describeParty,
    describeLoad,
    describeTrip: (service) => joinParts(formatTime(service.start), describeRoute(service)),
  };
}
