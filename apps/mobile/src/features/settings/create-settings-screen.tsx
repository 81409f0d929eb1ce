import { companyEndpoints, type Company } from "@traslia/shared/contract/company";
import type { EndpointRequest } from "@traslia/shared/contract/core/endpoint";
import type { ComponentType, ReactNode } from "react";
import type { Control } from "react-hook-form";
import { ScreenQueryBoundary } from "@/components/feedback";
import { FormScreen, useRecordForm } from "@/components/form";
import { useCloseAfterSave } from "@/components/records";
import { useSessionStore } from "@/store/session-store";
import { useScreenFrame } from "@/theme/screen-frame";
import { useCompany } from "./hooks/use-company";

export type SettingsFieldsProps = { control: Control<EndpointRequest<typeof companyEndpoints.update>["body"]> };

type Props = { company: Company; Fields: ComponentType<SettingsFieldsProps> };

function SettingsForm({ company, Fields }: Props): ReactNode {
  const { title } = useScreenFrame();
  const closeAfterSave = useCloseAfterSave();
  const form = useRecordForm({
    endpoints: companyEndpoints,
    schema: companyEndpoints.update.body,
    record: company,
    onSuccess({ name, timeZone, phone, taxType }) {
      useSessionStore.setState(({ user }) => ({
        user: user && { ...user, company: { ...user.company, name, timeZone, phone, taxType } },
      }));
      closeAfterSave();
    },
  });
  return (
    <FormScreen form={form} title={title}>
      <Fields control={form.control} />
    </FormScreen>
  );
}

/** A screen that edits the company settings which `Fields` renders. */
export function createSettingsScreen(Fields: ComponentType<SettingsFieldsProps>): ComponentType {
  return function SettingsFormScreen(): ReactNode {
    return (
      <ScreenQueryBoundary query={useCompany()}>
        {(company) => <SettingsForm company={company} Fields={Fields} />}
      </ScreenQueryBoundary>
    );
  };
}
