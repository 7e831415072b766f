/** `cancelled`: nothing was sent. `unknown`: the platform does not report the outcome. */
export type ComposeResult = 'sent' | 'cancelled' | 'unknown' | 'unavailable';

/** Hands a task to another app. A result of false means that the phone has no app for it. */
export interface Links {
  dialNumber(phone: string): Promise<boolean>;
  openDirections(address: string): Promise<boolean>;
  openSettings(): Promise<void>;
  /** Opens the share sheet. */
  shareText(text: string): Promise<void>;
  /** Takes one recipient, because several would make a group thread that shows every number. */
  composeText(message: { phone: string; body: string }): Promise<ComposeResult>;
  composeEmail(message: { address: string; subject: string; body: string }): Promise<ComposeResult>;
}
