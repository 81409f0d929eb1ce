import type { AddressSuggestion } from "@traslia/shared/contract/addresses";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { colors, radii, shadows, sizes, spacing } from "@/theme/tokens";
import { Icon, Text, Touchable, type IconName } from "../ui";

const ICON_BY_SOURCE: Record<AddressSuggestion["source"], IconName> = {
  saved: "bookmark-outline",
  history: "time-outline",
  airport: "airplane-outline",
  municipality: "location-outline",
};

type Props = {
  suggestions: readonly AddressSuggestion[];
  activeIndex: number;
  onPressIn: () => void;
  onSelect: (address: string) => void;
};

export function SuggestionList({ suggestions, activeIndex, onPressIn, onSelect }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <View role="group" aria-label={t("tariffs.suggestions")} style={styles.list}>
      {suggestions.map(({ address, source }, index) => (
        <Touchable
          key={address}
          tabIndex={-1}
          onPressIn={onPressIn}
          onPress={() => onSelect(address)}
          style={[styles.option, index === activeIndex && styles.activeOption]}
        >
          <Icon name={ICON_BY_SOURCE[source]} size={18} color={colors.primary} />
          <Text numberOfLines={2} style={styles.address}>
            {address}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: {
    overflow: "hidden",
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.md,
    boxShadow: shadows.card,
  },
  option: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
  },
  activeOption: { backgroundColor: colors.tint },
  address: { flex: 1 },
});
