import { useEffect, useMemo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { getReferenceId, reportError } from "@/services/error-reports";
import { describeError } from "@/services/i18n/describe-error";
import { radii, spacing, tones } from "@/theme/tokens";
import { Button, Column, Icon, Row, Text } from "../ui";

type Props = { error: unknown; screenName: string; onRetry: () => void };

/** Shows a fault with its reference, and logs it under that reference. */
export function ErrorPanel({ error, screenName, onRetry }: Props): ReactNode {
  const { t } = useTranslation();
  const referenceId = useMemo(() => getReferenceId(error), [error]);
  useEffect(() => reportError(error, referenceId, screenName), [error, referenceId, screenName]);

  return (
    <Column role="alert" gap="sm" style={styles.panel}>
      <Row>
        <Icon name="alert-circle" color={tones.error.text} />
        <Text variant="subheading" color={tones.error.text}>
          {t("common.failureTitle")}
        </Text>
      </Row>
      <Text>{describeError(error)}</Text>
      <Text selectable variant="detail">
        {t("common.failureReference", { referenceId })}
      </Text>
      <Button icon="refresh" label={t("common.retry")} onPress={onRetry} style={styles.retryButton} />
    </Column>
  );
}

const styles = StyleSheet.create({
  panel: {
    padding: spacing.lg,
    backgroundColor: tones.error.fill,
    borderWidth: 1,
    borderColor: tones.error.border,
    borderRadius: radii.lg,
  },
  retryButton: { alignSelf: "flex-start" },
});
