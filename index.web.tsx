import { registerRootComponent } from "expo";
import { AppRoot } from "@/components/shell/app-root";
import { createBrowserServices } from "@/lib/platform/browser/create-browser-services";
import { createRuntime } from "@/lib/runtime";
import { defineTrackingTask } from "@/lib/workout/tracking-task";

const runtime = createRuntime(createBrowserServices());
defineTrackingTask(runtime);

registerRootComponent(() => <AppRoot runtime={runtime} />);
