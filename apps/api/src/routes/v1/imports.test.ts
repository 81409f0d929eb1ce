import { runDueJobs, runScheduledJobs } from "@traslia/dev/testing/run-jobs";
import { createTestCompany } from "@traslia/dev/testing/test-company";
import { addTestTariff, importTestList, previewTestList } from "@traslia/dev/testing/test-imports";
import { setUpInvoicing } from "@traslia/dev/testing/test-invoices";
import {
  addTestDriver,
  advanceTestService,
  listTestServices,
  updateTestService,
} from "@traslia/dev/testing/test-records";
import { setUpTestServer } from "@traslia/dev/testing/vitest-server";
import { agencyEndpoints } from "@traslia/shared/contract/agencies";
import { clientEndpoints } from "@traslia/shared/contract/clients";
import { driverEndpoints } from "@traslia/shared/contract/drivers";
import { importEndpoints } from "@traslia/shared/contract/imports";
import { invoiceEndpoints } from "@traslia/shared/contract/invoice-endpoints";
import { serviceEndpoints } from "@traslia/shared/contract/service-endpoints";
import { tariffEndpoints } from "@traslia/shared/contract/tariffs";
import { vehicleEndpoints } from "@traslia/shared/contract/vehicles";
import { beforeEach, describe, expect, it } from "vitest";

const server = await setUpTestServer();
const { pool } = server.dependencies;
let company;

beforeEach(async () => {
  server.clock.setTime("2027-08-06T18:00:00Z");
  company = await createTestCompany(server);
});

const ARRIVAL = {
  Ref: "A1",
  Fecha: "07/08/2027",
  Hora: "10:00",
  Pasajero: "Ana Gil",
  Pax: 2,
  Origen: "AGP",
  Destino: "Hotel Sol, Nerja",
  Precio: "",
  Estado: "",
  Notas: "",
};
const DEPARTURE = { Fecha: "14/08/2027", Origen: "Hotel Sol, Nerja", Destino: "AGP" };

const buildList = (rows) =>
  [Object.keys(ARRIVAL), ...rows.map((row) => Object.values({ ...ARRIVAL, ...row }))].map((cells) => cells.join(";"));
const importRows = (rows, options) => importTestList(company, buildList(rows), options);
const addAgency = async (name) =>
  (await company.admin.call(agencyEndpoints.create, { body: { name, commissionRate: 0 } })).id;
const listIssueCodes = ({ preview }) => preview.rows.flatMap(({ issues }) => issues.map(({ code }) => code));

describe("a first list", () => {
  it("changes nothing until applied, and locates each error", async () => {
    const preview = await previewTestList(
      company,
      buildList([{}, { Ref: "A2", Hora: "tarde" }, {}, { Ref: "A3", Estado: "Anulada" }]),
    );
    expect(preview.rows).toMatchObject([
      { rowNumber: 2, status: "new", trip: { start: "2027-08-07T08:00:00.000Z" } },
      {
        rowNumber: 3,
        status: "invalid",
        issues: [{ code: "INVALID_TIME", column: "C", heading: "Hora", value: "tarde" }],
      },
      { status: "invalid", issues: [{ code: "DUPLICATE_ROW", params: { rowNumber: 2 } }] },
      { status: "cancelled" },
    ]);
    expect(await listTestServices(company)).toEqual([]);

    const expectedCounts = { createdCount: 1, updatedCount: 0, cancelledCount: 1, unchangedCount: 0, errorCount: 2 };
    expect(await company.admin.call(importEndpoints.apply, { params: preview })).toEqual(expectedCounts);
    expect(await company.admin.call(importEndpoints.apply, { params: preview })).toEqual(expectedCounts);
    expect((await listTestServices(company)).map(({ state }) => state).sort()).toEqual(["cancelled", "draft"]);
  });

  it("creates each booking once when two copies are applied together", async () => {
    await Promise.all([importRows([{}]), importRows([{}])]);
    expect(await listTestServices(company)).toHaveLength(1);
  });

  it("stores nothing if its last write fails", async () => {
    await pool.query("alter table imported_bookings add constraint failing check (false) not valid");
    await expect(importRows([{}, { Ref: "A2" }])).rejects.toThrow();
    await pool.query("alter table imported_bookings drop constraint failing");
    expect(await listTestServices(company)).toEqual([]);
  });

  it("remembers corrections for their agency only", async () => {
    const agencyId = await addAgency("Sur");
    const buildLines = (reference) => [
      "Ref;Fecha;Quién;Origen;Destino;Precio",
      `${reference};7/8/27 10:00;Ana;AGP;Nerja;55`,
    ];
    await importTestList(company, buildLines("A1"), {
      agencyId,
      mapping: { Quién: "passengerName" },
      pricesIncludeVat: true,
    });
    expect((await importTestList(company, buildLines("A2"), { agencyId })).createdCount).toBe(1);
    expect(await listTestServices(company)).toMatchObject([{ price: 50, agencyId }, { price: 50 }]);
    expect((await previewTestList(company, buildLines("A3"), { agencyId: await addAgency("Norte") })).errorCount).toBe(
      1,
    );
  });

  it("deletes the file on apply, an unapplied one after two hours, and listed values 30 days after the trip", async () => {
    const countRows = async (source) =>
      (await pool.query(`select from ${source} and company_id = $1`, [company.id])).rowCount;
    await importRows([{}]);
    await previewTestList(company, buildList([{}]));
    expect(await countRows("imports where content is not null")).toBe(1);
    server.clock.setTime("2027-08-06T20:01:00Z");
    await runDueJobs(server);
    expect([await countRows("imports where true"), await countRows("imported_bookings where true")]).toEqual([0, 1]);
    server.clock.setTime("2027-09-07T00:00:00Z");
    await runScheduledJobs(server, ["delete-past-imported-bookings"]);
    expect(await countRows("imported_bookings where true")).toBe(0);
  });
});

describe("a newer list", () => {
  it("updates a booking, and keeps its assignment, the office's edits and absent bookings", async () => {
    await importRows([{ Precio: 80 }, { Ref: "A2", Hora: "20:00" }]);
    const { assignment } = await addTestDriver(company);
    await updateTestService(company, (await listTestServices(company))[0], {
      ...assignment,
      price: 70,
      dropoff: "Hotel Sol, puerta norte",
    });

    const result = await importRows([{ Ref: "a1", Hora: "11:30", Pax: 3, Precio: 90 }]);
    expect(result).toMatchObject({ updatedCount: 1, createdCount: 0 });
    expect(result.preview.rows[0].conflicts).toEqual([{ field: "price", from: 70, to: 90 }]);
    expect(await listTestServices(company)).toMatchObject([
      {
        ...assignment,
        start: "2027-08-07T09:30:00.000Z",
        passengers: [{ count: 3 }],
        price: 70,
        dropoff: "Hotel Sol, puerta norte",
      },
      { externalReference: "A2", state: "draft", version: 1 },
    ]);
  });

  it("tells the legs of one reference apart, whichever of them a list holds", async () => {
    await importRows([{}]);
    expect((await importRows([DEPARTURE])).createdCount).toBe(1);
    const movedDeparture = { ...DEPARTURE, Fecha: "15/08/2027", Origen: "Hotel Mar, Mijas" };
    expect((await importRows([movedDeparture])).updatedCount).toBe(1);
    expect((await importRows([movedDeparture, {}])).unchangedCount).toBe(2);
    expect(await listTestServices(company)).toMatchObject([
      { pickup: "AGP", version: 1 },
      { pickup: "Hotel Mar, Mijas" },
    ]);
  });

  it("matches without a reference on start, passenger and route, also after the office moved the start", async () => {
    await importRows([{ Ref: "" }]);
    await updateTestService(company, (await listTestServices(company))[0], { start: "2027-08-07T12:00:00Z" });
    expect(
      await importRows([
        { Ref: "", Pasajero: "ANA GIL", Pax: 4 },
        { Ref: "", Pasajero: "Luis" },
      ]),
    ).toMatchObject({ updatedCount: 1, createdCount: 1 });
    expect((await listTestServices(company))[1]).toMatchObject({
      start: "2027-08-07T12:00:00.000Z",
      passengers: [{ count: 4 }],
    });
  });

  it("does not match another agency's reference, but warns of the same trip", async () => {
    await importRows([{}], { agencyId: await addAgency("Sur") });
    const result = await importRows([{}], { agencyId: await addAgency("Norte") });
    expect([result.createdCount, ...listIssueCodes(result)]).toEqual([1, "POSSIBLE_DUPLICATE"]);
  });

  it("cancels, reinstates what a list cancelled, and respects the office's cancellation", async () => {
    await importRows([{}]);
    expect((await importRows([{ Estado: "Cancelada" }])).cancelledCount).toBe(1);
    expect(listIssueCodes(await importRows([{}]))).toEqual(["BOOKING_REINSTATED"]);
    expect((await importRows([{}])).unchangedCount).toBe(1);

    const params = (await listTestServices(company)).find(({ state }) => state === "draft");
    await company.admin.call(serviceEndpoints.cancel, { params, body: { reason: "Llamó el cliente" } });
    expect(listIssueCodes(await importRows([{}]))).toEqual(["CANCELLED_BY_OFFICE"]);
    expect(await listTestServices(company)).toHaveLength(2);
  });

  it("leaves started, closed and invoiced services alone", async () => {
    const rows = ["10:00", "14:00", "18:00"].map((Hora) => ({ Ref: Hora, Hora, Precio: 80 }));
    await importRows(rows);
    const [closed, started, invoiced] = await listTestServices(company);
    const driver = await addTestDriver(company);
    for (const [state, service] of Object.entries({ closed, started })) {
      await updateTestService(company, service, driver.assignment);
      await advanceTestService(driver, service.id, state);
    }
    await setUpInvoicing(company);
    await company.admin.call(invoiceEndpoints.issue, { body: { serviceIds: [invoiced.id] } });

    const services = await listTestServices(company);
    for (const changes of [{ Precio: 99 }, { Estado: "Cancelada" }])
      expect(listIssueCodes(await importRows(rows.map((row) => ({ ...row, ...changes }))))).toEqual(
        Array(3).fill("SERVICE_LOCKED"),
      );
    expect(await listTestServices(company)).toEqual(services);
  });

  it("skips only the row whose new start its assignment blocks", async () => {
    await importRows([{}]);
    const { assignment, vehicle } = await addTestDriver(company);
    await updateTestService(company, (await listTestServices(company))[0], assignment);
    await company.admin.call(vehicleEndpoints.update, { params: vehicle, body: { active: false } });
    const result = await importRows([{ Hora: "12:00" }, { Ref: "A2" }]);
    expect([result.createdCount, result.errorCount, ...listIssueCodes(result)]).toEqual([1, 1, "ASSIGNMENT_BLOCKED"]);
  });

  it("prices by tariff unless the list has a price, and again only when the trip changes", async () => {
    const tariff = await addTestTariff(company);
    const listPrices = async () => (await listTestServices(company)).map(({ price }) => price);
    const rows = [{}, { Ref: "A2", Hora: "12:00", Precio: 0 }];
    await importRows(rows);
    await company.admin.call(tariffEndpoints.update, {
      params: tariff,
      body: { priceBands: [{ maxPassengerCount: 8, price: 120 }] },
    });
    await importRows(rows.map((row) => ({ ...row, Notas: "Con cartel" })));
    expect(await listPrices()).toEqual([80, 0]);
    await importRows(rows.map((row) => ({ ...row, Pax: 6 })));
    expect(await listPrices()).toEqual([120, 0]);
  });
});

describe("a company's first day", () => {
  const listRecords = async (endpoints) => (await company.admin.call(endpoints.list, { query: {} })).items;

  it("loads vehicles, then drivers with their usual vehicle and documents", async () => {
    const vehicleLines = [
      "Matrícula;Marca;Modelo;Plazas;ITV",
      "1234-bcd;Mercedes;Vito;8;15/03/2028",
      "5678 FGH;Skoda;Superb;;",
    ];
    expect(await importTestList(company, vehicleLines, { kind: "vehicles" })).toMatchObject({
      createdCount: 1,
      errorCount: 1,
      preview: {
        rows: expect.arrayContaining([
          expect.objectContaining({
            label: "1234-bcd Mercedes Vito",
            newValues: [
              { field: "seats", from: null, to: 8 },
              { field: "inspectionExpiry", from: null, to: "2028-03-15" },
            ],
          }),
        ]),
      },
    });
    const [vehicle] = await listRecords(vehicleEndpoints);
    expect(vehicle).toMatchObject({
      plate: "1234BCD",
      model: "Mercedes Vito",
      seats: 8,
      documentExpiries: { inspection: "2028-03-15" },
    });

    const importDrivers = (...lines) =>
      importTestList(company, ["Nombre;Apellidos;Móvil;Vehículo;Caducidad CAP", ...lines], { kind: "drivers" });
    expect(
      listIssueCodes(await importDrivers("Nuria;Campos;600000001;1234 BCD;20/01/2028", "Omar;Benali;;9999ZZZ;")),
    ).toEqual(["UNKNOWN_VEHICLE"]);
    expect(await importDrivers("Nuria;Campos;;;20/01/2033", "Omar;Benali;;;")).toMatchObject({
      updatedCount: 1,
      unchangedCount: 1,
    });
    expect(await listRecords(driverEndpoints)).toMatchObject([
      { name: "Nuria Campos", phone: "+34600000001", defaultVehicleId: vehicle.id, capExpiry: "2033-01-20" },
      { name: "Omar Benali", defaultVehicleId: null },
    ]);
  });

  it("loads clients, checks their tax ids and matches on them", async () => {
    const importClients = (...lines) =>
      importTestList(company, ["Razón social;CIF;País", ...lines], { kind: "clients" });
    expect(
      listIssueCodes(await importClients("Levante;a-12345674;", "Sunway;DE123456788;Alemania", "Mal;A12345675;")),
    ).toEqual(["INVALID_TAX_ID"]);
    await importClients("Levante S.A.;A12345674;España");
    expect(await listRecords(clientEndpoints)).toMatchObject([
      { name: "Levante S.A.", taxId: "A12345674" },
      { name: "Sunway", countryCode: "DE", taxIdType: "eu_vat" },
    ]);
  });
});
