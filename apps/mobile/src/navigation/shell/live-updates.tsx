import { useEffect, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { StatusBadge } from "@/components/ui";
import { useIsOnline } from "@/services/connectivity/online-state";
import { startHubClient, useHubStore } from "@/services/realtime/hub-client";
import { startLiveInvalidation } from "@/services/realtime/live-invalidation";

/** Keeps the session's screens up to date, and says when it cannot. Screens report a missing network themselves. */
export function LiveUpdates(): ReactNode {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const isOnline = useIsOnline();
  // One closure is routine: the server ends each connection when its token expires.
  const isDisconnected = useHubStore((state) => state.failureCount > 1);
  useEffect(() => startLiveInvalidation(), []);
  useEffect(() => startHubClient(), []);

  if (!isOnline || !isDisconnected) return null;
  return (
    <View role="status" style={[styles.banner, { top }]}>
      <StatusBadge tone="warning" icon="sync-outline" label={t("live.reconnecting")} />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { position: "absolute", alignSelf: "center", pointerEvents: "none" },
});
