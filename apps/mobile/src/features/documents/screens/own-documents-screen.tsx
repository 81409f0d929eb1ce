import { documentEndpoints } from "@traslia/shared/contract/documents";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { QueryBoundary } from "@/components/feedback";
import { Card, ContactButtons, EmptyState, Notice, Screen } from "@/components/ui";
import { useApiList } from "@/services/api/queries";
import { useSessionUser } from "@/store/session-store";
import { DocumentRow } from "../components/document-row";

export function OwnDocumentsScreen(): ReactNode {
  const { t } = useTranslation();
  const { company } = useSessionUser();
  return (
    <Screen title={t("documents.ownTitle")}>
      <QueryBoundary query={useApiList(documentEndpoints.list)}>
        {(documents) =>
          documents.length === 0 ? (
            <EmptyState
              icon="id-card-outline"
              title={t("documents.ownEmptyTitle")}
              message={t("documents.ownEmptyMessage")}
            />
          ) : (
            <>
              <Card isFlush>
                {documents
                  .filter(({ status }) => status !== "superseded")
                  .map((document) => (
                    <DocumentRow key={document.id} document={document} />
                  ))}
              </Card>
              <Notice
                tone="neutral"
                message={t("documents.ownRenewalHint")}
                action={<ContactButtons phone={company.phone} />}
              />
            </>
          )
        }
      </QueryBoundary>
    </Screen>
  );
}
