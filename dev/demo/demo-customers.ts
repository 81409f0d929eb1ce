import type { TenantContext } from "@traslia/api/db/tenant-context";
import { agencyRepository, clientRepository } from "@traslia/api/repositories/customers";

const CLIENTS = [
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
  for (const client of CLIENTS) await clientRepository.create(context, client);
  for (const agency of AGENCIES) await agencyRepository.create(context, agency);
}
