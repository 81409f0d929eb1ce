/** What a dispatcher calls an address: its airport code, else its last part that is a name, usually the town. */
export function shortenAddress(address: string): string {
  const airportCode = /\(([A-Z]{3})\)/.exec(address)?.[1];
  const names = address.split(",").map((part) => part.replace(/^\s*\d{5}\b/, "").trim());
  const shortName = names.filter((name) => /^\D{3}/.test(name) && !/^(España|Spain|s\/n)$/i.test(name)).at(-1);
  return airportCode ?? shortName?.replace(/^Aeropuerto (de )?/i, "Aerop. ") ?? address;
}
