import { waitUntil } from './processes';
import { getTestApiUrl, nodeFetch } from './testAccount';

/** An email that the test server's SMTP receiver got, or a text that its SMS stand-in got. */
export interface CapturedMessage {
  channel: 'email' | 'sms';
  recipients: string[];
  text: string;
  html: string | null;
  headers: Record<string, string>;
  attachments: { filename: string; mediaType: string; base64Data: string }[];
}

/** All tests share one receiver, so each uses its own addresses. */
export function createUniqueEmail(name: string): string {
  return `${name}.${Math.random().toString(36).slice(2, 10)}@example.com`;
}

/** `recipient` is an email address or an E.164 number. The newest message comes first. */
export async function listCapturedMessages(recipient: string): Promise<CapturedMessage[]> {
  const query = `recipient=${encodeURIComponent(recipient)}`;
  return (await nodeFetch(`${getTestApiUrl('real')}/test/captured-messages?${query}`)).json();
}

export function waitForCapturedMessage(recipient: string): Promise<CapturedMessage> {
  return waitUntil(
    `a message to ${recipient}`,
    async () => (await listCapturedMessages(recipient))[0],
  );
}
