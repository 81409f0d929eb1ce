import { writeFileSync } from "node:fs";
import { addTestDriver, addTestService, sendDriverAction } from "@traslia/dev/testing/test-records";
import { locationEndpoints } from "@traslia/shared/contract/locations";
import { encodeArchive } from "../packages/map/build/encode-archive";
import { generateTiles } from "../packages/map/build/generate-tiles";
import { pressButton } from "./support/actions";
import { expect, test } from "./support/fixtures";

const BUNDLED_LAND_COLOR = "248,245,236,255";
/** The colour of `earth` in Protomaps' light style. */
const STREET_LAND_COLOR = "226,223,218,255";

/** An archive in the Protomaps schema that covers the surroundings of Madrid. */
function createStreetArchive() {
  const coordinates = [
    [
      [-4, 40],
      [-3, 40],
      [-3, 41],
      [-4, 41],
      [-4, 40],
    ],
  ];
  const tiles = generateTiles([{ name: "earth", minZoom: 0, data: { type: "Polygon", coordinates } }]);
  return encodeArchive(tiles, { west: -4, south: 40, east: -3, north: 41 });
}

test("draws the islands from the bundled tiles, and the operator's extract within its bounds", async ({
  openApp,
  company,
  server,
}, testInfo) => {
  const { config } = server.dependencies;
  config.mapTilesFile = testInfo.outputPath("streets.pmtiles");
  writeFileSync(config.mapTilesFile, createStreetArchive());
  const sites = [
    { name: "Tenerife", lat: 28.27, lng: -16.6, expectedColor: BUNDLED_LAND_COLOR },
    { name: "Madrid", lat: 40.42, lng: -3.7, expectedColor: STREET_LAND_COLOR },
    { name: "Menorca", lat: 39.97, lng: 4.08, expectedColor: BUNDLED_LAND_COLOR },
  ];
  const at = server.clock.now().toISOString();
  for (const { name, lat, lng } of sites) {
    const driver = await addTestDriver(company, name);
    const { id } = await addTestService(company, driver.assignment);
    for (const type of ["confirm", "start"])
      await sendDriverAction(driver, id, { type, startKm: 1000, occurredAt: at });
    await driver.call(locationEndpoints.create, { body: { pings: [{ lat, lng, at }] } });
  }

  const page = await openApp("/map", company.admin);
  const map = page.frameLocator("iframe");
  await expect(map.getByRole("img", { name: /^Tenerife/ })).toBeInViewport();
  for (const { name, expectedColor } of sites) {
    await pressButton(page, `Show ${name} on the map`);
    const listTileColors = () =>
      map
        .locator("canvas")
        .evaluateAll((tiles) => tiles.map((tile) => tile.getContext("2d").getImageData(128, 128, 1, 1).data.join()));
    await expect(map.getByText(name)).toBeInViewport();
    await expect.poll(listTileColors).toContain(expectedColor);
  }
  await expect(map.getByText(/Protomaps/)).toBeVisible();
  config.mapTilesFile = undefined;
});
