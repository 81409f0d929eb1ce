import path from "node:path";
import express, { Router } from "express";

/** Directories of the web build whose file names contain a content hash. */
const IMMUTABLE_DIRECTORIES = ["_expo", "assets"];

/** Serves the web build. Any path without a file extension is a screen's URL and gets `index.html`. */
export function createWebAppRouter(buildDirectory: string): Router {
  const router = Router();
  for (const directory of IMMUTABLE_DIRECTORIES) {
    router.use(
      `/${directory}`,
      express.static(path.join(buildDirectory, directory), { immutable: true, maxAge: "1y" }),
    );
  }
  router.use(express.static(buildDirectory));
  router.get(/^[^.]*$/, (_request, response) => response.sendFile("index.html", { root: buildDirectory }));
  return router;
}
