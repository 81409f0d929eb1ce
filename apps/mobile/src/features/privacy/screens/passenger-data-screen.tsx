import { privacyEndpoints, type PassengerIdentity, type PassengerSummary } from "@traslia/shared/contract/privacy";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { SubmitContext, SubmitSection, TextField, useApiForm } from "@/components/form";
import { Card, Screen } from "@/components/ui";
import { callApi } from "@/services/api/call-api";
import { PassengerRecords } from "../components/passenger-records";

export function PassengerDataScreen(): ReactNode {
  const { t } = useTranslation();
  const [result, setResult] = useState<{ identity: PassengerIdentity; summary: PassengerSummary }>();
  const form = useApiForm({
    schema: privacyEndpoints.findPassenger.body,
    onSubmit: async (identity) =>
      setResult({ identity, summary: await callApi(privacyEndpoints.findPassenger, { body: identity }) }),
  });

  return (
    <Screen title={t("privacy.passenger.title")}>
      <Card>
        <SubmitContext value={form.submit}>
          <TextField
            control={form.control}
            name="name"
            kind="name"
            label={t("privacy.passenger.name")}
            hint={t("privacy.passenger.nameHint")}
          />
          <TextField
            control={form.control}
            name="phone"
            kind="phone"
            label={t("fields.phone")}
            hint={t("privacy.passenger.phoneHint")}
          />
        </SubmitContext>
        <SubmitSection form={form} submitLabel={t("common.search")} />
      </Card>
      {result && <PassengerRecords {...result} onErased={() => setResult(undefined)} />}
    </Screen>
  );
}
