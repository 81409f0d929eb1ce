import type { Agency } from "@traslia/shared/contract/agencies";
import { indexById } from "@traslia/shared/domain/collections";
import { formatPhone } from "@traslia/shared/domain/input/normalize-phone";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { RecordListScreen } from "@/components/records";
import { StatusBadge } from "@/components/ui";
import { useOpenScreen } from "@/navigation/use-open-screen";
import { useFormatter } from "@/services/i18n/use-formatter";
import { useAgencies, useClients } from "../hooks/use-customers";

export function AgenciesScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatPercentage } = useFormatter();
  const openScreen = useOpenScreen();
  const clientsById = indexById(useClients().data ?? []);
  const formatRate = (agency: Agency): string => formatPercentage(agency.commissionRate);

  return (
    <RecordListScreen
      query={useAgencies()}
      icon="business-outline"
      texts={t("customers.agencies", { returnObjects: true })}
      onOpen={(id) => openScreen("Agency", { id })}
      getSearchValues={({ name, email, phone }) => [name, email, phone]}
      getCardContent={(agency) => ({
        title: agency.name,
        subtitle: agency.email,
        accessory: <StatusBadge tone="neutral" label={formatRate(agency)} />,
      })}
      columns={[
        { title: t("fields.name"), flex: 2, renderCell: ({ name }) => name },
        {
          title: t("customers.billingClient"),
          flex: 2,
          renderCell: ({ billingClientId }) =>
            billingClientId ? (
              clientsById.get(billingClientId)?.name
            ) : (
              <StatusBadge tone="warning" label={t("services.noClient")} />
            ),
        },
        { title: t("fields.email"), flex: 2, renderCell: ({ email }) => email },
        { title: t("fields.phone"), renderCell: ({ phone }) => formatPhone(phone) },
        { title: t("customers.commissionRate"), isNumeric: true, renderCell: formatRate },
      ]}
    />
  );
}
