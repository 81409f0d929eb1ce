import { quoteEndpoints, type QuoteSummary } from "@traslia/shared/contract/quotes";
import { QUOTE_STATES } from "@traslia/shared/domain/quotes/quote-states";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { QueryBoundary } from "@/components/feedback";
import { ExportButton } from "@/components/files";
import { FieldRow, Select } from "@/components/form";
import { NEW_RECORD_ID } from "@/components/records";
import { Button, EmptyState, Screen, SearchInput } from "@/components/ui";
import { useOpenScreen } from "@/navigation/use-open-screen";
import { useSetParams } from "@/navigation/use-set-params";
import { useApiQuery } from "@/services/api/queries";
import { useScreenFrame } from "@/theme/screen-frame";
import { QuoteFigures } from "../components/quote-figures";
import { QuoteList } from "../components/quote-list";

type Props = { filter?: string };

export function QuotesScreen({ filter }: Props): ReactNode {
  const { t } = useTranslation();
  const { isWide } = useScreenFrame();
  const openScreen = useOpenScreen();
  const setParams = useSetParams<Props>();
  const summaryQuery = useApiQuery(quoteEndpoints.getSummary, {});
  const [search, setSearch] = useState("");
  const state = QUOTE_STATES.find((value) => value === filter);
  const selectState = (value: string | undefined): void => setParams({ filter: value });
  const hasQuotes = Object.keys(summaryQuery.data ?? {}).length > 0;
  const stateOptions = [
    { value: undefined, label: t("quotes.allStates") },
    ...QUOTE_STATES.map((value) => ({ value, label: t(`quotes.states.${value}`) })),
  ];

  function renderAddButton(isIconOnly: boolean): ReactNode {
    const openEditor = (): void => openScreen("QuoteEditor", { id: NEW_RECORD_ID });
    return <Button variant="primary" icon="add" isIconOnly={isIconOnly} label={t("quotes.new")} onPress={openEditor} />;
  }

  function renderContent(summary: QuoteSummary): ReactNode {
    if (!hasQuotes) {
      return (
        <EmptyState
          icon="document-text-outline"
          title={t("quotes.emptyTitle")}
          message={t("quotes.emptyMessage")}
          action={renderAddButton(false)}
        />
      );
    }
    return (
      <>
        <QuoteFigures summary={summary} onSelect={selectState} />
        <FieldRow>
          <SearchInput value={search} onChangeText={setSearch} />
          <Select label={t("fields.status")} options={stateOptions} value={state} onChange={selectState} />
        </FieldRow>
        <QuoteList filter={{ state, search }} />
      </>
    );
  }

  return (
    <Screen
      hasOwnScroll
      title={t("quotes.title")}
      actions={
        hasQuotes && (
          <>
            <ExportButton endpoint={quoteEndpoints.exportList} request={{ query: { state, search } }} />
            {renderAddButton(!isWide)}
          </>
        )
      }
    >
      <QueryBoundary query={summaryQuery}>{renderContent}</QueryBoundary>
    </Screen>
  );
}
