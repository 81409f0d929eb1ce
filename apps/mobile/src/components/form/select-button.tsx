import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { colors } from "@/theme/tokens";
import { Icon, Text, Touchable } from "../ui";
import { inputStyles } from "../ui/text-input";

type Props = {
  label: string;
  valueLabel: string | undefined;
  isEmpty: boolean;
  isDisabled?: boolean;
  isInvalid?: boolean;
  onPress: () => void;
};

export function SelectButton({ label, valueLabel, isEmpty, isDisabled, isInvalid, onPress }: Props): ReactNode {
  const { t } = useTranslation();
  const text = valueLabel ?? t("common.select");
  return (
    <Touchable
      aria-label={`${label}: ${text}`}
      disabled={isDisabled}
      onPress={onPress}
      style={[inputStyles.frame, isInvalid && inputStyles.invalid]}
    >
      <Text color={isEmpty ? colors.muted : colors.text} numberOfLines={1} style={styles.value}>
        {text}
      </Text>
      <Icon name="chevron-down" size={16} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  value: { flexGrow: 1, flexShrink: 1 },
});
