import type { InvoiceClient } from "@traslia/shared/contract/invoices";
import type { Producer } from "@traslia/shared/contract/verifactu";
import { toXmlText } from "@traslia/shared/domain/input/xml-text";
import { isSimplifiedType } from "@traslia/shared/domain/invoices/invoice-types";
import { INVOICING_SYSTEM } from "@traslia/shared/domain/verifactu/invoicing-system";
import { formatRecordDate, type RecordHashFields } from "@traslia/shared/domain/verifactu/record-hash";
import type { RecordFlags } from "@traslia/shared/domain/verifactu/record-status";
import type { InvoiceChain, InvoiceRow } from "../../db/schema/invoices";
import { MAX_NAME_LENGTH, serializeElements } from "./build-submission-xml";

const MAX_DESCRIPTION_LENGTH = 500;
const TAX_CODES = { iva: "01", igic: "03" };
const ID_TYPE_CODES = { eu_vat: "02", passport: "03", national_id: "04", other: "06", unregistered: "07" };

/** ISO territories that the schema's country list lacks. `QU` is "not determined". */
const COUNTRY_SUBSTITUTES: Record<string, string> = {
  ...{ AX: "FI", SJ: "NO", EH: "QU", XK: "QU" },
  ...{ BL: "FR", GF: "FR", GP: "FR", MF: "FR", MQ: "FR" },
};

export type Recipient = Omit<InvoiceClient, "taxIdType"> & { taxIdType: InvoiceClient["taxIdType"] | "unregistered" };

type RecordSource = {
  record: RecordHashFields & { id: string; recordHash: string };
  flags: RecordFlags;
  invoice: InvoiceRow;
  recipient: Recipient | null;
  previousRecord: InvoiceChain["lastRecord"];
  producer: Producer;
};

function identifyInvoice(issuerTaxId: string, fullNumber: string, recordDate: string, suffix = ""): object {
  return {
    [`IDEmisorFactura${suffix}`]: issuerTaxId,
    [`NumSerieFactura${suffix}`]: fullNumber,
    [`FechaExpedicionFactura${suffix}`]: recordDate,
  };
}

function describeRecipient({ name, taxId, taxIdType, countryCode }: Recipient): object {
  const CodigoPais = COUNTRY_SUBSTITUTES[countryCode] ?? countryCode;
  return {
    NombreRazon: toXmlText(name, MAX_NAME_LENGTH),
    ...(taxIdType === "nif" ? { NIF: taxId } : { IDOtro: { CodigoPais, IDType: ID_TYPE_CODES[taxIdType], ID: taxId } }),
  };
}

function describeOriginal({ type, issuer, original }: InvoiceRow): object {
  if (!original) return {};
  const reference = identifyInvoice(issuer.taxId, original.fullNumber, formatRecordDate(original.issueDate));
  return type === "F3"
    ? { FacturasSustituidas: { IDFacturaSustituida: reference } }
    : { TipoRectificativa: "I", FacturasRectificadas: { IDFacturaRectificada: reference } };
}

/** Service lines name passengers, whom the tax agency has no need to know. */
function describeOperation({ lines }: InvoiceRow): string {
  const concepts = lines.map((line) => (line.serviceId ? "Servicios de transporte de viajeros" : line.concept));
  return toXmlText([...new Set(concepts)].slice(0, 20).join("; "), MAX_DESCRIPTION_LENGTH);
}

function describeChaining({ record, invoice, previousRecord: previous, producer }: RecordSource): object {
  const previousId = previous && identifyInvoice(previous.issuerTaxId, previous.fullNumber, previous.issueDate);
  return {
    Encadenamiento: previous
      ? { RegistroAnterior: { ...previousId, Huella: previous.recordHash } }
      : { PrimerRegistro: "S" },
    SistemaInformatico: {
      NombreRazon: toXmlText(producer.name, MAX_NAME_LENGTH),
      NIF: producer.taxId,
      NombreSistemaInformatico: INVOICING_SYSTEM.name,
      IdSistemaInformatico: INVOICING_SYSTEM.code,
      Version: INVOICING_SYSTEM.version,
      NumeroInstalacion: invoice.companyId,
      TipoUsoPosibleSoloVerifactu: INVOICING_SYSTEM.isVerifactuOnly ? "S" : "N",
      TipoUsoPosibleMultiOT: INVOICING_SYSTEM.supportsSeveralTaxpayers ? "S" : "N",
      // A user account belongs to exactly one invoicing entity.
      IndicadorMultiplesOT: "N",
    },
    FechaHoraHusoGenRegistro: record.generatedAt,
    TipoHuella: "01",
    Huella: record.recordHash,
  };
}

function describeRegistration({ record, flags, invoice, recipient }: RecordSource): object {
  const { type, issuer, issueDate, operationDate, taxType, taxBreakdown } = invoice;
  return {
    NombreRazonEmisor: toXmlText(issuer.name, MAX_NAME_LENGTH),
    ...flags,
    TipoFactura: record.invoiceType,
    ...describeOriginal(invoice),
    FechaOperacion: operationDate === issueDate ? undefined : formatRecordDate(operationDate),
    DescripcionOperacion: describeOperation(invoice),
    Destinatarios: isSimplifiedType(type) ? undefined : { IDDestinatario: describeRecipient(recipient!) },
    Desglose: {
      DetalleDesglose: taxBreakdown.map(({ vatRate, base, vat }) => ({
        Impuesto: TAX_CODES[taxType],
        ClaveRegimen: "01",
        CalificacionOperacion: "S1",
        TipoImpositivo: vatRate.toFixed(2),
        BaseImponibleOimporteNoSujeto: base.toFixed(2),
        CuotaRepercutida: vat.toFixed(2),
      })),
    },
    CuotaTotal: record.taxTotal,
    ImporteTotal: record.total,
  };
}

/** A `RegistroAlta` or `RegistroAnulacion` element. The schema fixes the order of its children. */
export function buildRecordXml(source: RecordSource): string {
  const { id, issuerTaxId, fullNumber, issueDate, invoiceType } = source.record;
  const isAnnulment = invoiceType === null;
  return serializeElements({
    [isAnnulment ? "RegistroAnulacion" : "RegistroAlta"]: {
      IDVersion: "1.0",
      IDFactura: identifyInvoice(issuerTaxId, fullNumber, issueDate, isAnnulment ? "Anulada" : ""),
      RefExterna: id,
      ...(isAnnulment ? source.flags : describeRegistration(source)),
      ...describeChaining(source),
    },
  });
}
