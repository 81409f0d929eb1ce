import { driverDayEndpoints } from "@traslia/shared/contract/driver-day";
import { getDriverCash } from "../../repositories/driver-cash";
import { getDriverSchedule } from "../../use-cases/driver-actions/get-driver-schedule";
import { bindEndpoint, type Route } from "../bind-endpoint";

export const driverDayRoutes: Route[] = [
  bindEndpoint(driverDayEndpoints.getSchedule, getDriverSchedule),
  bindEndpoint(driverDayEndpoints.getCash, (context, { query }) => getDriverCash(context, query)),
];
