import type { FleetDocument } from "@traslia/shared/contract/documents";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { FileThumbnail } from "@/components/files";
import { Button, joinParts, Row, Text, Touchable } from "@/components/ui";
import { useToday } from "@/hooks/use-now";
import { describeExpiry } from "@/services/i18n/describe-fleet";
import { useFormatter } from "@/services/i18n/use-formatter";
import { colors, spacing } from "@/theme/tokens";
import { DocumentStatusBadge } from "./document-status-badge";

type Props = { document: FleetDocument; onPress?: () => void; onRenew?: () => void };

/** A row of a flush `Card`. */
export function DocumentRow({ document, onPress, onRenew }: Props): ReactNode {
  const { t } = useTranslation();
  const expiryText = describeExpiry(document.expiry, useToday(), useFormatter());
  const { type, status, number, authorizationKind, fileId } = document;
  const name = t(`documents.types.${type}`);
  const reference = joinParts(authorizationKind && t(`documents.authorizationKinds.${authorizationKind}`), number);
  const Container = onPress ? Touchable : View;

  return (
    <Row role="group" aria-label={name} style={styles.row}>
      <Container onPress={onPress} style={styles.content}>
        <Row isWrapping style={styles.heading}>
          <Text variant="strong">{name}</Text>
          <DocumentStatusBadge status={status} />
        </Row>
        <Text variant="detail">{expiryText}</Text>
        {Boolean(reference) && <Text variant="detail">{reference}</Text>}
      </Container>
      {fileId && <FileThumbnail fileId={fileId} label={name} />}
      {onRenew && status !== "superseded" && (
        <Button variant={status === "valid" ? "plain" : "secondary"} label={t("documents.renew")} onPress={onRenew} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 72, paddingRight: spacing.md, borderTopWidth: 1, borderColor: colors.border },
  content: { flex: 1, paddingVertical: spacing.md, paddingLeft: spacing.lg },
  heading: { rowGap: 0 },
});
