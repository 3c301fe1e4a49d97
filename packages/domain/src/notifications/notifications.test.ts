import { describeNotification } from './describe-notification.ts';
import { isPushEnabled } from './notification-preferences.ts';
import { NOTIFICATION_TYPES } from './notification-types.ts';

test.each(NOTIFICATION_TYPES)('the neutral wording of %s does not mention dating', (type) => {
  expect(describeNotification({ type })).not.toMatch(/\b(date|match|meet)/i);
});

test('names the partner when the name is given', () => {
  expect(describeNotification({ type: 'did_you_meet', partnerName: 'Ben' })).toBe(
    'Did you meet Ben?',
  );
});

test('only a cancellation is pushed when every preference is disabled', () => {
  const preferences = {
    isMatchPushEnabled: false,
    isMessagePushEnabled: false,
    isDatePushEnabled: false,
    isAccountPushEnabled: false,
    isPreviewEnabled: false,
  };

  const pushedTypes = NOTIFICATION_TYPES.filter((type) => isPushEnabled(preferences, type));

  expect(pushedTypes).toEqual(['date_cancelled']);
});
