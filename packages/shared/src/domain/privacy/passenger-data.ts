import type { PassengerIdentity } from "../../contract/privacy";
import { normalizeSearchText } from "../input/normalize-text";

/** Replaces an erased name in every language. */
export const ERASED_NAME = "***";

export type PassengerFilter = {
  matches: (passenger: PassengerIdentity) => boolean;
  /** Removes the passenger from free text. */
  redactText: (text: string) => string;
};

type Fields = Record<string, unknown>;

const BOOKING_DETAIL_KEYS = ["passengerPhone", "flightNumber", "notes", "officeNotes", "sentTo"];
const FREE_TEXT_KEY_PATTERN = /^(reason|text|description)$|Reason$/;

export const ALL_PASSENGERS: PassengerFilter = { matches: () => true, redactText: (text) => text };

function escapeCharacter(character: string): string {
  return `\\u{${character.codePointAt(0)!.toString(16)}}`;
}

/** Matches the whole name, ignoring case and accents. `phone` excludes namesakes who have another phone. */
export function createPassengerFilter({ name, phone }: PassengerIdentity): PassengerFilter {
  const searchName = normalizeSearchText(name);
  const nameSource = [...searchName].map((letter) => (letter === " " ? "\\s+" : `${escapeCharacter(letter)}\\p{M}*`));
  const sources = [nameSource.join(""), ...(phone ? [[...phone].map(escapeCharacter).join("\\s?")] : [])];
  const pattern = new RegExp(`(?<![\\p{L}\\p{M}])(${sources.join("|")})(?![\\p{L}\\p{M}])`, "giu");
  return {
    matches: (other) =>
      normalizeSearchText(other.name) === searchName && (!phone || !other.phone || other.phone === phone),
    redactText: (text) => text.normalize("NFD").replace(pattern, ERASED_NAME).normalize(),
  };
}

function isObject(value: unknown): value is Fields {
  return typeof value === "object" && value !== null;
}

/** Applies `transform` to each field at any depth. Array items and the `from` and `to` of a change keep their parent's key. */
function mapFields(
  value: unknown,
  transform: (value: unknown, key: string, parent: Fields) => unknown,
  key = "",
  parent: Fields = {},
): unknown {
  if (Array.isArray(value)) return value.map((item) => mapFields(item, transform, key, parent));
  if (!isObject(value) || (key === "passengers" && "name" in value)) return transform(value, key, parent);
  return Object.fromEntries(
    Object.entries(value).map(([name, child]) => [
      name,
      mapFields(child, transform, name === "from" || name === "to" ? key : name, value),
    ]),
  );
}

function readPassenger(value: unknown, key: string, parent: Fields): PassengerIdentity | null {
  if (key === "passengers" && isObject(value)) return value as PassengerIdentity;
  if (key !== "passengerName" || typeof value !== "string") return null;
  return { name: value, phone: parent.passengerPhone as string | undefined };
}

/** The passengers of a row or history entry that `filter` matches. */
export function findPassengers(record: object, filter: PassengerFilter): PassengerIdentity[] {
  const passengers: PassengerIdentity[] = [];
  mapFields(record, (value, key, parent) => {
    const passenger = readPassenger(value, key, parent);
    if (passenger && filter.matches(passenger)) passengers.push(passenger);
  });
  return passengers;
}

/** A copy of `record` without the matching passengers and the personal details of their booking. */
export function erasePassengerData<Item extends object>(record: Item, filter: PassengerFilter): Item {
  return mapFields(record, (value, key, parent) => {
    const passenger = readPassenger(value, key, parent);
    if (passenger && filter.matches(passenger))
      return isObject(value) ? { ...value, name: ERASED_NAME, phone: null } : ERASED_NAME;
    if (BOOKING_DETAIL_KEYS.includes(key)) return null;
    return typeof value === "string" && FREE_TEXT_KEY_PATTERN.test(key) ? filter.redactText(value) : value;
  }) as Item;
}
