import expoConfig from "eslint-config-expo/flat.js";
import { defineConfig, globalIgnores } from "eslint/config";
import hermesGaps from "./tests/phone/support/hermes-gaps.cjs";

const APP_LAYERS = ["app", "components", "hooks", "lib", "constants"];
const SERVER_LAYERS = ["server", "routing"];

/** Maps each directory to the directories that it must not import. */
const FORBIDDEN_IMPORTS = {
  ...Object.fromEntries(
    APP_LAYERS.map((layer, index) => [
      layer,
      [...APP_LAYERS.slice(0, index), ...SERVER_LAYERS],
    ]),
  ),
  "index.tsx": SERVER_LAYERS,
  "index.web.tsx": SERVER_LAYERS,
  "map-page": ["app", "components", "hooks", ...SERVER_LAYERS],
  server: APP_LAYERS,
  routing: [...APP_LAYERS, "server"],
  core: [...APP_LAYERS, ...SERVER_LAYERS],
};

const message = "Phones lack it; see tests/phone/support/hermes-gaps.cjs.";

export default defineConfig([
  globalIgnores(["**/dist", "**/.expo", "data", "generated", "test-results"]),
  expoConfig,
  {
    rules: {
      // The compiler reports these faults; the rules would parse every dependency again.
      "import/namespace": "off",
      "import/default": "off",
      "import/export": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
      "import/no-restricted-paths": [
        "error",
        {
          zones: Object.entries(FORBIDDEN_IMPORTS).map(([target, sources]) => ({
            target,
            from: [...sources, "dev", "tests", "e2e", "bench"],
          })),
        },
      ],
    },
  },
  {
    files: [...APP_LAYERS, "core"].map((layer) => `${layer}/**`),
    ignores: ["lib/platform/browser/**", "**/*.web.*"],
    rules: {
      "no-restricted-globals": [
        "error",
        // React Native defines these two without their browser members.
        ...["window", "navigator", ...hermesGaps.MISSING_GLOBALS].map(
          (name) => ({ name, message }),
        ),
      ],
      "no-restricted-properties": [
        "error",
        ...Object.entries(hermesGaps.MISSING_STATIC_MEMBERS).flatMap(
          ([object, properties]) =>
            properties.map((property) => ({ object, property, message })),
        ),
        ...[
          "toSorted",
          "formatRange",
          "formatRangeToParts",
          "throwIfAborted",
        ].map((property) => ({ property, message })),
      ],
      "import/no-nodejs-modules": "error",
    },
  },
  {
    files: ["**/*.cjs"],
    languageOptions: { globals: { __dirname: "readonly" } },
  },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: ["tests/**", "e2e/**"],
    rules: {
      "@typescript-eslint/explicit-function-return-type": [
        "error",
        { allowExpressions: true },
      ],
      "@typescript-eslint/no-explicit-any": "error",
    },
  },
]);
