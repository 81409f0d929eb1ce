import { municipalityEndpoints } from "@traslia/shared/contract/municipalities";
import { searchMunicipalities } from "../../gazetteer/search-municipalities";
import { bindEndpoint, type Route } from "../bind-endpoint";

export const municipalityRoutes: Route[] = [
  bindEndpoint(municipalityEndpoints.search, (_context, { query }) => searchMunicipalities(query.search)),
];
