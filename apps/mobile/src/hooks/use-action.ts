import { useState } from "react";
import { useFeedbackStore } from "@/store/feedback-store";
import { useScreenFrame } from "@/theme/screen-frame";

type Action<Args extends unknown[]> = { run: (...args: Args) => void; isPending: boolean };

/** Runs `task`; a failure opens a dialog that explains it and, for a fault, offers a retry. */
export async function runReportingFailure(screenName: string, task: () => Promise<unknown>): Promise<void> {
  try {
    await task();
  } catch (error) {
    useFeedbackStore.setState({
      failure: { error, screenName, retry: () => void runReportingFailure(screenName, task) },
    });
  }
}

/** Asynchronous work behind a button outside a form. */
export function useAction<Args extends unknown[]>(task: (...args: Args) => Promise<unknown>): Action<Args> {
  const { name: screenName } = useScreenFrame();
  const [isPending, setPending] = useState(false);

  function run(...args: Args): void {
    void runReportingFailure(screenName, () => {
      setPending(true);
      return task(...args).finally(() => setPending(false));
    });
  }
  return { run, isPending };
}
