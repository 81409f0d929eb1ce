import type { Tariff } from "@traslia/shared/contract/tariffs";
import { and, eq, getTableColumns } from "drizzle-orm";
import { tariffs, zones } from "../db/schema/tariffs";
import type { TenantContext } from "../db/tenant-context";
import { assertKnownMunicipality } from "../gazetteer/assert-known-municipality";
import { findMunicipality } from "../gazetteer/gazetteer";
import { createRecordRepository } from "./core/record-repository";
import { isAnyId } from "./core/tenant-filter";

export const zoneRepository = createRecordRepository({
  table: zones,
  selection: getTableColumns(zones),
  sortColumn: zones.name,
  deriveFields: (zone) => ({
    municipalityNames: zone.municipalityCodes.flatMap((code) => findMunicipality(code)?.name ?? []),
  }),
  assertValid: (zone) => zone.municipalityCodes.forEach((code) => assertKnownMunicipality("municipalityCodes", code)),
});

export const tariffRepository = createRecordRepository({
  table: tariffs,
  selection: getTableColumns(tariffs),
  sortColumn: tariffs.originZoneId,
});

/** The active tariffs whose two zones are both in `zoneIds`. */
export function listTariffsWithin(context: TenantContext, zoneIds: readonly string[]): Promise<Tariff[]> {
  return tariffRepository.listAll(
    context,
    and(eq(tariffs.active, true), isAnyId(tariffs.originZoneId, zoneIds), isAnyId(tariffs.destinationZoneId, zoneIds)),
  );
}
