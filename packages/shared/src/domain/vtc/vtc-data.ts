import type { RouteSheetParties } from "../../contract/route-sheets";
import type { Service } from "../../contract/services";
import type { PartialVtcData, VtcData, VtcMissingField } from "../../contract/vtc-data";
import { getInterval, type TimedRoute } from "../assignment/travel";
import { SPAIN_COUNTRY_CODE } from "../countries";
import { normalizeSearchText } from "../input/normalize-text";
import { toXmlText } from "../input/xml-text";
import { getLocalDate } from "../time/local-time";
import { VTC_TIME_ZONE } from "./register-values";

const MAX_NAME_LENGTH = 70;
const MAX_ADDRESS_LENGTH = 100;

/** Stored with the route sheet's parties, outside its hash. */
export type VtcParties = {
  hasVtcAuthorization: boolean;
  contractMunicipalityCode: string | null;
  /** The agency's billing client. `taxId` is null unless it is a Spanish one. */
  intermediary: { name: string; countryCode: string; taxId: string | null } | null;
};

export type VtcService = Service & { routeSheetParties: (RouteSheetParties & VtcParties) | null };

export function isVtcRequired({ kind, routeSheetParties }: VtcService): boolean {
  return kind === "vtc" || routeSheetParties?.hasVtcAuthorization === true;
}

export function getVtcEndDate(route: TimedRoute): string {
  return getLocalDate(getInterval(route).endMs, VTC_TIME_ZONE);
}

/** The company's and the agency's values are checked once the service is assigned. */
export function listMissingVtcFields(service: VtcService): VtcMissingField[] {
  if (!isVtcRequired(service)) return [];
  const { routeSheetParties: parties, pickup, dropoff } = service;
  const { countryCode = SPAIN_COUNTRY_CODE, taxId } = parties?.intermediary ?? {};
  const isRoundTrip = normalizeSearchText(pickup) === normalizeSearchText(dropoff);
  const conditions: Record<VtcMissingField, unknown> = {
    pickupMunicipality: !service.pickupMunicipalityCode,
    dropoffMunicipality: !service.dropoffMunicipalityCode,
    farthestPoint: isRoundTrip && !(service.farthestAddress && service.farthestMunicipalityCode),
    contractDate: service.contractedAt > service.start,
    contractLocation: parties && !parties.contractMunicipalityCode,
    intermediaryTaxId: parties?.intermediaryName && countryCode === SPAIN_COUNTRY_CODE && !taxId,
  };
  return (Object.keys(conditions) as VtcMissingField[]).filter((field) => conditions[field]);
}

export function buildPartialVtcData(service: VtcService): PartialVtcData {
  const { routeSheetParties: parties, pickupMunicipalityCode, dropoffMunicipalityCode } = service;
  const { farthestAddress, farthestMunicipalityCode, contractedAt, start } = service;
  const hasFarthestPoint =
    farthestAddress && farthestMunicipalityCode && pickupMunicipalityCode === dropoffMunicipalityCode;
  return {
    plate: parties?.plate ?? null,
    holderTaxId: parties?.companyTaxId ?? null,
    holderName: parties && toXmlText(parties.companyName, MAX_NAME_LENGTH),
    intermediaryTaxId: parties?.intermediary?.taxId ?? null,
    intermediaryName: parties?.intermediary ? toXmlText(parties.intermediary.name, MAX_NAME_LENGTH) : null,
    contractMunicipalityCode: parties?.contractMunicipalityCode ?? null,
    contractedAt,
    start,
    pickup: toXmlText(service.pickup, MAX_ADDRESS_LENGTH),
    pickupMunicipalityCode,
    dropoff: toXmlText(service.dropoff, MAX_ADDRESS_LENGTH),
    dropoffMunicipalityCode,
    endDate: getVtcEndDate(service),
    farthestAddress: hasFarthestPoint ? toXmlText(farthestAddress, MAX_ADDRESS_LENGTH) : null,
    farthestMunicipalityCode: hasFarthestPoint ? farthestMunicipalityCode : null,
  };
}

/** What the register must hold for `service`. Null if it is exempt, unassigned or incomplete. */
export function buildVtcData(service: VtcService): VtcData | null {
  const isComplete = isVtcRequired(service) && service.routeSheetParties && listMissingVtcFields(service).length === 0;
  return isComplete ? (buildPartialVtcData(service) as VtcData) : null;
}
