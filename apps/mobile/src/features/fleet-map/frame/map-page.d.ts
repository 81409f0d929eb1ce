/** A Metro asset that the map workspace's build generates. */
declare module "@traslia/map/map.html" {
  const assetId: number;
  export default assetId;
}
