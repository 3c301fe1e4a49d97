/** Rejects with a `TimeoutError` after `timeoutMs`, without cancelling `operation`. */
export async function waitWithTimeout(
  operation: Promise<unknown>,
  timeoutMs: number,
): Promise<void> {
  const timeout = Promise.withResolvers<never>();
  const timer = setTimeout(() => {
    timeout.reject(new DOMException(`timeoutMs ${timeoutMs} elapsed`, 'TimeoutError'));
  }, timeoutMs);
  try {
    await Promise.race([operation, timeout.promise]);
  } finally {
    clearTimeout(timer);
  }
}
