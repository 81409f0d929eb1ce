import { useDeferredValue, type ReactNode } from "react";

type Props = { children: ReactNode };

/**
 * Mounts and updates `children` in an interruptible render, after the enclosing component has painted.
 * They must not include a text input whose value that component controls.
 */
export function DeferredContent({ children }: Props): ReactNode {
  return useDeferredValue(children, null);
}
