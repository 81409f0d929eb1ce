import type { TenantContext } from "@traslia/api/db/tenant-context";
import { agencyRepository } from "@traslia/api/repositories/customers";
import { createClient } from "@traslia/api/use-cases/customers/save-client";
import type { ClientFields } from "@traslia/shared/contract/clients";

/** The first ones are the billing clients of `AGENCIES`, in the same order. */
const CLIENTS: ClientFields[] = [
  {
    name: "Viajes Levante S.A.",
    taxId: "A12345674",
    address: "Calle Colón 14, 46004 Valencia",
    email: "cuentas@levante.example",
  },
  {
    name: "Hoteles Miramar del Sur S.L.",
    taxId: "B29000007",
    address: "Avenida del Mar 3, 29602 Marbella",
    email: "admin@miramar.example",
  },
  {
    name: "Sunway Transfers GmbH",
    countryCode: "DE",
    taxId: "DE123456788",
    address: "Hafenstraße 21, 20359 Hamburg",
    email: "accounts@sunway.example",
    language: "en",
  },
  {
    name: "Parque Tecnológico Eventos S.L.",
    taxId: "B29000015",
    address: "Calle Marie Curie 35, 29590 Málaga",
    email: "pagos@eventos.example",
  },
  { name: "Carmen Ortega Lara", taxId: "12345678Z", address: "Calle Larios 8, 29005 Málaga" },
];

const AGENCIES = [
  { name: "Viajes Levante", commissionRate: 10, email: "reservas@levante.example" },
  { name: "Conserjería Hotel Miramar", commissionRate: 12, email: "conserjeria@miramar.example" },
  { name: "Sunway Transfers", commissionRate: 15, email: "bookings@sunway.example" },
];

export async function loadDemoCustomers(context: TenantContext): Promise<void> {
  for (const [index, fields] of CLIENTS.entries()) {
    const client = await createClient(context, fields);
    const agency = AGENCIES[index];
    if (agency) await agencyRepository.create(context, { ...agency, billingClientId: client.id });
  }
}
