import { existsSync, readdirSync } from "node:fs";
import path from "node:path";
import { jest } from "@jest/globals";

export function createRequireContext(
  baseDirectory: string,
  relativePath: string,
  recursive = true,
  pattern = /\.tsx?$/,
) {
  const directory = path.join(baseDirectory, relativePath);
  const keys = (
    existsSync(directory) ? readdirSync(directory, { recursive }) : []
  )
    .map((name) => `./${String(name).replaceAll(path.sep, "/")}`)
    .filter((key) => pattern.test(key));
  return Object.assign(
    (key: string) => jest.requireActual<any>(path.join(directory, key)),
    { keys: () => [...keys] },
  );
}
