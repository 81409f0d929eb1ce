import { findEarliestExpiry, getDocumentStatus, type DocumentExpiries } from "@traslia/shared/domain/fleet/documents";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { joinParts, Row, Text } from "@/components/ui";
import { DocumentStatusBadge } from "@/features/documents";
import { useCompany } from "@/features/settings";
import { useToday } from "@/hooks/use-now";
import { useFormatter } from "@/services/i18n/use-formatter";
import { useScreenFrame } from "@/theme/screen-frame";

type Props = { expiries: DocumentExpiries };

/** The worst status among a record's documents and, in a table, the document that has it. */
export function WorstDocumentBadge({ expiries }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { isWide } = useScreenFrame();
  const today = useToday();
  const { data: company } = useCompany();
  const document = findEarliestExpiry(expiries);
  if (!company) return null;

  return (
    <Row style={isWide && styles.cell}>
      <DocumentStatusBadge
        status={document ? getDocumentStatus(document.expiry, today, company.reminderDays) : "none"}
      />
      {isWide && document && (
        <Text variant="detail" numberOfLines={2} style={styles.document}>
          {joinParts(t(`documents.types.${document.type}`), formatDate(document.expiry))}
        </Text>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  cell: { width: "100%" },
  document: { flex: 1 },
});
