import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState } from "../ui";

type Props = { message?: string };

/** The empty state of a search or filter. */
export function NoResults({ message }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState icon="search-outline" title={t("common.noResults")} message={message ?? t("common.noResultsMessage")} />
  );
}
