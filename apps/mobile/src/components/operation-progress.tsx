import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { ProgressBar } from "react-native-paper";
import type { OperationControl } from "@/hooks/use-operation";
import { colors, radii, spacing } from "@/theme/tokens";
import { Button, Column, Row, Text } from "./ui";

type Props = { operation: OperationControl; label: string };

/** Renders nothing unless `operation` is running. */
export function OperationProgress({ operation: { progress, cancel }, label }: Props): ReactNode {
  const { t } = useTranslation();
  if (progress === null) return null;
  return (
    <Row gap="md">
      <Column gap="xs" isFlexible>
        <Text variant="label">{`${label} · ${Math.floor(progress * 100)} %`}</Text>
        <View style={styles.track}>
          <ProgressBar aria-label={label} progress={progress} color={colors.primary} style={styles.track} />
        </View>
      </Column>
      <Button label={t("common.cancel")} onPress={cancel} />
    </Row>
  );
}

const styles = StyleSheet.create({
  track: { height: spacing.sm, borderRadius: radii.pill, backgroundColor: colors.border },
});
