// Hermes has no Intl.PluralRules, which i18next requires.
import "intl-pluralrules";
import { LANGUAGES, type Language } from "@traslia/shared/domain/languages";
import { getLocales } from "expo-localization";
import i18next from "i18next";
import { initReactI18next } from "react-i18next";
import { en } from "@/locales/en";
import { es } from "@/locales/es";
import { usePreferencesStore } from "@/store/preferences-store";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof es };
  }
}

function getDeviceLanguage(): Language {
  return (
    getLocales().flatMap(({ languageCode }) => LANGUAGES.filter((language) => language === languageCode))[0] ?? "es"
  );
}

export async function initializeTranslations(): Promise<void> {
  if (i18next.isInitialized) return;
  // Screen readers on the web choose their voice from this attribute.
  i18next.on("languageChanged", (language) => globalThis.document?.documentElement.setAttribute("lang", language));
  await i18next.use(initReactI18next).init({
    lng: usePreferencesStore.getState().language ?? getDeviceLanguage(),
    resources: { es: { translation: es }, en: { translation: en } },
    // React renders every value as text.
    interpolation: { escapeValue: false },
  });
}

export function setLanguage(language: Language): void {
  usePreferencesStore.setState({ language });
  void i18next.changeLanguage(language);
}
