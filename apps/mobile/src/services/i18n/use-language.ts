import type { Language } from "@traslia/shared/domain/languages";
import i18next from "i18next";
import { useSyncExternalStore } from "react";

function subscribeToLanguage(onChange: () => void): () => void {
  i18next.on("languageChanged", onChange);
  return () => i18next.off("languageChanged", onChange);
}

/** `useTranslation` copies the i18next instance on every mount, which is too slow for the rows of a list. */
export function useLanguage(): Language {
  return useSyncExternalStore(subscribeToLanguage, () => i18next.language as Language);
}
