import type { HostMessage, PageMessage } from "@/lib/map/map-messages";

declare global {
  interface Window {
    ReactNativeWebView?: { postMessage(message: string): void };
  }
}

export function sendToHost(message: PageMessage): void {
  const json = JSON.stringify(message);
  if (window.ReactNativeWebView) window.ReactNativeWebView.postMessage(json);
  else window.parent.postMessage(json, "*");
}

export function subscribeToHost(
  listener: (message: HostMessage) => void,
): void {
  // react-native-webview dispatches on `document` on Android and on `window` on iOS, with no
  // `source`. A capturing listener on `window` receives both.
  window.addEventListener(
    "message",
    ({ source, data }) => {
      if (!source || source === window.parent) listener(JSON.parse(data));
    },
    { capture: true },
  );
}
