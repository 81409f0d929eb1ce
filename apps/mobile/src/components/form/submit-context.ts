import { createContext } from "react";

/** Submits the enclosing form; single-line fields call it on Enter. */
export const SubmitContext = createContext<(() => void) | undefined>(undefined);
