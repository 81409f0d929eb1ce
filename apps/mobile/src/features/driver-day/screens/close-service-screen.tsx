import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FormScreen } from "@/components/form";
import { Card } from "@/components/ui";
import { useServiceLabels } from "@/hooks/use-service-labels";
import type { OwnService } from "@/services/outbox/apply-entries";
import { ActionFields } from "../actions/action-fields";
import { ActionWarnings } from "../actions/action-warnings";
import { useActionForm } from "../actions/use-action-form";
import { OwnRecordsCard } from "../components/own-records-card";
import { createServiceScreen } from "../create-service-screen";

type Props = { service: OwnService };

function CloseServiceForm({ service }: Props): ReactNode {
  const { t } = useTranslation();
  const { describeTrip } = useServiceLabels();
  const navigation = useNavigation();
  const { form, warnings, submitLabel } = useActionForm(service, "close", () => navigation.goBack());
  return (
    <FormScreen
      form={form}
      title={t("driverDay.actions.close")}
      subtitle={describeTrip(service)}
      submitLabel={submitLabel}
    >
      <Card>
        <ActionFields form={form} type="close" service={service} />
        <ActionWarnings warnings={warnings} />
      </Card>
      <OwnRecordsCard service={service} />
    </FormScreen>
  );
}

export const CloseServiceScreen = createServiceScreen(CloseServiceForm);
