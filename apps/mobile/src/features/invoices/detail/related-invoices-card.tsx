import type { Invoice } from "@traslia/shared/contract/invoices";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Card, joinParts, ListRow } from "@/components/ui";
import { useOpenScreen } from "@/navigation/use-open-screen";
import { useFormatter } from "@/services/i18n/use-formatter";

type Props = { invoice: Invoice };

export function RelatedInvoicesCard({ invoice: { original, successors } }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatAmount, formatDate } = useFormatter();
  const openScreen = useOpenScreen("replace");
  const references = original ? [original, ...successors] : successors;
  if (references.length === 0) return null;
  return (
    <Card isFlush icon="git-branch-outline" title={t("invoices.related")}>
      {references.map(({ id, type, fullNumber, issueDate, total }) => (
        <ListRow
          key={id}
          title={fullNumber}
          subtitle={joinParts(t(`invoices.types.${type}`), formatDate(issueDate), formatAmount(total))}
          onPress={() => openScreen("Invoice", { id })}
        />
      ))}
    </Card>
  );
}
