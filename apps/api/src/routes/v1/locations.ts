import { locationEndpoints } from "@traslia/shared/contract/locations";
import { listLastPositions } from "../../repositories/location-pings";
import { listServiceTrack } from "../../use-cases/locations/list-service-track";
import { recordPings } from "../../use-cases/locations/record-pings";
import { bindEndpoint, type Route } from "../bind-endpoint";

export const locationRoutes: Route[] = [
  bindEndpoint(locationEndpoints.create, async (context, { body }) => {
    const driverId = context.actor.driverId!;
    const pings = body.pings.map((ping) => ({ ...ping, driverId }));
    return { shouldStop: (await recordPings(context, pings)).has(driverId) };
  }),
  bindEndpoint(locationEndpoints.list, (context, { query }) => listLastPositions(context, query)),
  bindEndpoint(locationEndpoints.listTrack, (context, { params, query }) =>
    listServiceTrack(context, params.id, query),
  ),
  bindEndpoint(locationEndpoints.getMapSettings, ({ dependencies }) => ({
    hasStreetTiles: dependencies.config.mapTilesFile !== undefined,
  })),
];
