import { gzipSync } from "node:zlib";
import { Compression, TileType, zxyToTileId } from "pmtiles";
import type { TILE_BOUNDS } from "../src/tile-pack";

// Writes PMTiles version 3 (https://github.com/protomaps/PMTiles/blob/main/spec/v3/spec.md). The pmtiles package only reads.

const HEADER_BYTES = 127;
const MAX_ROOT_DIRECTORY_BYTES = 16_384 - HEADER_BYTES;

export type Tile = { zoom: number; x: number; y: number; bytes: Uint8Array };

function encodeVarint(value: number): number[] {
  return value < 0x80 ? [value] : [(value % 0x80) | 0x80, ...encodeVarint(Math.floor(value / 0x80))];
}

/** Identical tiles, such as those that are all land, are stored once. */
function encodeTiles(tiles: readonly Tile[]): { directory: Buffer; contents: Buffer[] } {
  const offsetsByContent = new Map<string, number>();
  const contents: Buffer[] = [];
  let nextOffset = 0;
  const entries = tiles
    .map(({ zoom, x, y, bytes }) => ({ id: zxyToTileId(zoom, x, y), content: gzipSync(bytes) }))
    .sort((left, right) => left.id - right.id)
    .map(({ id, content }) => {
      const key = content.toString("base64");
      if (!offsetsByContent.has(key)) {
        offsetsByContent.set(key, nextOffset);
        contents.push(content);
        nextOffset += content.length;
      }
      return { id, length: content.length, offset: offsetsByContent.get(key)! };
    });

  const idDeltas = entries.map(({ id }, index) => id - (entries[index - 1]?.id ?? 0));
  const runLengths = entries.map(() => 1);
  const lengths = entries.map(({ length }) => length);
  const offsets = entries.map(({ offset }) => offset + 1);
  const values = [entries.length, ...idDeltas, ...runLengths, ...lengths, ...offsets];
  return { directory: gzipSync(Buffer.from(values.flatMap(encodeVarint))), contents };
}

export function encodeArchive(tiles: readonly Tile[], { west, south, east, north }: typeof TILE_BOUNDS): Buffer {
  const { directory, contents } = encodeTiles(tiles);
  if (directory.length > MAX_ROOT_DIRECTORY_BYTES) {
    throw new RangeError(`Root directory of ${directory.length} bytes exceeds ${MAX_ROOT_DIRECTORY_BYTES}`);
  }
  const [metadata, leafDirectories] = [gzipSync("{}"), Buffer.alloc(0)];
  const sections = [directory, metadata, leafDirectories, Buffer.concat(contents)];
  const zooms = tiles.map((tile) => tile.zoom);

  const header = Buffer.alloc(HEADER_BYTES);
  let headerOffset = header.write("PMTiles\u0003");
  let sectionOffset = HEADER_BYTES;
  for (const { length } of sections) {
    for (const value of [sectionOffset, length]) headerOffset = header.writeBigUInt64LE(BigInt(value), headerOffset);
    sectionOffset += length;
  }
  for (const count of [tiles.length, tiles.length, contents.length]) {
    headerOffset = header.writeBigUInt64LE(BigInt(count), headerOffset);
  }
  const clusteredFlag = 1;
  for (const value of [
    clusteredFlag,
    Compression.Gzip,
    Compression.Gzip,
    TileType.Mvt,
    Math.min(...zooms),
    Math.max(...zooms),
  ]) {
    headerOffset = header.writeUInt8(value, headerOffset);
  }
  for (const degrees of [west, south, east, north]) {
    headerOffset = header.writeInt32LE(Math.round(degrees * 1e7), headerOffset);
  }
  return Buffer.concat([header, ...sections]);
}
