import {
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  type ReactNode,
} from "react";
import { MAP_PAGE_HTML } from "@/generated/map-page";
import type { MapFrameProps } from "../map";

export function BrowserMapFrame({
  ref,
  title,
  onMessage,
}: MapFrameProps): ReactNode {
  const frameRef = useRef<HTMLIFrameElement>(null);
  useImperativeHandle(
    ref,
    () => ({
      postMessage: (json) => frameRef.current?.contentWindow?.postMessage(json),
    }),
    [],
  );
  // A layout effect subscribes before the page can send its first message.
  useLayoutEffect(() => {
    const handleMessage = ({ source, data }: MessageEvent): void => {
      if (
        source === frameRef.current?.contentWindow &&
        typeof data === "string"
      )
        onMessage(data);
    };
    window.addEventListener("message", handleMessage);
    return () => window.removeEventListener("message", handleMessage);
  }, [onMessage]);

  return (
    <iframe
      ref={frameRef}
      title={title}
      srcDoc={MAP_PAGE_HTML}
      data-testid="map-frame"
      style={{ position: "absolute", width: "100%", height: "100%", border: 0 }}
    />
  );
}
