import { getGazetteer } from "./gazetteer";

export function listAirportAddresses(): { code: string; name: string; address: string }[] {
  return getGazetteer().airports.map(({ code, name }) => ({
    code,
    name,
    address: `Aeropuerto de ${name.replace(/ (International|Airport)\b/g, "")} (${code})`,
  }));
}
