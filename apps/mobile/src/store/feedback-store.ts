import { create } from "zustand";

type Toast = { message: string; action?: { label: string; onPress: () => void } };

type Confirmation = {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
};

type FeedbackState = {
  toast: (Toast & { sequenceNumber: number }) | null;
  confirmation: (Confirmation & { resolve: (isConfirmed: boolean) => void }) | null;
  failure: { error: unknown; screenName: string; retry: () => void } | null;
};

export const useFeedbackStore = create<FeedbackState>(() => ({ toast: null, confirmation: null, failure: null }));

let toastCount = 0;

export function showToast(message: string, action?: Toast["action"]): void {
  useFeedbackStore.setState({ toast: { message, action, sequenceNumber: ++toastCount } });
}

export function requestConfirmation(confirmation: Confirmation): Promise<boolean> {
  return new Promise<boolean>((resolve) =>
    useFeedbackStore.setState({ confirmation: { ...confirmation, resolve } }),
  ).finally(() => useFeedbackStore.setState({ confirmation: null }));
}
