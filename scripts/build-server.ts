import path from "node:path";
import { bundleServer } from "./bundle-server";

await bundleServer(path.join(import.meta.dirname, "../dist/server"));
console.log("Built the server in dist/server.");
