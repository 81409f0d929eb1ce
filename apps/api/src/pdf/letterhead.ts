import { formatPhone } from "@traslia/shared/domain/input/normalize-phone";
import type { Content } from "pdfmake/interfaces";
import type { CompanyRow } from "../db/schema/companies";

export type Letterhead = {
  company: Pick<CompanyRow, "id" | "name" | "taxId"> & Partial<Pick<CompanyRow, "address" | "phone" | "email">>;
  /** The bytes of a stored file with purpose `logo`, which are PNG. */
  logo?: Uint8Array | null;
  title: string;
  /** The document's number or period, shown under the title and in the footer. */
  reference?: string;
};

export function buildLetterhead({ company, logo, title, reference = "" }: Letterhead): Content {
  const contact = [formatPhone(company.phone ?? null), company.email].filter(Boolean).join(" · ");
  const details = [`NIF ${company.taxId}`, company.address, contact].filter(Boolean).join("\n");
  const logoNodes: Content[] = logo
    ? [{ image: `data:image/png;base64,${Buffer.from(logo).toString("base64")}`, fit: [140, 48], marginBottom: 6 }]
    : [];
  return {
    columns: [
      { stack: [...logoNodes, { text: company.name, fontSize: 12, bold: true }, { text: details, style: "detail" }] },
      {
        width: 220,
        alignment: "right",
        stack: [
          { text: title, style: "title" },
          { text: reference, fontSize: 11, bold: true },
        ],
      },
    ],
    columnGap: 16,
    marginBottom: 18,
  };
}
