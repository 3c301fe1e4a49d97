import { parseIdentifier } from './identifier.ts';

test('lowercases and trims an email address', () => {
  expect(parseIdentifier(' Ana@Example.COM ')).toEqual({ kind: 'email', value: 'ana@example.com' });
});

test.each([
  ['+1 (415) 555-0100', undefined, '+14155550100'],
  ['415.555.0100', 'US', '+14155550100'],
  ['07700 900123', 'gb', '+447700900123'],
  ['+44 (0)7700 900123', 'US', '+447700900123'],
  ['0044 7700 900123', 'DE', '+447700900123'],
  ['\u202a+1\u00a0415\u2011555\u20110100\u202c', undefined, '+14155550100'],
  ['０９０-１２３４-５６７８', 'JP', '+819012345678'],
])('converts %j in region %s to E.164', (text, regionCode, expectedValue) => {
  expect(parseIdentifier(text, regionCode)).toEqual({ kind: 'phone', value: expectedValue });
});

test('rejects a national number without a region', () => {
  expect(parseIdentifier('415 555 0100')).toBeUndefined();
});

test.each(['', 'ana', 'ana@', '123', 'a@example.com,b@example.com', 'a@example.com\r\nBcc: b'])(
  'rejects %j',
  (text) => {
    expect(parseIdentifier(text, 'US')).toBeUndefined();
  },
);
