import { useImperativeHandle, useReducer, useRef, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { WebView } from "react-native-webview";
import { MAP_PAGE_HTML } from "@/generated/map-page";
import type { MapFrameProps } from "../map";

const PAGE_SOURCE = { html: MAP_PAGE_HTML };
/** react-native-webview requires this list for an HTML source. */
const ORIGIN_WHITELIST = ["*"];

export function NativeMapFrame({
  ref,
  title,
  onMessage,
}: MapFrameProps): ReactNode {
  const webViewRef = useRef<WebView>(null);
  // The system can kill a web view's process, after which only a new view shows content.
  const [mountCount, remountWebView] = useReducer((count) => count + 1, 0);
  useImperativeHandle(
    ref,
    () => ({ postMessage: (json) => webViewRef.current?.postMessage(json) }),
    [],
  );

  return (
    <WebView
      key={mountCount}
      ref={webViewRef}
      accessibilityLabel={title}
      source={PAGE_SOURCE}
      originWhitelist={ORIGIN_WHITELIST}
      onShouldStartLoadWithRequest={({ url }) => url === "about:blank"}
      onMessage={({ nativeEvent }) => onMessage(nativeEvent.data)}
      onContentProcessDidTerminate={() => remountWebView()}
      onRenderProcessGone={() => remountWebView()}
      automaticallyAdjustContentInsets={false}
      scrollEnabled={false}
      nestedScrollEnabled
      overScrollMode="never"
      setBuiltInZoomControls={false}
      textZoom={100}
      style={styles.webView}
    />
  );
}

const styles = StyleSheet.create({
  webView: { backgroundColor: "transparent" },
});
