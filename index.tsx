import { registerRootComponent } from "expo";
import { preventAutoHideAsync } from "expo-splash-screen";
import { useEffect } from "react";
import { AppRoot } from "@/components/shell/app-root";
import { createNativeServices } from "@/lib/platform/native/create-native-services";
import { restartSpeechEngineOnRemount } from "@/lib/platform/native/speech-engine-restart";
import { createRuntime } from "@/lib/runtime";
import { defineTrackingTask } from "@/lib/workout/tracking-task";

const runtime = createRuntime(createNativeServices());
defineTrackingTask(runtime);

void preventAutoHideAsync();
registerRootComponent(function Root() {
  useEffect(() => restartSpeechEngineOnRemount(), []);
  return <AppRoot runtime={runtime} />;
});
