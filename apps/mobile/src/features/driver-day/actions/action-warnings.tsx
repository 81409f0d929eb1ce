import type { ActionWarning } from "@traslia/shared/domain/services/action-warnings";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Notice } from "@/components/ui";

type Props = { warnings: ActionWarning[] };

export function ActionWarnings({ warnings }: Props): ReactNode {
  const { t } = useTranslation();
  return warnings.map((warning) => (
    <Notice key={warning} tone="warning" message={t(`driverDay.warnings.${warning}`)} />
  ));
}
