import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { FileThumbnail } from "@/components/files";
import { Column, Icon, Row, StatusBadge, Text, type IconName } from "@/components/ui";
import { colors, spacing } from "@/theme/tokens";

type Props = {
  icon: IconName;
  title: string;
  subtitle: string;
  fileId?: string | null;
  fileLabel: string;
  isPending?: boolean;
  action?: ReactNode;
};

/** A row of a flush `Card` whose text is never truncated. */
export function RecordRow({ icon, title, subtitle, fileId, fileLabel, isPending, action }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Row gap="md" style={styles.row}>
      <Icon name={icon} color={colors.primary} />
      <Column gap="none" isFlexible>
        <Text variant="strong">{title}</Text>
        <Text variant="detail">{subtitle}</Text>
      </Column>
      {isPending ? (
        <StatusBadge tone="neutral" icon={fileId ? "camera-outline" : "time-outline"} label={t("outbox.pending")} />
      ) : (
        fileId && <FileThumbnail fileId={fileId} label={fileLabel} />
      )}
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md, borderTopWidth: 1, borderColor: colors.border },
});
