/** Apps cannot switch Wi-Fi, or start an activity from the background, from here on. */
export const ANDROID_10_API_LEVEL = 29;

/** Apps cannot end the background processes of other apps from here on. */
export const ANDROID_14_API_LEVEL = 34;

/** SMS and overlay are restricted settings for sideloaded apps from here on. */
export const ANDROID_15_API_LEVEL = 35;
