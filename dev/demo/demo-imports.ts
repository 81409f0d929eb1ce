import { randomUUID } from "node:crypto";
import { getToday, type TenantContext } from "@traslia/api/db/tenant-context";
import { insertImport } from "@traslia/api/repositories/imports";
import { addDays } from "@traslia/shared/domain/time/local-time";

/** An uploaded list for tomorrow that has not been applied. */
export function loadDemoImport(context: TenantContext): Promise<void> {
  const date = addDays(getToday(context), 1);
  const lines = [
    "Localizador;Fecha;Hora;Pasajero;Pax;Origen;Destino",
    `LV-2041;${date};10:30;Marieke de Vries;2;AGP;Hotel Cala Jazmín`,
  ];
  const content = Buffer.from(lines.join("\n"));
  return insertImport(context, { id: randomUUID(), kind: "services", fileName: "reservas.csv", content, options: {} });
}
