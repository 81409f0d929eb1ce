import { spanishTaxIdField } from "@traslia/shared/contract/core/contact-fields";
import { producerSchema, type Producer } from "@traslia/shared/contract/verifactu";
import { z } from "zod";

export const verifactuEnvironmentSchema = z
  .object({
    AEAT_URL: z.url({ protocol: /^https$/ }),
    VERIFACTU_PRODUCER_NAME: z.string(),
    VERIFACTU_PRODUCER_TAX_ID: spanishTaxIdField,
    VERIFACTU_PRODUCER_ADDRESS: z.string(),
    VERIFACTU_DECLARATION_DATE: z.iso.date(),
    VERIFACTU_DECLARATION_LOCATION: z.string(),
  })
  .partial();

export type VerifactuConfig = { aeatUrl: string; producer: Producer };

/** Null unless every variable is set: each record names the producer. */
export function toVerifactuConfig(environment: z.output<typeof verifactuEnvironmentSchema>): VerifactuConfig | null {
  const { data: producer } = producerSchema.safeParse({
    name: environment.VERIFACTU_PRODUCER_NAME,
    taxId: environment.VERIFACTU_PRODUCER_TAX_ID,
    address: environment.VERIFACTU_PRODUCER_ADDRESS,
    declarationDate: environment.VERIFACTU_DECLARATION_DATE,
    declarationLocation: environment.VERIFACTU_DECLARATION_LOCATION,
  });
  return environment.AEAT_URL && producer ? { aeatUrl: environment.AEAT_URL, producer } : null;
}
