export type Appearance = 'system' | 'light' | 'dark';

export interface SystemAppearance {
  /** Applies `appearance` to what the system draws for the app: keyboard, pickers, sheets. */
  applyAppearance(appearance: Appearance): void;
}
