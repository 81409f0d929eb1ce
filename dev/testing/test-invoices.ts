import { runInTenantTransaction } from "@traslia/api/db/tenant-transaction";
import { installCertificate } from "@traslia/api/use-cases/certificates/install-certificate";
import { clientEndpoints, type Client, type ClientFields } from "@traslia/shared/contract/clients";
import { companyEndpoints } from "@traslia/shared/contract/company";
import type { EndpointRequest } from "@traslia/shared/contract/core/endpoint";
import { invoiceEndpoints } from "@traslia/shared/contract/invoice-endpoints";
import type { Invoice } from "@traslia/shared/contract/invoices";
import { getCompanyCredentials } from "../certificates/test-certificates";
import type { TestCompany } from "./test-company";

export type InvoicingCompany = TestCompany & { client: Client };

export async function installTestCertificate(
  { server, id }: TestCompany,
  credentials = getCompanyCredentials(),
): Promise<void> {
  await runInTenantTransaction(server.dependencies, { companyId: id }, (context) =>
    installCertificate(context, credentials),
  );
}

export function addBillingClient({ admin }: TestCompany, fields: Partial<ClientFields> = {}): Promise<Client> {
  const body = { name: "Viajes Levante S.A.", taxId: "A12345674", address: "Calle Colón 14, Valencia", ...fields };
  return admin.call(clientEndpoints.create, { body });
}

/** Makes `company` ready to invoice, exempt from VERI*FACTU unless `settings` says otherwise, and adds a client. */
export async function setUpInvoicing(
  company: TestCompany,
  settings: EndpointRequest<typeof companyEndpoints.update>["body"] = {},
): Promise<InvoicingCompany> {
  if (settings.invoicingRegime === "verifactu") await installTestCertificate(company);
  await company.admin.call(companyEndpoints.update, {
    body: { address: "Calle Larios 1, 29005 Málaga", invoicingRegime: "exempt", ...settings },
  });
  return { ...company, client: await addBillingClient(company) };
}

/** A full invoice for 110.00, unless `body` says otherwise. */
export function issueTestInvoice(
  { admin, client }: InvoicingCompany,
  body: EndpointRequest<typeof invoiceEndpoints.issue>["body"] = {},
): Promise<Invoice> {
  const lines = body.serviceIds ? undefined : [{ concept: "Traslado al aeropuerto", unitPrice: 100 }];
  return admin.call(invoiceEndpoints.issue, { body: { clientId: client.id, lines, ...body } });
}
