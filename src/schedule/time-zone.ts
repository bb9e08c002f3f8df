export type TimeZone = {
  /** Returns the UTC offset in force at `epochMs`, positive east of Greenwich. */
  getUtcOffsetMs(epochMs: number): number;
};

/** The one clock reading that an operation uses throughout. */
export type TimeContext = { nowMs: number; timeZone: TimeZone };
