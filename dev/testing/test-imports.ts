import type { EndpointRequest } from "@traslia/shared/contract/core/endpoint";
import {
  importEndpoints,
  type ImportCounts,
  type ImportOptions,
  type ImportPreview,
} from "@traslia/shared/contract/imports";
import { tariffEndpoints, type Tariff } from "@traslia/shared/contract/tariffs";
import { zoneEndpoints } from "@traslia/shared/contract/zones";
import type { ImportKind } from "@traslia/shared/domain/imports/import-fields";
import { addDays } from "@traslia/shared/domain/time/local-time";
import type { TestCompany } from "./test-company";

type ListOptions = ImportOptions & { kind?: ImportKind };

/** The lines of a CSV file. By default the bookings are spread over 200 days of 2040. */
export function buildBookingList(
  rowCount: number,
  getDate = (index: number): string => addDays("2040-01-01", index % 200),
): string[] {
  const rows = Array.from({ length: rowCount }, (_, index) => {
    const date = getDate(index);
    return `${date}/${index};${date};10:30;Pasajero ${index};Aeropuerto de Málaga;Hotel ${index % 300}, Nerja`;
  });
  return ["Ref;Fecha;Hora;Pasajero;Origen;Destino", ...rows];
}

/** `content` is a file's bytes or the lines of a CSV file. */
export function previewTestList(
  { admin }: TestCompany,
  content: Uint8Array | string[],
  { kind, agencyId }: ListOptions = {},
): Promise<ImportPreview> {
  const file = new File([Array.isArray(content) ? content.join("\n") : new Uint8Array(content)], "list");
  return admin.call(importEndpoints.create, { body: { file, kind, agencyId } });
}

export async function importTestList(
  company: TestCompany,
  content: Uint8Array | string[],
  options: ListOptions = {},
): Promise<ImportCounts & { preview: ImportPreview }> {
  const preview = await previewTestList(company, content, options);
  return { ...(await company.admin.call(importEndpoints.apply, { params: preview, body: options })), preview };
}

/** Between Málaga airport and Nerja: 80.00 for up to 4 passengers and 110.00 for up to 8, in 65 minutes. */
export async function addTestTariff(
  { admin }: TestCompany,
  fields: Partial<EndpointRequest<typeof tariffEndpoints.create>["body"]> = {},
): Promise<Tariff> {
  const airport = await admin.call(zoneEndpoints.create, { body: { name: "Airport", airportCodes: ["AGP"] } });
  const town = await admin.call(zoneEndpoints.create, { body: { name: "Nerja", municipalityCodes: ["29075"] } });
  const priceBands = [
    { maxPassengerCount: 4, price: 80 },
    { maxPassengerCount: 8, price: 110 },
  ];
  return admin.call(tariffEndpoints.create, {
    body: { originZoneId: airport.id, destinationZoneId: town.id, priceBands, durationMinutes: 65, ...fields },
  });
}
