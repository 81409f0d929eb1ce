import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { colors } from "@/theme/tokens";
import { Icon, Text, Touchable, type Option } from "../ui";
import { inputStyles } from "../ui/text-input";
import { OptionDialog } from "./option-dialog";

type Props<Value> = {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  isDisabled?: boolean;
  isInvalid?: boolean;
};

export function Select<Value>({ label, options, value, onChange, isDisabled, isInvalid }: Props<Value>): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const valueLabel = options.find((option) => option.value === value)?.label ?? t("common.select");

  function selectValue(nextValue: Value): void {
    setOpen(false);
    onChange(nextValue);
  }

  return (
    <>
      <Touchable
        aria-label={`${label}: ${valueLabel}`}
        disabled={isDisabled}
        onPress={() => setOpen(true)}
        style={[inputStyles.frame, isInvalid && inputStyles.invalid]}
      >
        <Text color={value === null ? colors.muted : colors.text} numberOfLines={1} style={styles.value}>
          {valueLabel}
        </Text>
        <Icon name="chevron-down" size={16} />
      </Touchable>
      {isOpen && (
        <OptionDialog
          title={label}
          options={options}
          value={value}
          onSelect={selectValue}
          onDismiss={() => setOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  value: { flexGrow: 1, flexShrink: 1 },
});
