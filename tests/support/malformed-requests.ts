import type { RandomSource } from "@roundway/core/math/random";
import type { Endpoint } from "./endpoints";
import { pickElement } from "./pick-element";

const PLACEHOLDER = "<malformed>";

/** JSON text, so that it can hold values that `JSON.stringify` does not produce. */
const JSON_VALUES = [
  ..."null true 0 -0 -1 0.5 1e999 -1e999 1e308 5e-324 2147483648 9007199254740993 [] {} [null] [[]]".split(
    " ",
  ),
  ...[
    "",
    " ",
    "NaN",
    "70,5",
    "\u0000",
    "a\u0000b",
    "\ud800",
    "🏃",
    "'); --",
    "<b>",
    "\\",
    "a\r\nb",
    "__proto__",
    "constructor",
    "AAAA",
    "bnVsbA",
    "~~~~~~~~~~~~?",
    "x".repeat(20_000),
    "2025-02-30",
    "0000-01-01T00:00:00Z",
    "9999-12-31T23:59:59-23:59",
    "2025-01-01T23:59:60Z",
    "00000000-0000-0000-0000-000000000000",
  ].map((text) => JSON.stringify(text)),
  '{"__proto__":{"id":1},"toString":1}',
  "[".repeat(5000) + "]".repeat(5000),
];

const URL_VALUES = [
  "",
  ..."%00 %20 %ff % %ED%A0%80 %2F %27 -1 0.5 1e99 0x10 NaN null 99999999999999999999 __proto__ constructor %F0%9F%8F%83".split(
    " ",
  ),
  "x".repeat(3000),
];

const HEADERS: Record<string, string>[] = [
  { "Content-Type": "text/plain" },
  { "Content-Type": "application/json; charset=latin1" },
  { "Content-Type": "application/json; charset" },
  { "Content-Encoding": "gzip" },
  { "Content-Encoding": "unknown" },
  { Authorization: "" },
  { Authorization: "Bearer" },
  { Authorization: "Basic \u00ff" },
  { Accept: ";;;" },
  { Range: "bytes=999999999999-" },
  { Range: "bytes=5-1,x" },
  { "If-Match": '"other"' },
  { "X-Forwarded-For": "not an address" },
];

/** Returns a copy of `value` in which one randomly chosen descendant is `replacement`. */
function replaceDescendant(
  value: any,
  replacement: unknown,
  random: RandomSource,
): unknown {
  const keys = value && typeof value === "object" ? Object.keys(value) : [];
  if (keys.length === 0 || random() < 0.1) return replacement;
  const key = pickElement(keys, random);
  return Object.assign(structuredClone(value), {
    [key]: replaceDescendant(value[key], replacement, random),
  });
}

function mutatePath({ path, pattern }: Endpoint, random: RandomSource) {
  const [pathname, query = "unknown=1"] = path.split("?");
  const patternSegments = pattern.split("/");
  const segments = pathname
    .split("/")
    .map((segment, index) =>
      patternSegments[index].startsWith(":") && random() < 0.7
        ? pickElement(URL_VALUES, random)
        : segment,
    );
  const parameters = query.split("&").map((parameter) => {
    const replaced = `${parameter.split("=")[0]}=${pickElement(URL_VALUES, random)}`;
    return pickElement(
      [parameter, replaced, replaced, `${parameter}&${replaced}`],
      random,
    );
  });
  return `${segments.join("/")}?${parameters.join("&")}`;
}

/** Derives a request with one fault in its path, headers or body from the endpoint's valid example. */
export function createMalformedRequest(
  endpoint: Endpoint,
  random: RandomSource,
) {
  const variant = pickElement([{}, ...(endpoint.variants ?? [])], random);
  const { path, body, headers } = { ...endpoint, ...variant };
  const json = JSON.stringify(body);
  const replaceField = () => ({
    body: JSON.stringify(replaceDescendant(body, PLACEHOLDER, random)).replace(
      `"${PLACEHOLDER}"`,
      () => pickElement(JSON_VALUES, random),
    ),
  });
  const bodyMutations = [
    ...Array.from({ length: 8 }, () => replaceField),
    () => ({
      body: JSON.stringify(replaceDescendant(body, undefined, random)),
    }),
    () => ({ body: json.slice(0, random() * json.length) }),
  ];
  const mutations = [
    () => ({ path: mutatePath(endpoint, random) }),
    () => ({ headers: pickElement(HEADERS, random) }),
    ...(body ? bodyMutations : []),
  ];
  return { path, body: json, headers, ...pickElement(mutations, random)() };
}
