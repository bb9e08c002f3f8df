import { SECOND_MS } from "@/constants/time";
import type { Clip } from "@/db/clip";
import type { Repository } from "@/db/repository";
import type { RecordedFile } from "@/platform/audio";
import type { Platform } from "@/platform/platform";
import { formatCurrentTimestamp } from "@/schedule/time-zone";
import { ignoreError } from "@/utils/errors";
import { readTimeContext } from "./time-context";

export type ClipLibrary = {
  findClip(clipId: string): Promise<Clip | undefined>;
  /** Creates or replaces the clip. When the write fails, the previous audio stays. */
  saveClip(clipId: string, file: RecordedFile): Promise<Clip>;
  deleteClip(clipId: string): Promise<void>;
};

export function createClipLibrary(
  platform: Platform,
  clips: Repository<Clip>
): ClipLibrary {
  async function findClip(clipId: string): Promise<Clip | undefined> {
    return (await clips.read()).find(({ id }) => id === clipId);
  }

  /** A file that cannot be removed only wastes space. */
  function removeFile(fileUri: string): Promise<void> {
    return platform.files.remove(fileUri).catch(ignoreError);
  }

  async function replaceClip(
    clipId: string,
    replacements: Clip[]
  ): Promise<void> {
    const previousClip = await findClip(clipId);
    await clips.update((items) => [
      ...replacements,
      ...items.filter(({ id }) => id !== clipId),
    ]);
    if (previousClip) await removeFile(previousClip.fileUri);
  }

  return {
    findClip,
    deleteClip: (clipId) => replaceClip(clipId, []),
    async saveClip(clipId, { fileUri, durationMs }) {
      const clip = {
        id: clipId,
        fileUri,
        durationSec: Math.max(1, Math.round(durationMs / SECOND_MS)),
        createdAt: formatCurrentTimestamp(readTimeContext(platform)),
      };
      try {
        await replaceClip(clipId, [clip]);
      } catch (error) {
        await removeFile(fileUri);
        throw error;
      }
      return clip;
    },
  };
}
