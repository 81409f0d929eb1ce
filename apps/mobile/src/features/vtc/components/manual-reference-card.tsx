import type { Service } from "@traslia/shared/contract/services";
import { vtcEndpoints } from "@traslia/shared/contract/vtc";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Linking } from "react-native";
import { SubmitContext, SubmitSection, TextField, useApiForm } from "@/components/form";
import { Button, Card, Text } from "@/components/ui";
import { useAction } from "@/hooks/use-action";
import { mutateApi } from "@/services/api/call-api";
import { showToast } from "@/store/feedback-store";

const MINISTRY_SITE_URL = "https://sede.transportes.gob.es/regvtc/gestion/";

type Props = { service: Service };

export function ManualReferenceCard({ service: { id, version } }: Props): ReactNode {
  const { t } = useTranslation();
  const siteOpening = useAction(() => Linking.openURL(MINISTRY_SITE_URL));
  const form = useApiForm({
    schema: vtcEndpoints.enterReference.body,
    onSubmit: (values) => mutateApi(vtcEndpoints.enterReference, { params: { id }, body: { ...values, version } }),
    onSuccess: () => showToast(t("common.saved")),
  });
  return (
    <Card title={t("vtc.manual.title")} icon="create-outline">
      <Text variant="detail">{t("vtc.manual.hint")}</Text>
      <Button icon="open-outline" label={t("vtc.manual.openSite")} onPress={siteOpening.run} />
      <SubmitContext value={form.submit}>
        <TextField control={form.control} name="vtcRef" inputMode="numeric" label={t("vtc.reference")} />
      </SubmitContext>
      <SubmitSection form={form} submitLabel={t("vtc.manual.save")} />
    </Card>
  );
}
