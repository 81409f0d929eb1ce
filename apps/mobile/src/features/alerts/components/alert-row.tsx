import { getAlertKind } from "@traslia/shared/contract/alert-kinds";
import { type Alert } from "@traslia/shared/contract/alerts";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button, Column, ContactButtons, Icon, Row, Text, Touchable } from "@/components/ui";
import { useAction } from "@/hooks/use-action";
import { colors, radii, spacing, tones } from "@/theme/tokens";
import { dismissAlert } from "../dismiss-alert";
import { useAlertViewBuilder } from "../hooks/use-alert-view-builder";

const TONE_BY_SEVERITY = { critical: tones.error, warning: tones.warning, info: tones.active };

type Props = { alert: Alert };

/** A row of a flush `Card`. */
export function AlertRow({ alert }: Props): ReactNode {
  const { t } = useTranslation();
  const { icon, title, description, note, phone, openTarget } = useAlertViewBuilder()(alert);
  const { severity, isDismissible } = getAlertKind(alert.kind);
  const tone = TONE_BY_SEVERITY[severity];
  const dismissal = useAction(() => dismissAlert(alert.id));

  return (
    <Row role="group" aria-label={title} isWrapping gap="none" style={styles.row}>
      <Touchable onPress={openTarget} style={styles.content}>
        <View style={[styles.icon, { backgroundColor: tone.fill, borderColor: tone.border }]}>
          <Icon name={icon} color={tone.text} />
        </View>
        <Column gap="none" isFlexible>
          <Text variant="strong">{title}</Text>
          <Text variant="detail">{description}</Text>
          {Boolean(note) && (
            <Text variant="label" color={tone.text} numberOfLines={3}>
              {note}
            </Text>
          )}
        </Column>
      </Touchable>
      {(Boolean(phone) || isDismissible) && (
        <Row style={styles.actions}>
          <ContactButtons phone={phone} />
          {isDismissible && (
            <Button
              isIconOnly
              icon="checkmark"
              label={t("alerts.dismiss")}
              isLoading={dismissal.isPending}
              onPress={dismissal.run}
            />
          )}
        </Row>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: "flex-end", borderTopWidth: 1, borderColor: colors.border },
  content: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 230,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    padding: spacing.md,
    paddingLeft: spacing.lg,
  },
  icon: { padding: spacing.sm, borderWidth: 1, borderRadius: radii.sm },
  actions: { paddingRight: spacing.md, paddingVertical: spacing.sm },
});
