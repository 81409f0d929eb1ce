import type { AppMessage, MapContent, MapSettings, PageMessage } from "@traslia/map/messages";
import { locationEndpoints, STREET_TILES_PATH } from "@traslia/shared/contract/locations";
import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState, type ReactNode, type Ref } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Spinner } from "@/components/ui";
import { useApiQuery } from "@/services/api/queries";
import { getDependencies } from "@/services/dependencies";
import { colors, tones } from "@/theme/tokens";
import { MapFrame } from "../frame/map-frame";
import type { MapFrameHandle } from "../frame/map-frame-props";

const MAP_COLORS: MapSettings["colors"] = {
  primary: colors.primary,
  live: tones.active.text,
  stale: colors.muted,
  text: colors.text,
  surface: colors.card,
};

export type MapViewHandle = { sendMessage: (message: AppMessage) => void };

type Props = {
  ref?: Ref<MapViewHandle>;
  title: string;
  /** Undefined while it loads. The page loads meanwhile. */
  content: MapContent | undefined;
  onMarkerPress?: (id: string) => void;
};

/** Fills its parent with the bundled map page. */
export function MapView({ ref, title, content, onMarkerPress }: Props): ReactNode {
  const { t, i18n } = useTranslation();
  const frameRef = useRef<MapFrameHandle>(null);
  // The page loses its state whenever it loads again.
  const [loadCount, setLoadCount] = useState(0);
  const { data: serverSettings, isLoading } = useApiQuery(locationEndpoints.getMapSettings, {});
  const isReady = loadCount > 0 && !isLoading && content !== undefined;

  const sendMessage = (message: AppMessage): void => frameRef.current?.postMessage(JSON.stringify(message));
  useImperativeHandle(ref, () => ({ sendMessage }));

  const initializePage = useEffectEvent(() => {
    const settings: MapSettings = {
      language: i18n.language,
      labels: { title, zoomIn: t("live.map.zoomIn"), zoomOut: t("live.map.zoomOut"), cluster: t("live.map.cluster") },
      colors: MAP_COLORS,
      streetTilesUrl: serverSettings?.hasStreetTiles ? getDependencies().serverUrl + STREET_TILES_PATH : undefined,
    };
    if (content) sendMessage({ type: "initialize", settings, content });
  });
  useEffect(() => {
    if (isReady) initializePage();
  }, [isReady, loadCount]);
  useEffect(() => {
    if (content) sendMessage({ type: "updateContent", content });
  }, [content]);

  function handleMessage(json: string): void {
    const message = JSON.parse(json) as PageMessage;
    if (message.type === "ready") setLoadCount((count) => count + 1);
    else onMarkerPress?.(message.id);
  }

  return (
    <View style={styles.map}>
      <MapFrame ref={frameRef} title={title} onMessage={handleMessage} />
      {!isReady && (
        <View style={StyleSheet.absoluteFill}>
          <Spinner />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1 },
});
