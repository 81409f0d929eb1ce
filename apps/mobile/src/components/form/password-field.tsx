import { useState, type ReactNode } from "react";
import type { FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Button } from "../ui";
import { inputStyles } from "../ui/text-input";
import type { FieldProps } from "./field-frame";
import { TextField } from "./text-field";

type Props<Values extends FieldValues> = FieldProps<Values> & {
  autoComplete: "current-password" | "new-password" | "off";
};

export function PasswordField<Values extends FieldValues>(props: Props<Values>): ReactNode {
  const { t } = useTranslation();
  const [isVisible, setVisible] = useState(false);
  const toggleButton = (
    <Button
      isIconOnly
      variant="plain"
      icon={isVisible ? "eye-off-outline" : "eye-outline"}
      label={t(isVisible ? "common.hide" : "common.show")}
      onPress={() => setVisible(!isVisible)}
      style={inputStyles.button}
    />
  );
  return <TextField {...props} kind="password" secureTextEntry={!isVisible} accessory={toggleButton} />;
}
