import AsyncStorage from "@react-native-async-storage/async-storage";
import { runExclusively } from "../run-exclusively";

const KEY_PREFIX = "traslia:query:";
const INDEX_KEY = `${KEY_PREFIX}index`;
const LOCK_NAME = "query-storage";

/** Below Android's 2 MB per entry, and leaves the outbox room within every platform's total. */
const BUDGET_CHARACTER_COUNT = 1_500_000;

/** Most recently written first. */
type StorageIndex = [key: string, characterCount: number][];

export function readStoredQuery(name: string): Promise<string | null> {
  return AsyncStorage.getItem(KEY_PREFIX + name);
}

/** Evicts the least recently written queries that exceed the budget. */
export function writeStoredQuery(name: string, text: string): Promise<void> {
  const key = KEY_PREFIX + name;
  return runExclusively(LOCK_NAME, async () => {
    const storedIndex: StorageIndex = JSON.parse((await AsyncStorage.getItem(INDEX_KEY)) ?? "[]");
    const fitsBudget = text.length <= BUDGET_CHARACTER_COUNT;
    const index: StorageIndex = fitsBudget ? [[key, text.length]] : [];
    const evictedKeys = [key];
    let characterTotal = fitsBudget ? text.length : 0;

    for (const [otherKey, characterCount] of storedIndex) {
      if (otherKey === key) continue;
      characterTotal += characterCount + otherKey.length;
      if (characterTotal > BUDGET_CHARACTER_COUNT) evictedKeys.push(otherKey);
      else index.push([otherKey, characterCount]);
    }
    await AsyncStorage.multiRemove(evictedKeys);
    await AsyncStorage.setItem(INDEX_KEY, JSON.stringify(index));
    if (fitsBudget) await AsyncStorage.setItem(key, text);
  });
}

export function clearStoredQueries(): Promise<void> {
  return runExclusively(LOCK_NAME, async () => {
    const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
    await AsyncStorage.multiRemove([INDEX_KEY, ...keys]);
  });
}
