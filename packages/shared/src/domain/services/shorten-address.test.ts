import { expect, it } from "vitest";
import { shortenAddress } from "./shorten-address";

it.each([
  ["Málaga Airport (AGP)", "AGP"],
  ["Aeropuerto de Málaga", "Aerop. Málaga"],
  ["Hotel Miramar, Marbella", "Marbella"],
  ["Calle Larios, 8, 29005 Málaga, España", "Málaga"],
  ["Calle Larios, 8", "Calle Larios"],
  ["T3", "T3"],
])("shortens %s to %s", (address, expected) => {
  expect(shortenAddress(address)).toBe(expected);
});
