import type { RouteSheet } from "@traslia/shared/contract/route-sheets";
import { serializeRouteSheet } from "@traslia/shared/domain/route-sheets/route-sheet";
import { CryptoDigestAlgorithm, digestStringAsync } from "expo-crypto";
import { useEffect, useState } from "react";
import { useOutboxStore } from "@/services/outbox/outbox-store";

/** `stored` means that the sheet is on the device and its content has the server's hash. Undefined while hashing. */
export function useSheetStatus(sheet: RouteSheet): "stored" | "notStored" | "invalid" | undefined {
  const text = serializeRouteSheet(sheet);
  const isStored = useOutboxStore((state) => state.storedSheetHashes.includes(sheet.routeSheetHash));
  const [digest, setDigest] = useState<{ text: string; hash: string }>();

  useEffect(() => {
    void digestStringAsync(CryptoDigestAlgorithm.SHA256, text).then((hash) => setDigest({ text, hash }));
  }, [text]);

  if (digest?.text !== text) return undefined;
  if (digest.hash !== sheet.routeSheetHash) return "invalid";
  return isStored ? "stored" : "notStored";
}
