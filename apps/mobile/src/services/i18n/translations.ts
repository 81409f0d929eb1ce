import "./plural-rules";
import { LANGUAGES, type Language } from "@traslia/shared/domain/languages";
import { getLocales } from "expo-localization";
import i18next from "i18next";
import { initReactI18next } from "react-i18next";
import type { es } from "@/locales/es";
import { usePreferencesStore } from "@/store/preferences-store";
import { useSessionStore } from "@/store/session-store";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof es };
  }
}

/** On the web, each language is a chunk of its own, which the service worker precaches. */
const LOADER_BY_LANGUAGE: Record<Language, () => Promise<typeof es>> = {
  es: async () => (await import("@/locales/es")).es,
  en: async () => (await import("@/locales/en")).en,
};

function getDeviceLanguage(): Language {
  return (
    getLocales().flatMap(({ languageCode }) => LANGUAGES.filter((language) => language === languageCode))[0] ?? "es"
  );
}

export async function initializeTranslations(): Promise<void> {
  if (i18next.isInitialized) return;
  // Screen readers on the web choose their voice from this attribute.
  i18next.on("languageChanged", (language) => globalThis.document?.documentElement.setAttribute("lang", language));
  const initialLanguage = usePreferencesStore.getState().language ?? getDeviceLanguage();
  await i18next.use(initReactI18next).init({
    lng: initialLanguage,
    resources: { [initialLanguage]: { translation: await LOADER_BY_LANGUAGE[initialLanguage]() } },
    interpolation: {
      // React renders every value as text.
      escapeValue: false,
      defaultVariables: {
        /** Selects the text of `invoices.taxName`. */
        get taxType() {
          return useSessionStore.getState().user?.company.taxType;
        },
      },
    },
  });
}

export async function setLanguage(language: Language): Promise<void> {
  i18next.addResourceBundle(language, "translation", await LOADER_BY_LANGUAGE[language]());
  usePreferencesStore.setState({ language });
  await i18next.changeLanguage(language);
}
