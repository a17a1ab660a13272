import {
  writeActivityGpx,
  writeRouteGpx,
  type GpxActivity,
} from "@roundway/core/gpx/write-gpx";
import type { Route } from "@roundway/core/schemas/route";
import type { SharingService } from "@/lib/platform/sharing";
import { createFileName } from "./file-name";

function shareGpx(
  sharing: SharingService,
  name: string,
  content: string,
): Promise<void> {
  return sharing.shareFile({
    fileName: createFileName(name, "gpx"),
    mimeType: "application/gpx+xml",
    content,
  });
}

export function shareRouteGpx(
  sharing: SharingService,
  route: Route,
): Promise<void> {
  return shareGpx(sharing, route.name, writeRouteGpx(route));
}

export function shareActivityGpx(
  sharing: SharingService,
  activity: GpxActivity,
): Promise<void> {
  return shareGpx(sharing, activity.name, writeActivityGpx(activity));
}
