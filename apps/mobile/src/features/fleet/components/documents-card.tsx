import { documentEndpoints, type DocumentOwner, type FleetDocument } from "@traslia/shared/contract/documents";
import { DOCUMENT_TYPES_BY_OWNER_TYPE, type DocumentType } from "@traslia/shared/domain/fleet/documents";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { QueryBoundary } from "@/components/feedback";
import { NEW_RECORD_ID } from "@/components/records";
import { Card, Icon, ListRow } from "@/components/ui";
import { DocumentRow } from "@/features/documents";
import { useOpenScreen } from "@/navigation/use-open-screen";
import { useApiList } from "@/services/api/queries";
import { colors } from "@/theme/tokens";

type Props = DocumentOwner;

/** One row per document type, entered or not, followed by the renewed documents on request. */
export function DocumentsCard(owner: Props): ReactNode {
  const { t } = useTranslation();
  const openScreen = useOpenScreen();
  const [isHistoryShown, setHistoryShown] = useState(false);
  const query = useApiList(documentEndpoints.list, { query: owner });
  const history = query.data?.filter(({ status }) => status === "superseded") ?? [];

  function openNewDocument(type: DocumentType, { number, authorizationKind }: Partial<FleetDocument> = {}): void {
    openScreen("Document", {
      id: NEW_RECORD_ID,
      ...owner,
      type,
      ...(authorizationKind && { authorizationKind, ...(number && { number }) }),
    });
  }

  function renderDocument(document: FleetDocument): ReactNode {
    return (
      <DocumentRow
        key={document.id}
        document={document}
        onPress={() => openScreen("Document", { id: document.id })}
        onRenew={() => openNewDocument(document.type, document)}
      />
    );
  }

  function renderType(type: DocumentType, documents: FleetDocument[]): ReactNode {
    const document = documents.find((candidate) => candidate.type === type && candidate.status !== "superseded");
    if (document) return renderDocument(document);
    return (
      <ListRow
        key={type}
        title={t(`documents.types.${type}`)}
        subtitle={t("documents.notEntered")}
        accessory={<Icon name="add" color={colors.primary} />}
        onPress={() => openNewDocument(type)}
      />
    );
  }

  return (
    <Card isFlush title={t("documents.title")} icon="document-text-outline">
      <QueryBoundary query={query}>
        {(documents) => DOCUMENT_TYPES_BY_OWNER_TYPE[owner.ownerType].map((type) => renderType(type, documents))}
      </QueryBoundary>
      {history.length > 0 && (
        <ListRow
          title={t("documents.history", { total: history.length })}
          accessory={<Icon name={isHistoryShown ? "chevron-up" : "chevron-down"} size={16} />}
          onPress={() => setHistoryShown(!isHistoryShown)}
        />
      )}
      {isHistoryShown && history.map(renderDocument)}
    </Card>
  );
}
