import { createContext, use, useEffect, useEffectEvent, useRef, type ReactNode, type RefObject } from "react";
import type { RequestForm, RequestValues } from "./request-form";

const DraftContext = createContext<RefObject<RequestValues | null>>({ current: null });

type Props = { children: ReactNode };

/** Holds the unsent request for the session, because a menu page unmounts when another is selected. */
export function RequestDraftProvider({ children }: Props): ReactNode {
  const draftRef = useRef<RequestValues>(null);
  return <DraftContext value={draftRef}>{children}</DraftContext>;
}

export function useRequestDraft(form: RequestForm): void {
  const draftRef = use(DraftContext);
  const restoreDraft = useEffectEvent(() => {
    if (draftRef.current) form.reset(draftRef.current, { keepDefaultValues: true });
  });
  const storeDraft = useEffectEvent(() => {
    draftRef.current = form.isSaved() ? null : form.getValues();
  });
  useEffect(() => {
    restoreDraft();
    return () => storeDraft();
  }, []);
}
