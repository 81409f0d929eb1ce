import type { Invoice } from "@traslia/shared/contract/invoices";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Card, Column, Text } from "@/components/ui";

type Props = { invoice: Invoice };

export function HashesCard({ invoice }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Card icon="finger-print-outline" title={t("invoices.chain")}>
      {(["hash", "prevHash"] as const).map((field) => (
        <Column key={field} gap="none">
          <Text variant="label">{t(`invoices.${field}`)}</Text>
          <Text selectable testID={field} variant="caption">
            {invoice[field] || t("invoices.firstInChain")}
          </Text>
        </Column>
      ))}
    </Card>
  );
}
