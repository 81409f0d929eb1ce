/** Spain with the Canary Islands, and enough of its neighbours to fill a wide screen. */
export const TILE_BOUNDS = { west: -32, south: 20, east: 20, north: 50 };

export const SPAIN_BOUNDS = { west: -18.4, south: 27.4, east: 4.5, north: 44 };

export const MAX_TILE_ZOOM = 10;

/** The element of the page whose text is the archive in base64. */
export const TILE_ELEMENT_ID = "tiles";
