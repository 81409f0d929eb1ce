import { fileURLToPath } from "node:url";
import { buildSync } from "esbuild";
import { TILE_ELEMENT_ID } from "../src/tile-pack";

/** `connect-src` serves the operator's street tiles, whose URL only the app can supply. */
const CONTENT_SECURITY_POLICY =
  "default-src 'none'; script-src 'unsafe-inline'; style-src 'unsafe-inline'; img-src data:; connect-src http: https:";

function bundleFile(fileName: string): string {
  return buildSync({
    entryPoints: [fileURLToPath(new URL(`../page/${fileName}`, import.meta.url))],
    bundle: true,
    minify: true,
    write: false,
    target: "es2020",
    loader: { ".png": "dataurl" },
  }).outputFiles[0]!.text;
}

/** One HTML file with its code, styles and tiles inline. */
export function renderPage(tileArchive: Buffer): string {
  return `<!doctype html>
<html lang="es">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">
<title>Traslia</title>
<style>${bundleFile("map.css")}</style>
<div id="map" role="group"></div>
<script id="${TILE_ELEMENT_ID}" type="text/plain">${tileArchive.toString("base64")}</script>
<script>${bundleFile("main.ts")}</script>
</html>`;
}
