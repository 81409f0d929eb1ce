import { HOUR_MS } from "@traslia/shared/domain/time/clock";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ContactButtons, Notice, Row } from "@/components/ui";
import { useNowMs } from "@/hooks/use-now";
import { useSessionUser } from "@/store/session-store";

const SHORT_LEAD_TIME_MS = 2 * HOUR_MS;

type Props = { start: string };

export function LeadTimeNotice({ start }: Props): ReactNode {
  const { t } = useTranslation();
  const { phone } = useSessionUser().company;
  const leadTimeMs = Date.parse(start) - useNowMs();

  if (leadTimeMs >= SHORT_LEAD_TIME_MS) return null;
  if (leadTimeMs < 0) return <Notice tone="warning" message={t("requests.pastStart")} />;
  return (
    <Notice
      tone="warning"
      message={t("requests.shortLeadTime")}
      action={
        <Row>
          <ContactButtons phone={phone} />
        </Row>
      }
    />
  );
}
