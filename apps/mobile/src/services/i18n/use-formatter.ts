import { DEFAULT_TIME_ZONE } from "@traslia/shared/domain/time/local-time";
import i18next from "i18next";
import { useSyncExternalStore } from "react";
import { useSessionStore } from "@/store/session-store";
import { getFormatter, type Formatter } from "@traslia/shared/domain/formatter";

function subscribeToLanguage(onChange: () => void): () => void {
  i18next.on("languageChanged", onChange);
  return () => i18next.off("languageChanged", onChange);
}

/** Formats in the user's language and the company's time zone, never the device's. */
export function useFormatter(): Formatter {
  // `useTranslation` copies the i18next instance on every mount, which is too slow for the rows of a list.
  const language = useSyncExternalStore(subscribeToLanguage, () => i18next.language);
  const timeZone = useSessionStore((state) => state.user?.company.timeZone ?? DEFAULT_TIME_ZONE);
  return getFormatter(language)(timeZone);
}
