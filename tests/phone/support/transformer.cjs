const { createTransformer } = require("babel-jest");
const { transformSync } = require("esbuild");

/** Flow types, worklets and hoisted mocks need Babel. */
const BABEL_SYNTAX_PATTERN =
  /@(no)?flow\b|from ["']react-native-reanimated["']|\bjest\.mock\(/;
const UNCOMPILED_SYNTAX_PATTERN = /^(import|export)\b|\bEXPO_OS\b/m;
const REQUIRE_CONTEXT_BANNER = `require.context = (...parameters) =>
  require("@/tests/phone/support/require-context").createRequireContext(__dirname, ...parameters);`;

/** Compiles with esbuild where it can, because Babel alone takes a minute on an empty cache. */
exports.createTransformer = ({ platform }) => {
  const babelTransformer = createTransformer({
    presets: ["babel-preset-expo"],
    caller: { name: "metro", bundler: "jest", platform, engine: "hermes" },
  });
  return {
    process(source, filePath, options) {
      if (BABEL_SYNTAX_PATTERN.test(source))
        return babelTransformer.process(source, filePath, options);
      if (!UNCOMPILED_SYNTAX_PATTERN.test(source)) return { code: source };
      return transformSync(source, {
        loader: filePath.match(/\.(tsx?)$/)?.[1] ?? "jsx",
        format: "cjs",
        jsx: "automatic",
        banner: REQUIRE_CONTEXT_BANNER,
        define: { "process.env.EXPO_OS": JSON.stringify(platform) },
        sourcefile: filePath,
        sourcemap: !filePath.includes("node_modules"),
      });
    },
  };
};
