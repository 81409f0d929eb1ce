import { render, waitFor } from "@testing-library/react-native";
import { createRef } from "react";
import { ErrorBoundary } from "react-error-boundary";
import { WebView } from "react-native-webview";
import { MapFrame } from "./map-frame";

jest.mock("expo-asset", () => ({
  Asset: { fromModule: () => ({ downloadAsync: async () => ({ localUri: "file:///map.html" }) }) },
}));
jest.mock("expo-file-system", () => ({ File: jest.fn((uri) => ({ text: async () => `Content of ${uri}` })) }));

it("gives the WebView the bundled page as text and relays messages both ways", async () => {
  const [frameRef, onMessage, postMessage] = [createRef(), jest.fn(), jest.fn()];
  render(
    <ErrorBoundary fallback={null}>
      <MapFrame ref={frameRef} title="Fleet map" onMessage={onMessage} />
    </ErrorBoundary>,
  );
  await waitFor(() => expect(WebView).toHaveBeenCalled(), { timeout: 10_000 });
  const [props] = WebView.mock.lastCall;
  expect(props.source).toEqual({ html: "Content of file:///map.html" });

  props.ref.current = { postMessage };
  props.onMessage({ nativeEvent: { data: "from page" } });
  frameRef.current.postMessage("from app");
  expect([onMessage.mock.calls, postMessage.mock.calls]).toEqual([[["from page"]], [["from app"]]]);
});
