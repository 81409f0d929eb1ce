import { useEffect, useEffectEvent } from "react";
import { Platform } from "react-native";

/** Listens on `window`, in the capture phase, while `isEnabled`. Does nothing in the phone apps. */
export function useBrowserEvent<Type extends keyof WindowEventMap>(
  type: Type,
  listener: (event: WindowEventMap[Type]) => void,
  isEnabled = true,
): void {
  const handleEvent = useEffectEvent(listener);
  useEffect(() => {
    if (Platform.OS !== "web" || !isEnabled) return undefined;
    const controller = new AbortController();
    window.addEventListener(type, (event) => handleEvent(event), {
      capture: true,
      passive: false,
      signal: controller.signal,
    });
    return () => controller.abort();
  }, [type, isEnabled]);
}
