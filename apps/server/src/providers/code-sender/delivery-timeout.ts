/** Below the app's 10 s request timeout, whose retry would invalidate the code in transit. */
export const DEFAULT_DELIVERY_TIMEOUT_MS = 8_000;
