import { Suspense, type ReactNode } from "react";
import { ErrorBoundary, type FallbackProps } from "react-error-boundary";
import { useScreenFrame } from "@/theme/screen-frame";
import { Screen, Spinner } from "../ui";
import { ErrorPanel } from "./error-panel";

function FailedScreen({ error, resetErrorBoundary }: FallbackProps): ReactNode {
  const { name, title } = useScreenFrame();
  return (
    <Screen title={title}>
      <ErrorPanel error={error} screenName={name} onRetry={resetErrorBoundary} />
    </Screen>
  );
}

type Props = { children: ReactNode };

export function ScreenErrorBoundary({ children }: Props): ReactNode {
  return (
    <ErrorBoundary FallbackComponent={FailedScreen}>
      <Suspense fallback={<Spinner />}>{children}</Suspense>
    </ErrorBoundary>
  );
}
