import { DEFAULT_TIME_ZONE } from "@traslia/shared/domain/time/local-time";
import { useTranslation } from "react-i18next";
import { useSessionStore } from "@/store/session-store";
import { getFormatter, type Formatter } from "@traslia/shared/domain/formatter";

/** Formats in the user's language and the company's time zone, never the device's. */
export function useFormatter(): Formatter {
  const { i18n } = useTranslation();
  const timeZone = useSessionStore((state) => state.user?.company.timeZone ?? DEFAULT_TIME_ZONE);
  return getFormatter(i18n.language)(timeZone);
}
