import { MINUTE_MS, SECOND_MS } from "./time";

/** Android allows an app 500 pending alarms. */
export const MAX_TIMER_COUNT = 400;
export const MAX_TASK_COUNT = 20;
export const MAX_NAME_LENGTH = 60;
export const MAX_RUN_LOG_ENTRY_COUNT = 200;

/** AsyncStorage writes a value above about 2 MB, but cannot read it back. */
export const MAX_STORED_VALUE_BYTES = 1_500_000;

export const TASK_TIMEOUT_MS = 30 * SECOND_MS;

/** A due time older than this is logged as missed instead of run. */
export const MAX_LATENESS_MS = 15 * MINUTE_MS;

/** Counting missed times stops here, so a clock jump of years stays cheap. */
export const MAX_MISSED_COUNT = 1000;
