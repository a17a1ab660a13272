import { registerRootComponent } from "expo";
import { AppRoot } from "@/components/shell/app-root";
import { createBrowserServices } from "@/lib/platform/browser/create-browser-services";
import { createRuntime } from "@/lib/runtime";

const runtime = createRuntime(createBrowserServices());

registerRootComponent(() => <AppRoot runtime={runtime} />);
