import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui";
import { VoucherCard } from "./voucher-card";

type Props = { serviceId: string; variant?: "primary" };

/** Expands into the card on request, because reading a status link creates it. */
export function VoucherButton({ serviceId, variant }: Props): ReactNode {
  const { t } = useTranslation();
  const [isExpanded, setExpanded] = useState(false);
  if (isExpanded) return <VoucherCard serviceId={serviceId} />;
  return (
    <Button
      variant={variant}
      icon="ticket-outline"
      label={t("requests.voucher.open")}
      onPress={() => setExpanded(true)}
    />
  );
}
