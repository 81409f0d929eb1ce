import type { Invoice } from "@traslia/shared/contract/invoices";
import { isActiveInvoice, isAnnullable, isReplaceable } from "@traslia/shared/domain/invoices/invoice-status";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui";
import { useOpenScreen } from "@/navigation/use-open-screen";
import { AnnulInvoiceDialog } from "./annul-invoice-dialog";

type Props = { invoice: Invoice };

export function CorrectionActions({ invoice }: Props): ReactNode {
  const { t } = useTranslation();
  const openScreen = useOpenScreen();
  const [isAnnulling, setAnnulling] = useState(false);
  const { id } = invoice;
  return (
    <>
      {isReplaceable(invoice) && (
        <Button
          icon="swap-horizontal-outline"
          label={t("invoices.replace")}
          onPress={() => openScreen("ReplaceInvoice", { id })}
        />
      )}
      {isActiveInvoice(invoice) && (
        <Button
          icon="arrow-undo-outline"
          label={t("invoices.rectify")}
          onPress={() => openScreen("RectifyInvoice", { id })}
        />
      )}
      {isAnnullable(invoice) && (
        <Button variant="danger" icon="ban-outline" label={t("verifactu.annul")} onPress={() => setAnnulling(true)} />
      )}
      {isAnnulling && <AnnulInvoiceDialog invoiceId={id} onDismiss={() => setAnnulling(false)} />}
    </>
  );
}
