import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet } from "react-native";
import { colors, spacing } from "@/theme/tokens";

export function Spinner(): ReactNode {
  const { t } = useTranslation();
  return (
    <ActivityIndicator aria-label={t("common.loading")} size="large" color={colors.primary} style={styles.spinner} />
  );
}

const styles = StyleSheet.create({
  spinner: { flexGrow: 1, padding: spacing.xxl },
});
