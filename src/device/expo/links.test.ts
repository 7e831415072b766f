import * as Linking from 'expo-linking';
import * as MailComposer from 'expo-mail-composer';
import * as Sms from 'expo-sms';
import { Platform } from 'react-native';

import { expoLinks } from './links';

jest.mock('expo-linking', () => ({ openURL: jest.fn(), canOpenURL: jest.fn() }));
jest.mock('expo-sms', () => ({ isAvailableAsync: jest.fn(), sendSMSAsync: jest.fn() }));
jest.mock('expo-mail-composer', () => ({
  composeAsync: jest.fn(),
  MailComposerStatus: { SENT: 'sent' },
}));

const openUrl = jest.mocked(Linking.openURL);
const composeMail = MailComposer.composeAsync as jest.Mock;
const isIos = Platform.OS === 'ios';
const EMAIL = { address: 'a+b@example.com', subject: 'A & B', body: 'Hi?\nBye' };
const TEXT = { phone: '(202) 555-0143', body: 'Hi' };

beforeEach(() => {
  jest.resetAllMocks();
  openUrl.mockResolvedValue(true);
  jest.mocked(Linking.canOpenURL).mockResolvedValue(false);
  jest.mocked(Sms.isAvailableAsync).mockResolvedValue(true);
});

it.each([
  ['\u202d+1 (202) 555\u20110143\u202c', 'tel:+12025550143'],
  ['202-555-0143 ext. 12', 'tel:2025550143,12'],
  ['Mobile: 202.555.0143', 'tel:2025550143'],
])('dials %j as %s', async (phone, expectedUrl) => {
  await expoLinks.dialNumber(phone);
  expect(openUrl).toHaveBeenCalledWith(expectedUrl);
});

it('reports a phone without a dialer', async () => {
  openUrl.mockRejectedValue(new Error('No Activity found to handle Intent'));
  expect(await expoLinks.dialNumber('2025550143')).toBe(false);
});

it('treats a rejection with an installed dialer as a cancelled prompt only on iOS', async () => {
  openUrl.mockRejectedValue(new Error('Unable to open URL'));
  jest.mocked(Linking.canOpenURL).mockResolvedValue(true);
  expect(await expoLinks.dialNumber('2025550143')).toBe(isIos);
});

it("encodes the address for the platform's map app", async () => {
  await expoLinks.openDirections('48 A&B St, Apt #4');
  const prefix = isIos ? 'maps://?daddr=' : 'geo:0,0?q=';
  expect(openUrl).toHaveBeenCalledWith(`${prefix}48%20A%26B%20St%2C%20Apt%20%234`);
});

it('passes one number to the SMS composer, without its extension or separators', async () => {
  jest.mocked(Sms.sendSMSAsync).mockResolvedValue({ result: 'unknown' });
  await expoLinks.composeText({ ...TEXT, phone: '202-555-0143; 202-555-0178' });
  expect(Sms.sendSMSAsync).toHaveBeenCalledWith('2025550143', 'Hi');
});

it.each(['sent', 'cancelled', 'unknown'] as const)('returns the SMS result %s', async (result) => {
  jest.mocked(Sms.sendSMSAsync).mockResolvedValue({ result });
  expect(await expoLinks.composeText(TEXT)).toBe(result);
});

it('reports a phone that cannot send SMS', async () => {
  jest.mocked(Sms.isAvailableAsync).mockResolvedValue(false);
  expect(await expoLinks.composeText(TEXT)).toBe('unavailable');
});

it('reports a rejection by the SMS composer as a missing app only on Android', async () => {
  jest.mocked(Sms.sendSMSAsync).mockRejectedValue(new Error('Message could not be sent'));
  expect(await expoLinks.composeText(TEXT)).toBe(isIos ? 'cancelled' : 'unavailable');
});

it('trusts the mail status "sent" only on iOS', async () => {
  composeMail.mockResolvedValue({ status: 'sent' });
  expect(await expoLinks.composeEmail(EMAIL)).toBe(isIos ? 'sent' : 'unknown');
});

it('falls back to an encoded mailto link when the mail composer throws', async () => {
  composeMail.mockRejectedValue(new Error('Mail services are not available'));
  await expoLinks.composeEmail(EMAIL);
  expect(openUrl).toHaveBeenCalledWith(
    'mailto:a%2Bb@example.com?subject=A%20%26%20B&body=Hi%3F%0ABye',
  );
});

it('reports a phone without any mail app', async () => {
  composeMail.mockRejectedValue(new Error('Mail services are not available'));
  openUrl.mockRejectedValue(new Error('Unable to open URL'));
  expect(await expoLinks.composeEmail(EMAIL)).toBe('unavailable');
});
