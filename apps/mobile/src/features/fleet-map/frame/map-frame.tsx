import mapPage from "@traslia/map/map.html";
import { Asset } from "expo-asset";
import { File } from "expo-file-system";
import { useEffect, useImperativeHandle, useRef, useState, type ReactNode } from "react";
import { useErrorBoundary } from "react-error-boundary";
import { WebView } from "react-native-webview";
import type { MapFrameProps } from "./map-frame-props";

/** In an Android release the asset is an embedded resource, which the WebView cannot load by URI. */
async function readMapPage(): Promise<{ html: string }> {
  const { localUri } = await Asset.fromModule(mapPage).downloadAsync();
  return { html: await new File(localUri!).text() };
}

export function MapFrame({ ref, title, onMessage }: MapFrameProps): ReactNode {
  const webViewRef = useRef<WebView<object>>(null);
  const [source, setSource] = useState<{ html: string }>();
  const [restartCount, setRestartCount] = useState(0);
  const { showBoundary } = useErrorBoundary();
  const restartWebView = (): void => setRestartCount((count) => count + 1);
  useImperativeHandle(ref, () => ({ postMessage: (json) => webViewRef.current?.postMessage(json) }), []);
  useEffect(() => void readMapPage().then(setSource, showBoundary), [showBoundary]);

  if (!source) return null;
  return (
    <WebView<object>
      key={restartCount}
      ref={webViewRef}
      aria-label={title}
      source={source}
      originWhitelist={["*"]}
      nestedScrollEnabled
      bounces={false}
      onMessage={({ nativeEvent }) => onMessage(nativeEvent.data)}
      onContentProcessDidTerminate={restartWebView}
      onRenderProcessGone={restartWebView}
    />
  );
}
