import * as Linking from 'expo-linking';
import * as MailComposer from 'expo-mail-composer';
import * as Sms from 'expo-sms';
import { Platform, Share } from 'react-native';

import { splitPhoneNumber } from '../../domain/phoneNumber';
import type { Links } from '../links';

/** Resolves to false when no app handles `url`. */
async function openUrl(url: string): Promise<boolean> {
  try {
    await Linking.openURL(url);
    return true;
  } catch {
    // iOS also rejects for a cancelled call prompt. Android's check needs manifest entries.
    return Platform.OS === 'ios' && Linking.canOpenURL(url).catch(() => false);
  }
}

export const expoLinks: Links = {
  dialNumber(phone) {
    const { mainNumber, extension } = splitPhoneNumber(phone);
    // A comma makes the dialer pause before the extension.
    return openUrl(extension ? `tel:${mainNumber},${extension}` : `tel:${mainNumber}`);
  },

  openDirections(address) {
    const query = encodeURIComponent(address);
    return openUrl(Platform.OS === 'ios' ? `maps://?daddr=${query}` : `geo:0,0?q=${query}`);
  },

  openSettings: () => Linking.openSettings(),

  async shareText(text) {
    await Share.share({ message: text });
  },

  async composeText({ phone, body }) {
    if (!(await Sms.isAvailableAsync())) return 'unavailable';
    try {
      return (await Sms.sendSMSAsync(splitPhoneNumber(phone).mainNumber, body)).result;
    } catch {
      // Android rejects without a default SMS app; iOS rejects when its composer failed to send.
      return Platform.OS === 'ios' ? 'cancelled' : 'unavailable';
    }
  },

  async composeEmail({ address, subject, body }) {
    try {
      const { status } = await MailComposer.composeAsync({ recipients: [address], subject, body });
      // Android reports "sent" even for a discarded message.
      if (Platform.OS === 'android') return 'unknown';
      return status === MailComposer.MailComposerStatus.SENT ? 'sent' : 'cancelled';
    } catch {
      // iOS throws without an Apple Mail account, but another mail app can handle the link.
      const query = `subject=${encodeURIComponent(subject)}&body=${encodeURIComponent(body)}`;
      const recipient = encodeURIComponent(address).replace('%40', '@');
      return (await openUrl(`mailto:${recipient}?${query}`)) ? 'unknown' : 'unavailable';
    }
  },
};
