import type { Ref } from "react";

export type MapFrameHandle = { postMessage: (json: string) => void };

export type MapFrameProps = { ref: Ref<MapFrameHandle>; title: string; onMessage: (json: string) => void };
