import { createTestCompany } from "@traslia/dev/testing/test-company";
import { addTestTariff } from "@traslia/dev/testing/test-imports";
import { addTestService } from "@traslia/dev/testing/test-records";
import { addTestPartner } from "@traslia/dev/testing/test-requests";
import { setUpTestServer } from "@traslia/dev/testing/vitest-server";
import { addressEndpoints, savedAddressEndpoints } from "@traslia/shared/contract/addresses";
import { clientEndpoints } from "@traslia/shared/contract/clients";
import { serviceEndpoints } from "@traslia/shared/contract/service-endpoints";
import { tariffEndpoints } from "@traslia/shared/contract/tariffs";
import { zoneEndpoints } from "@traslia/shared/contract/zones";
import { beforeEach, expect, it } from "vitest";

const ROUTE = { pickup: "AGP", dropoff: "Hotel Sol, Nerja" };

const server = await setUpTestServer();
let company, tariff;

beforeEach(async () => {
  company = await createTestCompany(server);
  tariff = await addTestTariff(company, { nightSurchargeRate: 15, childSeatPrice: 5, extraLuggagePrice: 2 });
});

const createRecord = (endpoints, body) => company.admin.call(endpoints.create, { body });

async function getPrice(trip, user = company.admin) {
  return (await user.call(tariffEndpoints.getPrice, { query: { ...ROUTE, ...trip } })).tariffPrice?.price;
}

function addTariff(price, fields) {
  const { originZoneId, destinationZoneId } = tariff;
  return createRecord(tariffEndpoints, {
    originZoneId,
    destinationZoneId,
    priceBands: [{ maxPassengerCount: 4, price }],
    ...fields,
  });
}

async function listSuggestions(search, user = company.admin) {
  return (await user.call(addressEndpoints.listSuggestions, { query: { search } })).map(({ address }) => address);
}

it("prices by direction, passenger band, local night hours and extras", async () => {
  for (const [trip, expectedPrice] of [
    [{ passengerCount: 4 }, 80],
    [{ passengerCount: 5 }, 110],
    [{ passengerCount: 9 }, undefined],
    [{ pickup: "Nerja", dropoff: "Aeropuerto de Málaga" }, 80],
    [{ pickup: "Calle Larios 1, Málaga" }, undefined],
    [{ start: "2027-08-07T21:59:00+02:00" }, 80],
    [{ start: "2027-08-07T22:00:00+02:00" }, 92],
    [{ start: "2027-08-07T05:59:00+02:00" }, 92],
    [{ start: "2027-08-07T06:00:00+02:00" }, 80],
    [{ passengerCount: 3, childSeatCount: 2, luggageCount: 4 }, 92],
  ])
    expect(await getPrice(trip), JSON.stringify(trip)).toBe(expectedPrice);
});

it("prefers a client's tariff to an agency's, and gives a partner only their own", async () => {
  const [partner, otherPartner] = [await addTestPartner(company), await addTestPartner(company, "Norte")];
  const { agencyId } = partner.user;
  const { id: clientId } = await createRecord(clientEndpoints, { name: "Eventos" });
  await addTariff(70, { agencyId });
  await addTariff(60, { clientId });

  expect([
    await getPrice({ agencyId }),
    await getPrice({ agencyId, clientId }),
    await getPrice({ agencyId, passengerCount: 6 }),
  ]).toEqual([70, 60, 110]);
  expect([await getPrice({ clientId }, partner), await getPrice({ agencyId }, otherPartner)]).toEqual([70, 80]);
  await expect(addTariff(65, { agencyId })).rejects.toThrow(/DUPLICATE_TARIFF/);
});

it("fills a new service's price and duration, keeps given ones, and changes no service later", async () => {
  const service = await addTestService(company, ROUTE);
  expect(await addTestService(company, { ...ROUTE, price: 0, durationMinutes: 90 })).toMatchObject({
    price: 0,
    durationMinutes: 90,
  });
  await company.admin.call(tariffEndpoints.update, {
    params: tariff,
    body: { priceBands: [{ maxPassengerCount: 4, price: 99 }] },
  });
  expect(
    await company.admin.call(serviceEndpoints.update, { params: service, body: { notes: "Con cartel" } }),
  ).toMatchObject({ price: 80, durationMinutes: 65 });
});

it("locates and prices an alias by its saved address, whose own zone comes first", async () => {
  const params = await createRecord(savedAddressEndpoints, {
    address: "Hotel Marbella Beach",
    aliases: ["Htl. Mar Bch"],
    lat: 36.75,
    lng: -3.87,
  });
  expect(await addTestService(company, { pickup: "HTL MAR BCH", dropoff: "AGP" })).toMatchObject({
    pickupLat: 36.75,
    pickupMunicipalityCode: "29075",
    price: 80,
  });

  const zone = await createRecord(zoneEndpoints, { name: "Burriana" });
  await company.admin.call(savedAddressEndpoints.update, { params, body: { zoneId: zone.id } });
  await addTariff(85, { destinationZoneId: zone.id });
  expect(await getPrice({ dropoff: "hotel marbella beach" })).toBe(85);
  await expect(createRecord(savedAddressEndpoints, { address: "Otro", aliases: ["htl mar bch"] })).rejects.toThrow(
    /DUPLICATE_VALUE/,
  );
});

it("suggests the most used addresses first, and no other customer's to a partner", async () => {
  const partner = await addTestPartner(company);
  await createRecord(savedAddressEndpoints, { address: "Finca Alba", aliases: ["Casa de Ana"] });
  for (const dropoff of ["Casa de Ana", "Finca Alba", "casa de ana", "Finca Sol", "Finca Sol"])
    await addTestService(company, { dropoff });
  await addTestService(company, { dropoff: "Finca Luna", agencyId: partner.user.agencyId });

  expect(await listSuggestions("finca")).toEqual(["Finca Alba", "Finca Sol", "Finca Luna"]);
  expect(await listSuggestions("casa de ana")).toEqual(["Finca Alba"]);
  expect(await listSuggestions("finca", partner)).toEqual(["Finca Luna"]);
  expect(await listSuggestions("svq", partner)).toEqual([expect.stringContaining("(SVQ)")]);
  expect(await listSuggestions("frigil", partner)).toEqual(["Frigiliana, Málaga"]);
});

it("with savesAddresses, gives a chosen municipality to planned and later services at the same address", async () => {
  const { admin } = company;
  server.clock.setTime("2027-08-07T10:00+02:00");
  const addService = (fields) => addTestService(company, { start: "2027-08-08T10:00:00Z", pickup: "AGP", ...fields });
  const getService = (params) => admin.call(serviceEndpoints.get, { params });
  const dropoff = "HOTEL CALA JAZMIN";
  const [exception, editedService] = [await addService({ dropoff }), await addService({ dropoff })];
  const returnService = await addService({ pickup: "Hotel Cala Jazmín", dropoff: "HOTEL BRISA SERENA" });

  await admin.call(serviceEndpoints.update, { params: exception, body: { dropoffMunicipalityCode: "29069" } });
  expect(await getService(returnService)).toMatchObject({ pickupMunicipalityCode: null });

  const body = { dropoffMunicipalityCode: "29075", savesAddresses: true };
  await admin.call(serviceEndpoints.update, { params: editedService, body });
  expect(await getService(returnService)).toMatchObject({
    pickupMunicipalityCode: "29075",
    pickupLat: expect.closeTo(36.75, 1),
    dropoffMunicipalityCode: null,
  });
  expect(await getService(exception)).toMatchObject({ dropoffMunicipalityCode: "29069" });
  expect(await addService({ dropoff })).toMatchObject({ dropoffMunicipalityCode: "29075" });
  expect((await admin.call(savedAddressEndpoints.list)).items).toMatchObject([
    { address: dropoff, municipalityName: "Nerja" },
  ]);
});
