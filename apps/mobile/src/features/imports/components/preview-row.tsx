import type { ImportRow } from "@traslia/shared/contract/imports";
import { isImportError } from "@traslia/shared/domain/imports/import-issues";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Column, joinParts, Row, StatusBadge, Text } from "@/components/ui";
import { useToday } from "@/hooks/use-now";
import { useFormatter } from "@/services/i18n/use-formatter";
import { colors, spacing, tones, type Tone } from "@/theme/tokens";
import { useRowTexts } from "../hooks/use-row-texts";

export const TONE_BY_ROW_STATUS: Record<ImportRow["status"], Tone> = {
  new: "success",
  changed: "active",
  cancelled: "pending",
  unchanged: "neutral",
  invalid: "error",
};

type Props = { row: ImportRow };

export function PreviewRow({ row }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatAmount, formatDate, formatTime } = useFormatter();
  const { describeChange, describeIssue, describeNewValue } = useRowTexts();
  const { sheetName, rowNumber, status, label, trip, issues, changes = [], conflicts = [], newValues = [] } = row;
  const currentYear = useToday().slice(0, 4);
  const dateStyle = trip?.start.startsWith(currentYear) ? "short" : "numeric";
  const notes = [
    ...changes.map((change) => ({ tone: tones.active, text: describeChange(change, "change") })),
    ...conflicts.map((conflict) => ({ tone: tones.warning, text: describeChange(conflict, "conflict") })),
    ...issues.map((issue) => ({
      tone: isImportError(issue) ? tones.error : tones.warning,
      text: describeIssue(issue),
    })),
  ];

  return (
    <Column gap="xs" style={styles.row}>
      <Row>
        <Text variant="strong" style={styles.title}>
          {joinParts(trip && `${formatDate(trip.start, dateStyle)} ${formatTime(trip.start)}`, label) ||
            t("imports.row", { rowNumber })}
        </Text>
        <StatusBadge tone={TONE_BY_ROW_STATUS[status]} label={t(`imports.statuses.${status}`)} />
      </Row>
      {trip && <Text>{`${trip.pickup} → ${trip.dropoff}`}</Text>}
      {newValues.length > 0 && <Text>{joinParts(...newValues.map(describeNewValue))}</Text>}
      <Text variant="detail">
        {joinParts(
          sheetName,
          t("imports.row", { rowNumber }),
          trip?.externalReference,
          trip?.passengerCount !== undefined && `${trip.passengerCount} pax`,
          trip?.flightNumber,
          trip?.price !== undefined &&
            t(trip.isTariffPrice ? "imports.tariffPrice" : "imports.netPrice", { amount: formatAmount(trip.price) }),
        )}
      </Text>
      {notes.map(({ tone, text }) => (
        <Text key={text} variant="detail" color={tone.text}>
          {text}
        </Text>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md, borderTopWidth: 1, borderColor: colors.border },
  title: { flex: 1 },
});
