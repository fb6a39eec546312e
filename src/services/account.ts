export type Authenticator = {
  /** False when the phone has no passcode. */
  isAvailable(): Promise<boolean>;
  authenticate(reason: string): Promise<boolean>;
};

export type AccountServices = { authenticator: Authenticator };
