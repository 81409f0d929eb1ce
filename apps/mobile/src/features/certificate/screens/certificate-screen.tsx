import { certificateEndpoints } from "@traslia/shared/contract/certificate";
import type { LocalFile } from "@traslia/shared/contract/core/binary";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { QueryBoundary } from "@/components/feedback";
import { Button, EmptyState, Screen } from "@/components/ui";
import { useAction } from "@/hooks/use-action";
import { mutateApi } from "@/services/api/call-api";
import { useApiQuery } from "@/services/api/queries";
import { pickDocument } from "@/services/files/pick-document";
import { requestConfirmation } from "@/store/feedback-store";
import { CertificateCard } from "../components/certificate-card";
import { UploadCertificateDialog } from "../components/upload-certificate-dialog";

export function CertificateScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useApiQuery(certificateEndpoints.get, {});
  const [file, setFile] = useState<LocalFile | null>(null);
  // Systems disagree on the media type of .p12 and .pfx files.
  const selection = useAction(async () => setFile(await pickDocument(["*/*"])));
  const removal = useAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: t("certificate.remove"),
      message: t("certificate.removeMessage"),
      confirmLabel: t("common.delete"),
      isDestructive: true,
    });
    if (isConfirmed) await mutateApi(certificateEndpoints.remove, {});
  });

  return (
    <Screen title={t("certificate.title")}>
      <QueryBoundary query={query}>
        {(certificate) =>
          certificate ? (
            <>
              <CertificateCard certificate={certificate} />
              <Button icon="cloud-upload-outline" label={t("certificate.replace")} onPress={selection.run} />
              <Button variant="danger" icon="trash-outline" label={t("certificate.remove")} onPress={removal.run} />
            </>
          ) : (
            <EmptyState
              icon="ribbon-outline"
              title={t("certificate.emptyTitle")}
              message={t("certificate.emptyMessage")}
              action={
                <Button
                  variant="primary"
                  icon="cloud-upload-outline"
                  label={t("certificate.upload")}
                  onPress={selection.run}
                />
              }
            />
          )
        }
      </QueryBoundary>
      {file && <UploadCertificateDialog file={file} onDismiss={() => setFile(null)} />}
    </Screen>
  );
}
