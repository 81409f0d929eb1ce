import { DomainError } from "../errors";

export const OPEN_QUOTE_STATES = ["draft", "sent"] as const;
export const STORED_QUOTE_STATES = [...OPEN_QUOTE_STATES, "accepted", "rejected"] as const;

/** `expired` is never stored: an open quote is expired from the day after `validUntil`. */
export const QUOTE_STATES = [...STORED_QUOTE_STATES, "expired"] as const;

export type QuoteState = (typeof QUOTE_STATES)[number];

type QuoteAction = "edit" | "send" | "accept" | "reject" | "delete";

const STATES_BY_ACTION: Record<QuoteAction, readonly QuoteState[]> = {
  edit: [...OPEN_QUOTE_STATES, "expired", "rejected"],
  send: OPEN_QUOTE_STATES,
  accept: OPEN_QUOTE_STATES,
  reject: [...OPEN_QUOTE_STATES, "expired"],
  delete: ["draft", "expired", "rejected"],
};

export function isQuoteActionAllowed(state: QuoteState, action: QuoteAction): boolean {
  return STATES_BY_ACTION[action].includes(state);
}

export function assertQuoteAction({ id, state }: { id: string; state: QuoteState }, action: QuoteAction): void {
  if (isQuoteActionAllowed(state, action)) return;
  throw new DomainError(
    state === "expired" ? "QUOTE_EXPIRED" : "INVALID_TRANSITION",
    `Cannot ${action} quote ${id} in state ${state}`,
  );
}

export function getQuoteState(
  { state, validUntil }: { state: QuoteState; validUntil: string },
  today: string,
): QuoteState {
  return isQuoteActionAllowed(state, "accept") && validUntil < today ? "expired" : state;
}
