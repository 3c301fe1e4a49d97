export interface PushMessage {
  title: string;
  body: string;
  /** Delivered to the app as `notification.request.content.data`. */
  data: Record<string, string>;
  /** A later push with the same key replaces this one on the device. At most 64 bytes. */
  collapseKey: string;
}

export type PushResult =
  | { status: 'sent' }
  /** The caller must delete the device token. */
  | { status: 'invalid_token' }
  /** A retry would fail in the same way. */
  | { status: 'rejected'; reason: string }
  /** Without `retryAfterSeconds`, the caller applies exponential backoff. */
  | { status: 'retryable'; reason: string; retryAfterSeconds?: number };

export interface PushSender {
  /** Makes one delivery attempt. Gateway and network failures are results, not exceptions. */
  sendPush(deviceToken: string, message: PushMessage): Promise<PushResult>;
  close(): Promise<void>;
}
