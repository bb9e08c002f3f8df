import * as v from "valibot";
import type { TaskDefinition } from "./task-definition";

const paramsSchema = v.object({
  imageUri: v.pipe(v.string(), v.nonEmpty("Choose an image.")),
  target: v.picklist(["home", "lock", "both"]),
});

export type WallpaperParams = v.InferOutput<typeof paramsSchema>;
export type WallpaperTarget = WallpaperParams["target"];

const TARGET_SUMMARIES: Record<WallpaperTarget, string> = {
  home: "Home screen",
  lock: "Lock screen",
  both: "Home and lock screens",
};

export const wallpaperDefinition: TaskDefinition<WallpaperParams> = {
  paramsSchema,
  defaultParams: { imageUri: "", target: "home" },
  formatTitle: () => "Change the wallpaper",
  formatSummary: ({ target }) => TARGET_SUMMARIES[target],
  formatLogLabel: () => "Wallpaper",
  getRequiredPermissions: () => [],
};
