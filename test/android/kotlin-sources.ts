import { readdirSync } from "node:fs";
import { join } from "node:path";
import { MODULE_SOURCE_SET, readText } from "./project";

export const KOTLIN_PACKAGE = "app.onthedot.deviceactions";

const kotlinDirectory = join(
  MODULE_SOURCE_SET,
  "java",
  ...KOTLIN_PACKAGE.split(".")
);

/** The text of every Kotlin file in device-actions. */
export const kotlinSource = readdirSync(kotlinDirectory)
  .map((fileName) => readText(kotlinDirectory, fileName))
  .join("\n");
