import type { Providers } from '../dependencies.ts';
import { createSmsRelayCodeSender } from '../providers/code-sender/sms-relay-code-sender.ts';
import { createSmtpCodeSender } from '../providers/code-sender/smtp-code-sender.ts';
import { createApnsPushSender } from '../providers/push/apns-push-sender.ts';
import { createFcmPushSender } from '../providers/push/fcm-push-sender.ts';
import { createAppStore } from '../providers/stores/app-store/app-store.ts';
import { createGooglePlay } from '../providers/stores/google-play/google-play.ts';
import type { EnvironmentReader } from './environment.ts';
import { loadFileStorage } from './load-file-storage.ts';
import {
  apnsSchema,
  appStoreSchema,
  fcmSchema,
  googlePlaySchema,
  smsRelaySchema,
  smtpSchema,
} from './provider-settings.ts';

const STORE_HTTP_OPTIONS = { fetch, timeoutMs: 8000 };

function loadPushSenders(reader: EnvironmentReader): Providers['pushSenders'] {
  const apns = reader.readOptionalGroup(apnsSchema);
  const fcm = reader.readOptionalGroup(fcmSchema);
  return {
    ios:
      apns &&
      createApnsPushSender({
        url: apns.APNS_URL,
        bundleId: apns.APNS_BUNDLE_ID,
        teamId: apns.APNS_TEAM_ID,
        keyId: apns.APNS_KEY_ID,
        privateKey: apns.APNS_KEY_FILE,
      }),
    android: fcm && createFcmPushSender({ ...fcm.FCM_SERVICE_ACCOUNT_FILE, url: fcm.FCM_URL }),
  };
}

function loadStores(reader: EnvironmentReader): Providers['stores'] {
  const appStore = reader.readOptionalGroup(appStoreSchema);
  const googlePlay = reader.readOptionalGroup(googlePlaySchema);
  return {
    ios:
      appStore &&
      createAppStore({
        ...STORE_HTTP_OPTIONS,
        bundleId: appStore.APP_STORE_BUNDLE_ID,
        appAppleId: appStore.APP_STORE_APPLE_ID,
        issuerId: appStore.APP_STORE_ISSUER_ID,
        keyId: appStore.APP_STORE_KEY_ID,
        privateKey: appStore.APP_STORE_KEY_FILE,
        rootCertificates: appStore.APP_STORE_ROOT_CERTIFICATE_FILES,
      }),
    android:
      googlePlay &&
      createGooglePlay({
        ...STORE_HTTP_OPTIONS,
        ...googlePlay.GOOGLE_PLAY_SERVICE_ACCOUNT_FILE,
        packageName: googlePlay.GOOGLE_PLAY_PACKAGE_NAME,
        pushAudience: googlePlay.GOOGLE_PLAY_PUSH_AUDIENCE,
        pushServiceAccountEmail: googlePlay.GOOGLE_PLAY_PUSH_EMAIL,
      }),
  };
}

export function loadProviders(reader: EnvironmentReader): Providers | undefined {
  const smtp = reader.readGroup(smtpSchema);
  const smsRelay = reader.readOptionalGroup(smsRelaySchema);
  const fileStorage = loadFileStorage(reader);
  const pushSenders = loadPushSenders(reader);
  const stores = loadStores(reader);
  // Returning earlier would omit the errors of the other groups.
  if (!smtp) {
    return undefined;
  }
  const codeSenders = {
    email: createSmtpCodeSender({ url: smtp.SMTP_URL, fromAddress: smtp.SMTP_FROM_ADDRESS }),
    phone:
      smsRelay &&
      createSmsRelayCodeSender({ url: smsRelay.SMS_RELAY_URL, token: smsRelay.SMS_RELAY_TOKEN }),
  };
  return { codeSenders, fileStorage, pushSenders, stores };
}

/** Names each feature that the app hides, with the settings that would enable it. */
export function listDisabledFeatures({ codeSenders, pushSenders, stores }: Providers): string[] {
  const providersByFeature = {
    'phone sign-in (SMS_RELAY_*)': codeSenders.phone,
    'iOS push (APNS_*)': pushSenders.ios,
    'Android push (FCM_*)': pushSenders.android,
    'iOS premium (APP_STORE_*)': stores.ios,
    'Android premium (GOOGLE_PLAY_*)': stores.android,
  };
  return Object.entries(providersByFeature)
    .filter(([, provider]) => !provider)
    .map(([feature]) => feature);
}
