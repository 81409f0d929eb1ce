import type { Language } from "@traslia/shared/domain/languages";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useAction } from "@/hooks/use-action";
import { setLanguage } from "@/services/i18n/translations";
import { useLanguage } from "@/services/i18n/use-language";
import { SegmentedControl, type Option } from "./ui";

export const LANGUAGE_OPTIONS: Option<Language>[] = [
  { value: "es", label: "Español" },
  { value: "en", label: "English" },
];

export function LanguageControl(): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const changeLanguage = useAction(setLanguage);
  return (
    <SegmentedControl
      label={t("account.language")}
      options={LANGUAGE_OPTIONS}
      value={language}
      onChange={changeLanguage.run}
    />
  );
}
