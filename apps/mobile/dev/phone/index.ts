import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { registerDevMenuItems } from 'expo-dev-client';
import { createElement } from 'react';
import { App } from '../../src/app.tsx';
import { createNativeServices } from '../../src/platform/native/native-services.ts';
import { createFakePaymentProvider } from '../fake-payment-provider.ts';

// The API runs on the computer that the phone loaded this bundle from.
const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri}`);
const paymentProvider = createFakePaymentProvider();
const services = createNativeServices(
  `http://${hostname}:${process.env.EXPO_PUBLIC_API_PORT}`,
  paymentProvider,
);

void registerDevMenuItems(
  (['purchased', 'declined', 'timed_out'] as const).map((outcome) => ({
    name: `Payment outcome: ${outcome}`,
    callback: () => paymentProvider.setOutcome(outcome),
  })),
);

registerRootComponent(() => createElement(App, { services }));
