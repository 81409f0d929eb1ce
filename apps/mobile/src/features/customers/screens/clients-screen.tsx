import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { RecordListScreen } from "@/components/records";
import { joinParts } from "@/components/ui";
import { useOpenScreen } from "@/navigation/use-open-screen";
import { useClients } from "../hooks/use-customers";

export function ClientsScreen(): ReactNode {
  const { t } = useTranslation();
  const openScreen = useOpenScreen();
  return (
    <RecordListScreen
      query={useClients()}
      icon="person-outline"
      texts={t("customers.clients", { returnObjects: true })}
      onOpen={(id) => openScreen("Client", { id })}
      onImport={() => openScreen("Import", { kind: "clients" })}
      getSearchValues={({ name, taxId, email, phone }) => [name, taxId, email, phone]}
      getCardContent={({ name, taxId, email }) => ({ title: name, subtitle: joinParts(taxId, email) })}
      columns={[
        { title: t("fields.name"), flex: 2, renderCell: ({ name }) => name },
        { title: t("fields.taxId"), renderCell: ({ taxId }) => taxId },
        { title: t("fields.email"), flex: 2, renderCell: ({ email }) => email },
        { title: t("fields.address"), flex: 2, renderCell: ({ address }) => address },
      ]}
    />
  );
}
