import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { TextInput, type TextInputProps } from "./text-input";

type Props = Partial<TextInputProps>;

export function SearchInput(props: Props): ReactNode {
  const { t } = useTranslation();
  const label = props.label ?? t("common.search");
  return (
    <TextInput
      icon="search-outline"
      placeholder={label}
      inputMode="search"
      autoCapitalize="none"
      autoCorrect={false}
      maxLength={60}
      {...props}
      label={label}
    />
  );
}
