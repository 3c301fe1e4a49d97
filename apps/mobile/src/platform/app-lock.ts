export interface AppLock {
  /** Whether the phone has a passcode or biometrics. */
  isAvailable: () => Promise<boolean>;
  /** Displays the system prompt. Resolves to false if it fails or is cancelled. */
  authenticateOwner: () => Promise<boolean>;
  /** Hides the content in the app switcher. On Android this also blocks screenshots. */
  setAppSwitcherProtection: (isEnabled: boolean) => Promise<void>;
}
