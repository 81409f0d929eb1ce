import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { SegmentedControl } from "@/components/ui";
import { useSetParams } from "@/navigation/use-set-params";
import { SavedAddressList } from "../components/saved-address-list";
import { TariffList } from "../components/tariff-list";
import { ZoneList } from "../components/zone-list";

const TABS = [
  { value: "tariffs", List: TariffList },
  { value: "zones", List: ZoneList },
  { value: "addresses", List: SavedAddressList },
] as const;

type Props = { tab?: string };

export function TariffsScreen({ tab }: Props): ReactNode {
  const { t } = useTranslation();
  const setParams = useSetParams<Props>();
  const { value: selectedTab, List } = TABS.find(({ value }) => value === tab) ?? TABS[0];
  return (
    <List
      tabs={
        <SegmentedControl
          label={t("tariffs.section")}
          options={TABS.map(({ value }) => ({ value, label: t(`tariffs.lists.${value}.title`) }))}
          value={selectedTab}
          onChange={(value) => setParams({ tab: value })}
        />
      }
    />
  );
}
