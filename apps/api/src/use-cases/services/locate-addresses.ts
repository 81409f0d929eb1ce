import type { ServiceFields } from "@traslia/shared/contract/services";
import { pickChangedFields } from "@traslia/shared/domain/changed-fields";
import { assertKnownMunicipality } from "../../gazetteer/assert-known-municipality";
import { findMunicipality, findMunicipalityAt } from "../../gazetteer/gazetteer";
import type { AddressBook } from "../addresses/load-address-book";

export const ADDRESS_FIELDS = ["pickup", "dropoff"] as const;

type AddressField = (typeof ADDRESS_FIELDS)[number];
type Route = Pick<
  ServiceFields,
  `${AddressField}${"" | "Lat" | "Lng" | "MunicipalityCode"}` | "farthestMunicipalityCode"
>;

function locateAddress(
  addressBook: AddressBook,
  route: Route,
  changes: Partial<Route>,
  field: AddressField,
): Partial<Route> {
  const [codeField, latField, lngField] = [`${field}MunicipalityCode`, `${field}Lat`, `${field}Lng`] as const;
  const hasNewPosition = [field, latField, lngField].some((name) => name in changes);
  if (!hasNewPosition && !(codeField in changes)) return {};

  const givenCode = field in changes || codeField in changes ? route[codeField] : null;
  assertKnownMunicipality(codeField, givenCode);
  const { [latField]: lat, [lngField]: lng } = route;
  const point = lat === null || lng === null ? null : { lat, lng };
  const pointMunicipality = point && findMunicipalityAt(point);
  const match = addressBook.resolveAddress(route[field], point);
  const municipality = findMunicipality(givenCode) ?? pointMunicipality ?? match?.municipality ?? null;

  const isPointCurrent = hasNewPosition || pointMunicipality === municipality;
  const position = (isPointCurrent ? point : null) ?? (match?.municipality === municipality ? match : municipality);
  return { [codeField]: municipality?.code ?? null, [latField]: position?.lat, [lngField]: position?.lng };
}

/** The texts that `locateAddresses` resolves for `changes`. */
export function listLocatedAddresses(route: Route, changes: Partial<Route>): string[] {
  const changedFields = Object.keys(changes);
  return ADDRESS_FIELDS.filter((field) => changedFields.some((name) => name.startsWith(field))).map(
    (field) => route[field],
  );
}

/**
 * The municipality and coordinates that follow from `changes`, which `route` already includes.
 * Values in `changes` are kept; the others come from the coordinates, else from the address.
 */
export function locateAddresses(addressBook: AddressBook, route: Route, changes: Partial<Route>): Partial<Route> {
  assertKnownMunicipality("farthestMunicipalityCode", changes.farthestMunicipalityCode);
  const locations = ADDRESS_FIELDS.map((field) => locateAddress(addressBook, route, changes, field));
  return pickChangedFields(route, Object.assign({}, ...locations));
}
