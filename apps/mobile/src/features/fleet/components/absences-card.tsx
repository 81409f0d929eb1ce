import { absenceEndpoints } from "@traslia/shared/contract/absences";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { joinParts } from "@/components/ui";
import { useOpenScreen } from "@/navigation/use-open-screen";
import { useApiList } from "@/services/api/queries";
import { useFormatter } from "@/services/i18n/use-formatter";
import { EntryListCard } from "./entry-list-card";

type Props = { driverId: string };

export function AbsencesCard({ driverId }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const openScreen = useOpenScreen();
  return (
    <EntryListCard
      query={useApiList(absenceEndpoints.list, { query: { driverId } })}
      icon="sunny-outline"
      texts={t("availability.absences", { returnObjects: true })}
      getRowContent={({ startDate, endDate, reason, notes }) => ({
        title: startDate === endDate ? formatDate(startDate) : `${formatDate(startDate)} – ${formatDate(endDate)}`,
        subtitle: joinParts(t(`availability.reasons.${reason}`), notes),
      })}
      onOpen={(id) => openScreen("Absence", { id, driverId })}
    />
  );
}
