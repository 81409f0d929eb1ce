import AsyncStorage from "@react-native-async-storage/async-storage";
import { createJSONStorage, type PersistOptions } from "zustand/middleware";

/** `startServices` rehydrates the store before the first render. */
export function createPersistOptions<State>(name: string): PersistOptions<State> {
  return { name: `traslia:${name}`, version: 1, storage: createJSONStorage(() => AsyncStorage), skipHydration: true };
}
