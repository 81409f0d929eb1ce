import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FormDialog } from "@/components/form";
import type { OwnService } from "@/services/outbox/apply-entries";
import { useScreenFrame } from "@/theme/screen-frame";
import { ActionFields } from "./action-fields";
import { ActionWarnings } from "./action-warnings";
import { useActionForm } from "./use-action-form";

export type DialogActionType = "start" | "decline" | "add_expense" | "add_incident";

type Props = {
  service: OwnService;
  type: DialogActionType;
  onDismiss: () => void;
  /** Shown above the fields. */
  children?: ReactNode;
};

export function ActionDialog({ service, type, onDismiss, children }: Props): ReactNode {
  const { t } = useTranslation();
  const { goBack } = useScreenFrame();
  const { form, warnings, submitLabel } = useActionForm(service, type, () => {
    onDismiss();
    // A declined service is no longer the driver's, so its screen closes too.
    if (type === "decline") goBack?.();
  });
  return (
    <FormDialog
      form={form}
      title={t(`driverDay.actions.${type}`)}
      submitLabel={submitLabel}
      isDestructive={type === "decline"}
      onDismiss={onDismiss}
    >
      {children}
      <ActionFields form={form} type={type} service={service} />
      <ActionWarnings warnings={warnings} />
    </FormDialog>
  );
}
