const { runInContext } = require("node:vm");
const { testEnvironment } = require("jest-expo/jest-preset");
const initSqlJs = require("sql.js");
const WebSocket = require("ws");
const {
  MISSING_GLOBALS,
  MISSING_METHODS,
  MISSING_STATIC_MEMBERS,
} = require("./hermes-gaps.cjs");

const ReactNativeEnvironment = require(testEnvironment);

function listPaths(namesByOwner, separator) {
  return Object.entries(namesByOwner).flatMap(([owner, names]) =>
    names.map((name) => owner + separator + name),
  );
}

/** A JavaScript context without the built-ins that phones lack. */
module.exports = class HermesEnvironment extends ReactNativeEnvironment {
  /** Closes each socket and timer of the app, which never stops by itself. */
  disposers = [];

  async setup() {
    await super.setup();
    const { disposers } = this;
    runInContext(
      [
        ...listPaths({ globalThis: MISSING_GLOBALS }, "."),
        ...listPaths(MISSING_STATIC_MEMBERS, "."),
        ...listPaths(MISSING_METHODS, ".prototype."),
        ...listPaths(
          { Int8Array: ["toReversed", "toSorted", "with"] },
          ".prototype.__proto__.",
        ),
      ]
        .map((propertyPath) => `delete ${propertyPath};`)
        .join(""),
      this.getVmContext(),
    );
    for (const name of ["setTimeout", "setInterval"]) {
      this.global[name] = (...parameters) => {
        const timer = globalThis[name](...parameters).unref();
        disposers.push(() => clearTimeout(timer));
        return timer;
      };
    }
    // These need Node's own globals, so they run outside the context, like a phone's native code.
    this.global.nodeServices = {
      fetch,
      database: new (await initSqlJs()).Database(),
      WebSocket: class extends WebSocket {
        constructor(url) {
          super(url);
          disposers.push(() =>
            this.removeAllListeners()
              .on("error", () => {})
              .terminate(),
          );
        }
      },
    };
  }

  /** Skips the tests after a failed one, since they continue from its state. */
  handleTestEvent({ name, test }) {
    if (name === "test_fn_failure") this.hasFailed = true;
    if (name === "test_start" && this.hasFailed) test.mode = "skip";
  }

  async teardown() {
    for (const dispose of this.disposers) dispose();
    await super.teardown();
  }
};
