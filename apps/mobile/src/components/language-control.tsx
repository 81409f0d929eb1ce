import type { Language } from "@traslia/shared/domain/languages";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useAction } from "@/hooks/use-action";
import { setLanguage } from "@/services/i18n/translations";
import { SegmentedControl, type Option } from "./ui";

export const LANGUAGE_OPTIONS: Option<Language>[] = [
  { value: "es", label: "Español" },
  { value: "en", label: "English" },
];

export function LanguageControl(): ReactNode {
  const { t, i18n } = useTranslation();
  const changeLanguage = useAction(setLanguage);
  return (
    <SegmentedControl
      label={t("account.language")}
      options={LANGUAGE_OPTIONS}
      value={i18n.language as Language}
      onChange={changeLanguage.run}
    />
  );
}
