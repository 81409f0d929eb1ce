import { PMTiles } from "pmtiles";
import { expect, it } from "vitest";
import { encodeArchive } from "./encode-archive";

it("writes an archive from which the pmtiles reader returns every tile", async () => {
  const tiles = Array.from({ length: 300 }, (_, index) => ({
    zoom: 9 + (index % 2),
    x: 500 - index,
    y: index,
    bytes: new Uint8Array(1 + (index % 100) * 5).fill(index % 100),
  }));
  const { buffer } = new Uint8Array(encodeArchive(tiles, { west: -18.5, south: 27, east: 4.5, north: 44 }));
  const archive = new PMTiles({
    getKey: () => "test",
    getBytes: async (offset, length) => ({ data: buffer.slice(offset, offset + length) }),
  });

  expect(await archive.getHeader()).toMatchObject({
    minZoom: 9,
    maxZoom: 10,
    minLon: -18.5,
    maxLat: 44,
    numTileContents: 100,
  });
  for (const { zoom, x, y, bytes } of tiles)
    expect(new Uint8Array((await archive.getZxy(zoom, x, y)).data)).toEqual(bytes);
  expect(await archive.getZxy(9, 0, 0)).toBeUndefined();
});
