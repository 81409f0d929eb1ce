import type { Amendment, RequestFields } from "@traslia/shared/contract/transfer-requests";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Card, DetailRow, Notice } from "@/components/ui";
import { useAudience } from "../hooks/use-audience";
import { useRequestLabels } from "../hooks/use-request-labels";

type Props = { request: RequestFields; amendment: Amendment };

export function AmendmentCard({ request, amendment: { kind, changes, reason } }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatField } = useRequestLabels();
  const audience = useAudience();
  const fields = Object.keys(changes) as (keyof RequestFields)[];
  return (
    <>
      <Notice tone="warning" message={t(`requests.${audience}.pending.${kind}`)} />
      {(fields.length > 0 || reason !== null) && (
        <Card isFlush title={t(`requests.states.${kind}`)} icon="git-compare-outline">
          {fields.map((field) => (
            <DetailRow
              key={field}
              label={t(`requests.fields.${field}`)}
              value={[request, changes].map((values) => formatField(values, field) || "—").join(" → ")}
            />
          ))}
          <DetailRow label={t("fields.reason")} value={reason} />
        </Card>
      )}
    </>
  );
}
