import { transferRequestEndpoints } from "@traslia/shared/contract/transfer-request-endpoints";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { joinParts, ListRow, StatusBadge } from "@/components/ui";
import { useOpenScreen } from "@/navigation/use-open-screen";
import { useApiQuery } from "@/services/api/queries";

type Props = { transferRequestId: string };

/** Links a service to the partner's request that created it. */
export function RequestRow({ transferRequestId: id }: Props): ReactNode {
  const { t } = useTranslation();
  const openScreen = useOpenScreen();
  const { data: request } = useApiQuery(transferRequestEndpoints.get, { params: { id } });
  return (
    <ListRow
      icon="file-tray-outline"
      title={joinParts(t("requests.office.request"), request?.requestedByName)}
      accessory={
        request?.amendment && <StatusBadge tone="warning" label={t(`requests.states.${request.amendment.kind}`)} />
      }
      onPress={() => openScreen("Request", { id })}
    />
  );
}
