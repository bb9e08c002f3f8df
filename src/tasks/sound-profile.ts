import * as v from "valibot";
import type { TaskDefinition } from "./task-definition";

export const SOUND_PROFILES = ["silent", "vibrate", "normal", "loud"] as const;

export type SoundProfile = (typeof SOUND_PROFILES)[number];

export const SOUND_PROFILE_LABELS: Record<SoundProfile, string> = {
  silent: "Silent",
  vibrate: "Vibrate",
  normal: "Normal",
  loud: "Loud",
};

const paramsSchema = v.object({ profile: v.picklist(SOUND_PROFILES) });

export type SoundProfileParams = v.InferOutput<typeof paramsSchema>;

export const soundProfileDefinition: TaskDefinition<SoundProfileParams> = {
  paramsSchema,
  defaultParams: { profile: "silent" },
  formatTitle: () => "Set the sound profile",
  formatSummary: ({ profile }) => SOUND_PROFILE_LABELS[profile],
  formatLogLabel: () => "Sound profile",
  // Leaving silent changes Do Not Disturb too, so every profile needs the access.
  getRequiredPermissions: () => ["notificationPolicy"],
};
