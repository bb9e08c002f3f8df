/** "noDefaultSim" covers both no SIM and several SIMs without a default for SMS. */
export type SmsAvailability = "available" | "unsupported" | "noDefaultSim";

export type SmsPartResult =
  "sent" | "noService" | "radioOff" | "limitExceeded" | "error";

export type Sms = {
  getAvailability(): Promise<SmsAvailability>;
  /** Splits `body` into the parts that the network needs. */
  divideMessage(body: string): Promise<string[]>;
  /**
   * Submits one message, and resolves with a result per part once Android has
   * reported them all, which may be never. Rejects when it cannot be submitted.
   */
  sendMessage(number: string, parts: string[]): Promise<SmsPartResult[]>;
};
