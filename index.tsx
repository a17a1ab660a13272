import { registerRootComponent } from "expo";
import { preventAutoHideAsync } from "expo-splash-screen";
import { AppRoot } from "@/components/shell/app-root";
import { createNativeServices } from "@/lib/platform/native/create-native-services";
import { createRuntime } from "@/lib/runtime";

const runtime = createRuntime(createNativeServices());

void preventAutoHideAsync();
registerRootComponent(() => <AppRoot runtime={runtime} />);
