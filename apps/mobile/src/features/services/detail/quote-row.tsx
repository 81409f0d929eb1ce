import { quoteEndpoints } from "@traslia/shared/contract/quotes";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { joinParts, ListRow } from "@/components/ui";
import { useOpenScreen } from "@/navigation/use-open-screen";
import { useApiQuery } from "@/services/api/queries";

type Props = { quoteId: string };

/** Links a service to the quote that created it. */
export function QuoteRow({ quoteId: id }: Props): ReactNode {
  const { t } = useTranslation();
  const openScreen = useOpenScreen();
  const { data: quote } = useApiQuery(quoteEndpoints.get, { params: { id } });
  return (
    <ListRow
      icon="document-text-outline"
      title={joinParts(t("quotes.quote"), quote?.number)}
      onPress={() => openScreen("Quote", { id })}
    />
  );
}
