import { useNavigation } from "@react-navigation/native";
import { useState, type ReactNode } from "react";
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
import { isOpenService } from "../service-predicates";
import { DriverServiceDetail } from "./driver-service-screen";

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

/** The browser's history can return here after the service has ended. A form that is already shown keeps its values. */
function CloseServiceContent({ service }: Props): ReactNode {
  const [wasOpenOnMount] = useState(isOpenService(service));
  return wasOpenOnMount ? <CloseServiceForm service={service} /> : <DriverServiceDetail service={service} />;
}

export const CloseServiceScreen = createServiceScreen(CloseServiceContent);
