import { QueryClientProvider } from "@tanstack/react-query";
import { useFonts } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { useEffect, useState, type ReactNode } from "react";
import { PaperProvider } from "react-native-paper";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { FeedbackHost } from "@/components/feedback/feedback-host";
import { ScreenErrorBoundary } from "@/components/feedback/screen-error-boundary";
import { RootNavigator } from "@/navigation/root-navigator";
import { queryClient } from "@/services/api/query-client";
import type { AppDependencies } from "@/services/dependencies";
import { startServices } from "@/services/start-services";
import { FONT_SOURCES, paperSettings, paperTheme } from "@/theme/paper-theme";

void SplashScreen.preventAutoHideAsync();

type Props = { dependencies: AppDependencies };

export function App({ dependencies }: Props): ReactNode {
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  const [areServicesStarted, setServicesStarted] = useState(false);
  const isReady = areServicesStarted && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    const startup = startServices(dependencies).finally(() => setServicesStarted(true));
    return () => void startup.then((stopServices) => stopServices());
  }, [dependencies]);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <SafeAreaProvider>
      <QueryClientProvider client={queryClient}>
        <PaperProvider theme={paperTheme} settings={paperSettings}>
          <StatusBar style="dark" />
          <ScreenErrorBoundary>
            <RootNavigator />
          </ScreenErrorBoundary>
          <FeedbackHost />
        </PaperProvider>
      </QueryClientProvider>
    </SafeAreaProvider>
  );
}
