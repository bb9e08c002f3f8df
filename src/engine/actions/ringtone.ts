import { SECOND_MS } from "@/constants/time";
import type { Platform } from "@/platform/platform";
import { UserFacingError } from "@/utils/errors";
import type { Action } from "./action";
import type { EffectChannel } from "./effect-channel";
import { getMediaVolume, requestMediaVolume } from "./media-volume";
import { playAudio } from "./play-audio";

export function createRingtoneAction(
  platform: Platform,
  audioChannel: EffectChannel
): Action<"ringtone"> {
  /** Returns the percentage in force afterwards, since Android may refuse or cap it. */
  async function setMediaVolume(
    volumePct: number,
    maxIndex: number
  ): Promise<number> {
    const requestedIndex = Math.ceil((volumePct * maxIndex) / 100);
    await requestMediaVolume(platform, requestedIndex);

    const { index } = await getMediaVolume(platform);
    if (index === requestedIndex) return volumePct;
    if (index === 0)
      throw new UserFacingError(
        "Android kept the media volume muted. Do Not Disturb may be on."
      );
    return Math.round((index * 100) / maxIndex);
  }

  return ({ uri, title, volumePct, playSeconds }, context) =>
    audioChannel.startEffect(context.signal, async (signal, report) => {
      const previousVolume = await getMediaVolume(platform);
      try {
        const actualVolumePct = await setMediaVolume(
          volumePct,
          previousVolume.maxIndex
        );
        await playAudio(platform, {
          uri,
          isLooping: true,
          maxDurationMs: playSeconds * SECOND_MS,
          errorMessage: `${title} couldn’t be played. Choose another ringtone.`,
          signal,
          onStart: () =>
            report({
              status: "ok",
              message: `Started ${title} at ${actualVolumePct}%`,
            }),
        });
      } finally {
        await requestMediaVolume(platform, previousVolume.index);
      }
    });
}
