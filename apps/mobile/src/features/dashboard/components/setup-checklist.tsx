import { serviceEndpoints } from "@traslia/shared/contract/service-endpoints";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { NEW_RECORD_ID } from "@/components/records";
import { Card, ListRow, StatusBadge } from "@/components/ui";
import { useCompany } from "@/features/settings";
import { useUsers } from "@/features/users";
import { useOpenScreen } from "@/navigation/use-open-screen";
import { useApiQuery } from "@/services/api/queries";
import type { DayOverview } from "../hooks/use-day-overview";

type Props = { overview: DayOverview };

/** The first steps of a new company. It disappears once all are done. */
export function SetupChecklist({ overview: { fleet } }: Props): ReactNode {
  const { t } = useTranslation();
  const openScreen = useOpenScreen();
  const { data: users } = useUsers();
  const { data: firstServicePage } = useApiQuery(serviceEndpoints.list, { query: { limit: 1 } });
  const { data: company } = useCompany();
  if (!firstServicePage || !company) return null;

  const newRecord = { id: NEW_RECORD_ID };
  const adminSteps = users
    ? ([
        { name: "invitation", isDone: users.length > 1, onPress: () => openScreen("InviteUser") },
        { name: "company", isDone: Boolean(company.address), onPress: () => openScreen("CompanySettings") },
        { name: "invoicing", isDone: Boolean(company.invoicingRegime), onPress: () => openScreen("InvoicingSettings") },
      ] as const)
    : [];
  const steps = [
    { name: "vehicle", isDone: fleet.vehiclesById.size > 0, onPress: () => openScreen("Vehicle", newRecord) },
    { name: "driver", isDone: fleet.driversById.size > 0, onPress: () => openScreen("Driver", newRecord) },
    ...adminSteps,
    {
      name: "service",
      isDone: firstServicePage.items.length > 0,
      onPress: () => openScreen("ServiceEditor", newRecord),
    },
  ] as const;
  if (steps.every((step) => step.isDone)) return null;

  return (
    <Card isFlush title={t("dashboard.setupTitle")} icon="flag-outline">
      {steps.map(({ name, isDone, onPress }) => (
        <ListRow
          key={name}
          icon={isDone ? "checkmark-circle" : "ellipse-outline"}
          title={t(`dashboard.setupSteps.${name}`)}
          accessory={isDone && <StatusBadge tone="success" label={t("dashboard.done")} />}
          onPress={onPress}
        />
      ))}
    </Card>
  );
}
