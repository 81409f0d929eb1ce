import { expect, test } from "vitest";
import { findMunicipality, findMunicipalityAt, getGazetteer } from "./gazetteer";
import { resolveAddress } from "./resolve-address";
import { RESORTS } from "./resorts";
import { searchMunicipalities } from "./search-municipalities";

test("holds every municipality with a province and a centre, and every airport with its municipality", () => {
  const { records, airports } = getGazetteer();
  expect(records).toHaveLength(8131);
  expect(records.filter(({ municipality }) => !municipality.province || !(municipality.lat > 27))).toEqual([]);
  expect(airports.filter((airport) => !airport.municipalityCode).map((airport) => airport.code)).toEqual(["GIB"]);
});

test.each([
  ["AGP", "29067", "AGP"],
  ["agp t3", "29067", "AGP"],
  ["Málaga Airport (AGP)", "29067", "AGP"],
  ["AEROPUERTO DE MALAGA, llegadas", "29067", "AGP"],
  ["Barcelona Airport T1", "08169", "BCN"],
  ["Aeropuerto de Alicante", "03065", "ALC"],
  ["Palma Airport", "07040", "PMI"],
  ["Aeropuerto de La Palma", "38053", "SPC"],
  ["Tenerife South Airport", "38017", "TFS"],
  ["Seville airport", "41091", "SVQ"],
  ["Gibraltar Airport", undefined, "GIB"],
  ["Avenida del Aeropuerto 4, Sevilla", "41091", null],
  ["Hotel Sol, Nerja", "29075", null],
  ["Calle Granada 5, Nerja, Málaga, España", "29075", null],
  ["Calle Pintada 5 29780 Nerja (Málaga)", "29075", null],
  ["Calle Larios 1, Málaga", "29067", null],
  ["Málaga centro", "29067", null],
  ["Hotel Mar - Magaluf", "07011", null],
  ["Villa Las Brisas, Puerto Banús, Málaga", "29069", null],
  ["Elche", "03065", null],
  ["Bodegas, Jerez", "11020", null],
  ["Torrent, Girona", "17197", null],
  ["46900 Torrent", "46244", null],
])("resolves %s", (text, municipalityCode, airportCode) => {
  const match = resolveAddress(text);
  expect([match?.municipality?.code, match?.airportCode]).toEqual([municipalityCode, airportCode]);
});

test.each(["", "Torrent", "Hotel Sevilla", "Calle Granada 5", "Tenerife Airport", "ACE HOTEL", "Finca, 29660 Málaga"])(
  "does not guess at %j",
  (text) => expect(resolveAddress(text)).toBeNull(),
);

test("a nearby point decides between homonyms only if one of them is near", () => {
  expect(resolveAddress("Torrent", findMunicipality("46250"))?.municipality?.code).toBe("46244");
  expect(resolveAddress("Torrent", findMunicipality("29067"))).toBeNull();
  expect(resolveAddress("Tenerife Airport", findMunicipality("38001"))).toBeNull();
});

test("finds the municipality that contains a point", () => {
  expect(RESORTS.map((resort) => findMunicipalityAt(resort)?.code)).toEqual(
    RESORTS.map((resort) => resort.municipalityCode),
  );
  expect(findMunicipalityAt({ lat: 36, lng: -4 })).toBeNull();
});

test.each([
  ["marb", "Marbella"],
  ["29075", "Nerja"],
  ["prat de", "El Prat de Llobregat"],
  ["banus", "Marbella"],
  ["AGP", "Málaga"],
])("search for %s offers %s first", (search, name) => expect(searchMunicipalities(search)[0]?.name).toBe(name));
