import type { PaymentProvider } from '../src/platform/payment-provider.ts';

export function createFakePaymentProvider(): PaymentProvider {
  return {};
}
