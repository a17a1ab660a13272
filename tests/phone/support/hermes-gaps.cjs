// What browsers and Node.js have and the phone lacks, for the phone test and ESLint. Compared with
// the sources of Hermes 250829098.0.17 and of the polyfills in React Native 0.86 and Expo 57.

exports.MISSING_GLOBALS = [
  "Atomics",
  "BroadcastChannel",
  "Buffer",
  "CompressionStream",
  "DOMParser",
  "DecompressionStream",
  "FinalizationRegistry",
  "Iterator",
  "MessageChannel",
  "ResizeObserver",
  "SharedArrayBuffer",
  "WebAssembly",
  "Worker",
  "addEventListener",
  "crypto",
  "document",
  "history",
  "indexedDB",
  "localStorage",
  "location",
  "matchMedia",
  "sessionStorage",
];

exports.MISSING_STATIC_MEMBERS = {
  Array: ["fromAsync"],
  Intl: [
    "DisplayNames",
    "DurationFormat",
    "ListFormat",
    "Locale",
    "PluralRules",
    "RelativeTimeFormat",
    "Segmenter",
    "supportedValuesOf",
  ],
  Map: ["groupBy"],
  Object: ["groupBy"],
  RegExp: ["escape"],
};

exports.MISSING_METHODS = {
  Array: ["toSorted"],
  ArrayBuffer: ["resize", "transfer"],
  "Intl.DateTimeFormat": ["formatRange", "formatRangeToParts"],
  // Only Android has `formatToParts`.
  "Intl.NumberFormat": ["formatRange", "formatRangeToParts", "formatToParts"],
};
