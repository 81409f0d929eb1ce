import { voucherEndpoints } from "@traslia/shared/contract/vouchers";
import { LANGUAGES } from "@traslia/shared/domain/languages";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { QueryBoundary } from "@/components/feedback";
import { OpenFileButton } from "@/components/files";
import { ShareableLink } from "@/components/shareable-link";
import { Card, SegmentedControl, Text } from "@/components/ui";
import { useApiQuery } from "@/services/api/queries";
import { useLanguage } from "@/services/i18n/use-language";
import { useSessionUser } from "@/store/session-store";

/** In the passenger's language, which may differ from the app's. */
const SHARE_PREFIXES = { es: "Siga su traslado con", en: "Follow your transfer with" };

type Props = { serviceId: string };

export function VoucherCard({ serviceId }: Props): ReactNode {
  const { t } = useTranslation();
  const appLanguage = useLanguage();
  const { company } = useSessionUser();
  const [language, setLanguage] = useState(appLanguage);
  const request = { params: { id: serviceId }, query: { language } };
  const linkQuery = useApiQuery(voucherEndpoints.getStatusLink, request);
  const languageOptions = LANGUAGES.map((value) => ({ value, label: t(`requests.voucher.languages.${value}`) }));

  return (
    <Card title={t("requests.voucher.title")} icon="ticket-outline">
      <SegmentedControl
        label={t("requests.voucher.language")}
        options={languageOptions}
        value={language}
        onChange={setLanguage}
      />
      <OpenFileButton endpoint={voucherEndpoints.getPdf} request={request} label={t("requests.voucher.pdf")} />
      <Text>{t("requests.voucher.linkHint")}</Text>
      <QueryBoundary query={linkQuery}>
        {({ url }) => <ShareableLink url={url} message={`${SHARE_PREFIXES[language]} ${company.name}: ${url}`} />}
      </QueryBoundary>
    </Card>
  );
}
