import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { createElement } from 'react';
import { App } from './src/app.tsx';
import { createNativeServices } from './src/platform/native/native-services.ts';
import { createStorePaymentProvider } from './src/platform/native/store-payment-provider.ts';

const apiUrl: unknown = Constants.expoConfig?.extra?.apiUrl;
if (typeof apiUrl !== 'string') {
  throw new Error('API_URL was not set when the app was built');
}
const services = createNativeServices(apiUrl, createStorePaymentProvider());

registerRootComponent(() => createElement(App, { services }));
