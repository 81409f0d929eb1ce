import { addressEndpoints, savedAddressEndpoints } from "@traslia/shared/contract/addresses";
import { tariffEndpoints } from "@traslia/shared/contract/tariffs";
import { zoneEndpoints } from "@traslia/shared/contract/zones";
import { listAirportAddresses } from "../../gazetteer/list-airport-addresses";
import { zoneRepository } from "../../repositories/tariffs";
import { savedAddressUseCases } from "../../use-cases/addresses/manage-saved-addresses";
import { suggestAddresses } from "../../use-cases/addresses/suggest-addresses";
import { getTripPrice } from "../../use-cases/tariffs/get-trip-price";
import { tariffUseCases } from "../../use-cases/tariffs/manage-tariffs";
import { bindEndpoint, type Route } from "../bind-endpoint";
import { bindResource } from "../bind-resource";

export const tariffRoutes: Route[] = [
  bindEndpoint(tariffEndpoints.getPrice, (context, { query }) => getTripPrice(context, query)),
  ...bindResource(tariffEndpoints, tariffUseCases),
  ...bindResource(zoneEndpoints, zoneRepository),
  ...bindResource(savedAddressEndpoints, savedAddressUseCases),
  bindEndpoint(addressEndpoints.listSuggestions, (context, { query }) => suggestAddresses(context, query.search ?? "")),
  bindEndpoint(addressEndpoints.listAirports, listAirportAddresses),
];
