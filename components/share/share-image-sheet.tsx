import { useMutation } from "@tanstack/react-query";
import { toByteArray } from "base64-js";
import { useRef, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { captureRef } from "react-native-view-shot";
import { Button } from "@/components/ui/button";
import { Sheet } from "@/components/ui/sheet";
import { RADIUS } from "@/constants/layout";
import { usePalette } from "@/hooks/use-app-theme";
import { useServices } from "@/hooks/use-runtime";
import { showErrorToast } from "@/lib/feedback/toast";
import { createFileName } from "@/lib/sharing/file-name";
import {
  SHARE_IMAGE_ASPECT_RATIO,
  ShareImage,
  type ShareImageContent,
} from "./share-image";

const IMAGE_WIDTH_PX = 1080;
const PREVIEW_WINDOW_SHARE = 0.6;

interface ShareImageSheetProps {
  content: ShareImageContent;
  onClose(): void;
  /** Options, shown below the preview. */
  children?: ReactNode;
}

/** Previews `content` and shares it as a 1080×1920 PNG. */
export function ShareImageSheet({
  content,
  onClose,
  children,
}: ShareImageSheetProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const { sharing } = useServices();
  const { height: windowHeight, scale: pixelRatio } = useWindowDimensions();
  const imageRef = useRef<View>(null);
  const { mutate: shareImage, isPending } = useMutation({
    mutationFn: async () =>
      sharing.shareFile({
        fileName: createFileName(content.title, "png"),
        mimeType: "image/png",
        content: new Uint8Array(
          toByteArray(
            await captureRef(imageRef, { format: "png", result: "base64" }),
          ),
        ),
      }),
    onSuccess: onClose,
    onError: showErrorToast,
  });

  return (
    <Sheet title={t("routes.share.image")} onClose={onClose}>
      <View
        accessible
        role="img"
        aria-label={t("routes.share.preview", { name: content.title })}
        style={[styles.preview, { borderColor: palette.border }]}
      >
        {/* A capture has the resolution of its view, so a full-size copy lies behind the preview. */}
        <View aria-hidden style={styles.fullSizeImage}>
          <ShareImage
            ref={imageRef}
            content={content}
            width={IMAGE_WIDTH_PX / pixelRatio}
          />
        </View>
        <ShareImage
          content={content}
          width={windowHeight * PREVIEW_WINDOW_SHARE * SHARE_IMAGE_ASPECT_RATIO}
        />
      </View>
      {children}
      <Button
        icon="share-variant"
        label={t("common.share")}
        isLoading={isPending}
        onPress={shareImage}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  preview: {
    alignSelf: "center",
    borderRadius: RADIUS.card,
    borderWidth: 1,
    overflow: "hidden",
  },
  fullSizeImage: { position: "absolute", top: 0, left: 0 },
});
