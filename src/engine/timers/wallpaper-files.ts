import type { Files } from "@/platform/files";
import type { Task } from "@/tasks/task";
import { UserFacingError } from "@/utils/errors";

export function getWallpaperUris(
  owners: readonly { tasks: Task[] }[]
): Set<string> {
  const tasks = owners.flatMap((owner) => owner.tasks);
  return new Set(
    tasks
      .filter((task) => task.type === "wallpaper")
      .map((task) => task.params.imageUri)
  );
}

/**
 * Copies each newly picked image out of the cache, and adds the copy to
 * `ownedUris`. An image that is already in `ownedUris` is shared.
 */
export async function importWallpapers(
  tasks: Task[],
  ownedUris: Set<string>,
  files: Files
): Promise<Task[]> {
  const importedTasks: Task[] = [];
  for (const task of tasks) {
    if (task.type !== "wallpaper" || ownedUris.has(task.params.imageUri)) {
      importedTasks.push(task);
      continue;
    }
    const imageUri = await files
      .copyToDocuments(task.params.imageUri)
      .catch((cause: unknown) => {
        throw new UserFacingError(
          "Couldn’t keep a copy of the wallpaper. Choose the image again, or free up some storage.",
          { cause }
        );
      });
    ownedUris.add(imageUri);
    importedTasks.push({ ...task, params: { ...task.params, imageUri } });
  }
  return importedTasks;
}

/** A file that cannot be removed only wastes space, so failures are ignored. */
export async function removeUnusedWallpapers(
  ownedUris: Set<string>,
  usedUris: Set<string>,
  files: Files
): Promise<void> {
  const unusedUris = [...ownedUris].filter((uri) => !usedUris.has(uri));
  await Promise.allSettled(unusedUris.map((uri) => files.remove(uri)));
}
