import type { InvoiceRunPreview } from "@traslia/shared/contract/invoice-runs";
import { Fragment, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { PagedRows } from "@/components/paged-rows";
import { Card, ListRow, Text } from "@/components/ui";
import { useOpenScreen } from "@/navigation/use-open-screen";
import { useFormatter } from "@/services/i18n/use-formatter";

type Props = { exclusions: InvoiceRunPreview["exclusions"] };

export function ExclusionsCard({ exclusions }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();
  const openScreen = useOpenScreen();
  const [expandedReason, setExpandedReason] = useState<string>();
  if (exclusions.length === 0) return null;
  return (
    <Card isFlush title={t("invoices.run.excluded")}>
      {exclusions.map(({ reason, serviceCount, services }) => (
        <Fragment key={reason}>
          <ListRow
            icon={reason === expandedReason ? "chevron-down" : "chevron-forward"}
            title={t(`invoices.run.reasons.${reason}`)}
            subtitle={reason === "already_invoiced" ? undefined : t(`invoices.run.reasonHints.${reason}`)}
            accessory={<Text variant="detail">{t("invoices.run.serviceCount", { count: serviceCount })}</Text>}
            onPress={() => setExpandedReason(reason === expandedReason ? undefined : reason)}
          />
          {reason === expandedReason && (
            <PagedRows
              items={services}
              renderRow={({ id, start, pickup, dropoff }) => (
                <ListRow
                  key={id}
                  icon="car-outline"
                  title={formatDateTime(start)}
                  subtitle={`${pickup} – ${dropoff}`}
                  onPress={() => openScreen("Service", { id })}
                />
              )}
            />
          )}
        </Fragment>
      ))}
    </Card>
  );
}
