/** Generates the data file that the server reads. */
export default async function setUpTestRun(): Promise<void> {
  await import("../../apps/api/build/build-gazetteer");
}
