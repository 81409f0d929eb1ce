import { REQUEST_VIEWS } from "@traslia/shared/contract/transfer-request-endpoints";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { NoResults } from "@/components/feedback";
import { FieldRow } from "@/components/form";
import { Button, EmptyState, Screen, SearchInput, SegmentedControl } from "@/components/ui";
import { useOpenScreen } from "@/navigation/use-open-screen";
import { useSetParams } from "@/navigation/use-set-params";
import { RequestList } from "../components/request-list";
import { useAudience } from "../hooks/use-audience";

const OPTIONS_BY_AUDIENCE = {
  office: { defaultView: "pending", icon: "file-tray-outline", emptyTarget: "Agencies" },
  partner: { defaultView: "upcoming", icon: "car-outline", emptyTarget: "NewRequest" },
} as const;

type Props = { view?: string };

export function RequestsScreen(params: Props): ReactNode {
  const { t } = useTranslation();
  const audience = useAudience();
  const openScreen = useOpenScreen();
  const setParams = useSetParams<Props>();
  const [search, setSearch] = useState("");
  const { defaultView, icon, emptyTarget } = OPTIONS_BY_AUDIENCE[audience];
  // A search covers every view.
  const view = search.trim() ? undefined : (REQUEST_VIEWS.find((value) => value === params.view) ?? defaultView);
  const viewOptions = REQUEST_VIEWS.map((value) => ({ value, label: t(`requests.views.${value}`) }));

  function selectView(value: string | undefined): void {
    setSearch("");
    setParams({ view: value });
  }

  const emptyState = view ? (
    <EmptyState
      icon={icon}
      title={t(`requests.emptyTitles.${view}`)}
      message={t(`requests.${audience}.emptyMessage`)}
      action={<Button label={t(`requests.${audience}.emptyAction`)} onPress={() => openScreen(emptyTarget)} />}
    />
  ) : (
    <NoResults />
  );

  return (
    <Screen hasOwnScroll title={t(`requests.${audience}.title`)}>
      <FieldRow minFieldWidth={300}>
        <SegmentedControl label={t("fields.status")} options={viewOptions} value={view} onChange={selectView} />
        <SearchInput value={search} onChangeText={setSearch} />
      </FieldRow>
      <RequestList key={view} filter={{ view, search }} emptyState={emptyState} />
    </Screen>
  );
}
