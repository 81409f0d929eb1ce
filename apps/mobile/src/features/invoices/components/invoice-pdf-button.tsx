import { invoiceEndpoints } from "@traslia/shared/contract/invoice-endpoints";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";
import { OpenFileButton } from "@/components/files";

type Props = { id: string };

export function InvoicePdfButton({ id }: Props): ReactNode {
  const { t } = useTranslation();
  const label = t(Platform.OS === "web" ? "invoices.downloadPdf" : "invoices.sharePdf");
  return (
    <OpenFileButton variant="primary" label={label} endpoint={invoiceEndpoints.getPdf} request={{ params: { id } }} />
  );
}
