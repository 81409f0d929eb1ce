import { randomUUID } from "node:crypto";
import type { LocalFile } from "@traslia/shared/contract/core/binary";
import type { FakeProcess } from "./fake-process";

/** Replacements, by module name, for everything native that the outbox and the session import. */
export function createFakeNativeModules(appProcess: FakeProcess): Record<string, object> {
  const { storage, keychain, files } = appProcess.device;
  const run = appProcess.runOperation.bind(appProcess);
  const runWrite = (write: () => unknown): Promise<unknown> =>
    run(() => (appProcess.drawFault("failedWrite") ? Promise.reject(new Error("ENOSPC")) : write()));

  return {
    "@react-native-async-storage/async-storage": {
      default: {
        getAllKeys: () => run(() => [...storage.keys()].sort()),
        multiGet: (keys: string[]) => run(() => keys.map((key) => [key, storage.get(key) ?? null])),
        setItem: (key: string, text: string) => runWrite(() => storage.set(key, text)),
        async multiRemove(keys: string[]) {
          for (const key of keys) await run(() => storage.delete(key));
        },
      },
    },
    "expo-crypto": { randomUUID },
    "expo-secure-store": {
      AFTER_FIRST_UNLOCK: 0,
      getItemAsync: (key: string) => run(() => keychain.get(key)),
      setItemAsync: (key: string, value: string) => run(() => keychain.set(key, value)),
    },
    "@/services/push/system-notifications": { systemNotifications: { scheduleNotification: async () => undefined } },
    "@/services/files/device-files": {
      createFormPart: ({ uri, name }: LocalFile) => run(() => new File([files.get(uri)!], name)),
    },
    "@/services/files/durable-files": {
      writeDurableText: (name: string, text: string) => run(() => files.set(name, text)),
      readDurableText: (name: string) => run(() => files.get(name)),
      copyToDurableFile: (uri: string, name: string) => runWrite(() => files.set(name, files.get(uri)!)),
      findDurableFileUri: (name: string) => run(() => (files.has(name) ? name : undefined)),
      deleteDurableFile: (name: string) => run(() => files.delete(name)),
    },
  };
}
