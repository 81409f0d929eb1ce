import { getLocalDate } from "@traslia/shared/domain/time/local-time";
import { useTranslation } from "react-i18next";
import { useToday } from "@/hooks/use-now";
import { useFormatter } from "@/services/i18n/use-formatter";
import type { Tone } from "@/theme/tokens";
import type { MapDriver } from "./use-driver-locations";

export type PositionStatus = { label: string; tone: Tone };

export function usePositionStatus(): (driver: MapDriver) => PositionStatus {
  const { t } = useTranslation();
  const { timeZone, formatTime, formatDateTime } = useFormatter();
  const today = useToday();
  return ({ position, service }) => {
    if (!position) return { label: t("live.map.noLocation"), tone: "warning" };
    // The formatter caches by instant, so seconds would add an entry for every ping.
    const at = `${position.at.slice(0, "YYYY-MM-DDTHH:mm".length)}Z`;
    if (service && !position.isStale) return { label: t("live.map.live", { time: formatTime(at) }), tone: "active" };
    const time = getLocalDate(at, timeZone) === today ? formatTime(at) : formatDateTime(at);
    return { label: t("live.map.stale", { time }), tone: "neutral" };
  };
}
