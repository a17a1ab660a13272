import { registerRootComponent } from "expo";
import { preventAutoHideAsync } from "expo-splash-screen";
import { AppRoot } from "@/components/shell/app-root";
import { createNativeServices } from "@/lib/platform/native/create-native-services";
import { createRuntime } from "@/lib/runtime";
import { defineTrackingTask } from "@/lib/workout/tracking-task";

const runtime = createRuntime(createNativeServices());
defineTrackingTask(runtime);

void preventAutoHideAsync();
registerRootComponent(() => <AppRoot runtime={runtime} />);
