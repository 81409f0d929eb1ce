import type { Certificate } from "@traslia/shared/contract/certificate";
import { getCertificateStatus } from "@traslia/shared/domain/certificate-expiry";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Card, DetailRow, StatusBadge } from "@/components/ui";
import { useNowMs } from "@/hooks/use-now";
import { useFormatter } from "@/services/i18n/use-formatter";

const TONE_BY_STATUS = { valid: "success", expiring: "warning", expired: "error" } as const;

type Props = { certificate: Certificate };

export function CertificateCard({ certificate }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const status = getCertificateStatus(certificate.expiresAt, new Date(useNowMs()).toISOString());
  return (
    <Card
      isFlush
      icon="ribbon-outline"
      title={t("certificate.installed")}
      accessory={<StatusBadge label={t(`certificate.statuses.${status}`)} tone={TONE_BY_STATUS[status]} />}
    >
      <DetailRow label={t("certificate.subject")} value={certificate.subjectName} />
      <DetailRow label={t("certificate.issuer")} value={certificate.issuerName} />
      <DetailRow label={t("certificate.expiry")} value={formatDate(certificate.expiresAt)} />
      <DetailRow label={t("certificate.uploadDate")} value={formatDate(certificate.uploadedAt)} />
    </Card>
  );
}
