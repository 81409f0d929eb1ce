import { DEFAULT_TIME_ZONE } from "@traslia/shared/domain/time/local-time";
import { useSessionStore } from "@/store/session-store";
import { getFormatter, type Formatter } from "@traslia/shared/domain/formatter";
import { useLanguage } from "./use-language";

/** Formats in the user's language and the company's time zone, never the device's. */
export function useFormatter(): Formatter {
  const language = useLanguage();
  const timeZone = useSessionStore((state) => state.user?.company.timeZone ?? DEFAULT_TIME_ZONE);
  return getFormatter(language)(timeZone);
}
