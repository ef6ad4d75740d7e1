import { once } from 'node:events';
import { DeliveryError, toDeliveryError } from './DeliveryError';

/** Returns the failure of `send`, or null. The timeout holds even if `send` ignores its signal. */
export async function runAttempt(
  timeoutSeconds: number,
  send: (signal: AbortSignal) => Promise<void>,
): Promise<DeliveryError | null> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), timeoutSeconds * 1000);
  const timeoutError = once(controller.signal, 'abort').then(
    () => new DeliveryError('timeout', `no result within ${timeoutSeconds} seconds`),
  );
  try {
    return await Promise.race([
      timeoutError,
      send(controller.signal).then(() => null, toDeliveryError),
    ]);
  } finally {
    clearTimeout(timer);
  }
}
