import type { Producer } from "@traslia/shared/contract/verifactu";
import { INVOICING_SYSTEM } from "@traslia/shared/domain/verifactu/invoicing-system";
import { formatRecordDate } from "@traslia/shared/domain/verifactu/record-hash";

// A Spanish legal text, shown in Spanish whatever the app's language.

export const DECLARATION_TITLE = "DECLARACIÓN RESPONSABLE DEL SISTEMA INFORMÁTICO DE FACTURACIÓN";

/** The items of Orden HAC/1177/2024 art. 15, in its order. */
export function listDeclarationItems(producer: Producer): [label: string, value: string][] {
  const { name, code, version, isVerifactuOnly, supportsSeveralTaxpayers } = INVOICING_SYSTEM;
  return [
    ["a) Nombre del sistema informático", name],
    ["b) Código identificador del sistema informático", code],
    ["c) Versión del sistema informático", version],
    [
      "d) Componentes y principales funcionalidades",
      "Solo software: un servidor con base de datos PostgreSQL y una aplicación para navegador, iOS y Android. Expide y conserva facturas, genera y encadena sus registros de facturación y los remite a la Agencia Tributaria.",
    ],
    ["e) Funciona exclusivamente como «VERI*FACTU»", isVerifactuOnly ? "Sí" : "No"],
    ["f) Permite su uso por varios obligados tributarios", supportsSeveralTaxpayers ? "Sí" : "No"],
    ["g) Tipos de firma utilizados cuando no funciona como «VERI*FACTU»", "No procede."],
    ["h) Nombre o razón social de la entidad productora", producer.name],
    ["i) NIF de la entidad productora", producer.taxId],
    ["j) Dirección postal de la entidad productora", producer.address],
    [
      "k) Declaración de cumplimiento",
      "La entidad productora hace constar que este sistema informático, en la versión indicada, cumple con lo dispuesto en el artículo 29.2.j) de la Ley 58/2003, General Tributaria, en el Reglamento aprobado por el Real Decreto 1007/2023, en la Orden HAC/1177/2024 y en las especificaciones publicadas en la sede electrónica de la Agencia Estatal de Administración Tributaria.",
    ],
    [
      "l) Fecha y lugar de suscripción",
      `${formatRecordDate(producer.declarationDate)}, ${producer.declarationLocation}`,
    ],
  ];
}
