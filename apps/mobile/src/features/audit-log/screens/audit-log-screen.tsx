import { AUDIT_CATEGORIES, auditLogEndpoints } from "@traslia/shared/contract/audit-log";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { QueryBoundary } from "@/components/feedback";
import { Select } from "@/components/form";
import { EmptyState, Screen } from "@/components/ui";
import { CardList } from "@/components/ui/card-list";
import { useSetParams } from "@/navigation/use-set-params";
import { useApiPages } from "@/services/api/queries";
import { AuditEntryCard } from "../components/audit-entry-card";

const PAGE_SIZE = 50;

type Props = { category?: string };

export function AuditLogScreen(params: Props): ReactNode {
  const { t } = useTranslation();
  const setParams = useSetParams<Props>();
  const category = AUDIT_CATEGORIES.find((name) => name === params.category);
  const query = useApiPages(auditLogEndpoints.list, { query: { category, limit: PAGE_SIZE } });
  const options = [undefined, ...AUDIT_CATEGORIES].map((value) => ({
    value,
    label: t(`auditLog.categories.${value ?? "all"}`),
  }));

  return (
    <Screen hasOwnScroll title={t("auditLog.title")}>
      <Select
        label={t("common.show")}
        options={options}
        value={category}
        onChange={(value) => setParams({ category: value })}
      />
      <QueryBoundary query={query}>
        {(entries) =>
          entries.length === 0 ? (
            <EmptyState icon="reader-outline" title={t("auditLog.emptyTitle")} message={t("auditLog.emptyMessage")} />
          ) : (
            <CardList
              key={category}
              items={entries}
              onEndReached={() => void query.fetchNextPage()}
              renderCard={(entry) => <AuditEntryCard entry={entry} />}
            />
          )
        }
      </QueryBoundary>
    </Screen>
  );
}
