import AsyncStorage from "@react-native-async-storage/async-storage";
import { createJSONStorage, type PersistOptions, type StateStorage } from "zustand/middleware";

/** Nothing awaits these writes. On a full device the state stays in memory, from where error reports are still sent. */
const storage: StateStorage = {
  getItem: (key) => AsyncStorage.getItem(key),
  setItem: (key, text) => AsyncStorage.setItem(key, text).catch(() => undefined),
  removeItem: (key) => AsyncStorage.removeItem(key),
};

/** `startServices` rehydrates the store before the first render. */
export function createPersistOptions<State>(name: string): PersistOptions<State> {
  return { name: `traslia:${name}`, version: 1, storage: createJSONStorage(() => storage), skipHydration: true };
}
