import { transferRequestEndpoints, type RequestFilter } from "@traslia/shared/contract/transfer-request-endpoints";
import type { TransferRequest } from "@traslia/shared/contract/transfer-requests";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { QueryBoundary } from "@/components/feedback";
import type { TableColumn } from "@/components/ui";
import { CardList } from "@/components/ui/card-list";
import { DataTable } from "@/components/ui/data-table";
import { useServiceLabels } from "@/hooks/use-service-labels";
import { useOpenScreen } from "@/navigation/use-open-screen";
import { useApiPages } from "@/services/api/queries";
import { useScreenFrame } from "@/theme/screen-frame";
import { useAudience } from "../hooks/use-audience";
import { useRequestLabels } from "../hooks/use-request-labels";
import { RequestCard } from "./request-card";
import { RequestStateBadge } from "./request-state-badge";

const PAGE_SIZE = 50;

type Props = { filter: RequestFilter; emptyState: ReactNode };

export function RequestList({ filter, emptyState }: Props): ReactNode {
  const { t } = useTranslation();
  const { isWide } = useScreenFrame();
  const { describeRoute } = useServiceLabels();
  const { describeStart, describeParty, describeAssignment } = useRequestLabels();
  const audience = useAudience();
  const openScreen = useOpenScreen();
  const query = useApiPages(transferRequestEndpoints.list, { query: { ...filter, limit: PAGE_SIZE } });
  const openRequest = ({ id }: TransferRequest): void => openScreen("Request", { id });
  const columns: TableColumn<TransferRequest>[] = [
    { title: t("requests.fields.start"), flex: 1.3, renderCell: describeStart },
    { title: t("services.trip"), flex: 1.7, renderCell: describeRoute },
    { title: t("requests.fields.passengerCount"), flex: 2.1, renderCell: describeParty },
    { title: t("requests.fields.externalReference"), renderCell: ({ externalReference }) => externalReference },
    audience === "office"
      ? { title: t("fields.agency"), flex: 1.9, renderCell: ({ agencyName }) => agencyName }
      : { title: t("fields.driver"), flex: 1.9, renderCell: describeAssignment },
    { title: t("fields.status"), flex: 1.4, renderCell: (request) => <RequestStateBadge request={request} /> },
  ];

  function renderItems(items: TransferRequest[]): ReactNode {
    if (items.length === 0) return emptyState;
    const listProps = { items, onEndReached: () => void query.fetchNextPage() };
    return isWide ? (
      <DataTable {...listProps} columns={columns} onPressItem={openRequest} />
    ) : (
      <CardList
        {...listProps}
        renderCard={(item) => <RequestCard request={item} onPress={() => openRequest(item)} />}
      />
    );
  }

  return <QueryBoundary query={query}>{renderItems}</QueryBoundary>;
}
