import mapPage from "@traslia/map/map.html";
import { Asset } from "expo-asset";
import { useImperativeHandle, useRef, type ReactNode } from "react";
import { useBrowserEvent } from "@/hooks/use-browser-event";
import type { MapFrameProps } from "./map-frame-props";

const FRAME_STYLE = { position: "absolute", width: "100%", height: "100%", border: 0 } as const;

export function MapFrame({ ref, title, onMessage }: MapFrameProps): ReactNode {
  const frameRef = useRef<HTMLIFrameElement>(null);
  // The sandboxed page has an opaque origin, so it is identified by its window.
  useImperativeHandle(
    ref,
    () => ({ postMessage: (json) => frameRef.current?.contentWindow?.postMessage(json, "*") }),
    [],
  );
  useBrowserEvent("message", ({ source, data }) => {
    if (source === frameRef.current?.contentWindow) onMessage(data);
  });
  return (
    <iframe
      ref={frameRef}
      title={title}
      src={Asset.fromModule(mapPage).uri}
      sandbox="allow-scripts"
      style={FRAME_STYLE}
    />
  );
}
