/** Feeds both `SistemaInformatico` in each record and the producer's declaration. */
export const INVOICING_SYSTEM = {
  name: "Traslia",
  code: "TR",
  version: "1.0.0",
  isVerifactuOnly: true,
  supportsSeveralTaxpayers: true,
};

/** RD 1007/2023, final provision 4, as amended by RDL 43/2026. */
export const VERIFACTU_MANDATORY_DATE = "2028-10-06";
