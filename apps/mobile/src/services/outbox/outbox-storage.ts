import AsyncStorage from "@react-native-async-storage/async-storage";
import { reportStorageFailure } from "../offline/storage-failure";
import { runExclusively } from "../run-exclusively";
import { deletePhoto } from "./outbox-photos";
import { updateOutboxState, type OutboxEntry } from "./outbox-store";

export const OUTBOX_KEY_PREFIX = "traslia:outbox:";

function getEntryKey({ userId, sequenceNumber }: OutboxEntry): string {
  return `${OUTBOX_KEY_PREFIX}${userId}:${sequenceNumber}`;
}

async function listEntryKeys(userId: string): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(`${OUTBOX_KEY_PREFIX}${userId}:`));
}

function sortEntries(entries: OutboxEntry[]): OutboxEntry[] {
  return entries.sort((left, right) => left.sequenceNumber - right.sequenceNumber);
}

export function runWithEntryLock<Result>(task: () => Promise<Result>): Promise<Result> {
  return runExclusively("outbox-entries", task);
}

/** Storage is the source of truth, because another browser tab may have changed it. */
export function loadEntries(userId: string): Promise<OutboxEntry[]> {
  return runWithEntryLock(async () => {
    const keys = await listEntryKeys(userId);
    const pairs = keys.length > 0 ? await AsyncStorage.multiGet(keys) : [];
    const entries = sortEntries(pairs.flatMap(([, text]) => (text ? [JSON.parse(text) as OutboxEntry] : [])));
    updateOutboxState(userId, () => ({ entries }));
    return entries;
  });
}

/** Requires the entry lock. */
export async function getNextSequenceNumber(userId: string): Promise<number> {
  const keys = await listEntryKeys(userId);
  return keys.reduce((maximum, key) => Math.max(maximum, Number(key.split(":").at(-1))), 0) + 1;
}

/** Adds `entry`, or replaces the one with its `sequenceNumber`. Requires the entry lock. */
export async function writeEntry(entry: OutboxEntry): Promise<void> {
  await AsyncStorage.setItem(getEntryKey(entry), JSON.stringify(entry));
  updateOutboxState(entry.userId, ({ entries }) => ({
    entries: sortEntries([...entries.filter((other) => other.sequenceNumber !== entry.sequenceNumber), entry]),
  }));
}

export function removeEntriesFromState(userId: string, removedEntries: readonly OutboxEntry[]): void {
  const removedNumbers = new Set(removedEntries.map(({ sequenceNumber }) => sequenceNumber));
  updateOutboxState(userId, ({ entries }) => ({
    entries: entries.filter(({ sequenceNumber }) => !removedNumbers.has(sequenceNumber)),
  }));
}

export async function deleteEntries(userId: string, entries: readonly OutboxEntry[]): Promise<void> {
  await runWithEntryLock(async () => {
    await AsyncStorage.multiRemove(entries.map(getEntryKey));
    removeEntriesFromState(userId, entries);
  });
  await Promise.all(entries.map(({ action }) => deletePhoto(action))).catch(reportStorageFailure);
}
