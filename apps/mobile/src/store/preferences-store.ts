import type { Language } from "@traslia/shared/domain/languages";
import { create } from "zustand";
import { persist } from "zustand/middleware";
import { createPersistOptions } from "./persist-options";

type Preferences = {
  /** Null follows the device. */
  language: Language | null;
};

export const usePreferencesStore = create(
  persist((): Preferences => ({ language: null }), createPersistOptions("preferences")),
);
