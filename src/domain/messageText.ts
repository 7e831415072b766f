import type { MessageSend } from './records';

export interface MessageText {
  channel: MessageSend['channel'];
  subject: string;
  body: string;
}

export const EMPTY_MESSAGE_TEXT: MessageText = { channel: 'email', subject: '', body: '' };

/** Trims the text, and drops the subject of an SMS. */
export function toSendText({
  channel,
  subject,
  body,
}: MessageText): Pick<MessageSend, keyof MessageText> {
  return { channel, subject: channel === 'email' ? subject.trim() : null, body: body.trim() };
}

export function hasSameText(text: MessageText, send: MessageSend): boolean {
  const { channel, subject, body } = toSendText(text);
  return channel === send.channel && subject === send.subject && body === send.body;
}
