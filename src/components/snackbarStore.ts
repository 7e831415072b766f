import { createContext } from 'react';
import { AccessibilityInfo } from 'react-native';
import { createStore } from 'zustand';

/** From the top down. A host on a higher layer covers the ones below it. */
const LAYERS = ['sheet', 'screen', 'root'] as const;

export type SnackbarLayer = (typeof LAYERS)[number];

interface SnackbarAction {
  label: string;
  onPress(): void;
}

export interface SnackbarState {
  message: { text: string; action?: SnackbarAction } | null;
  hosts: { id: string; layer: SnackbarLayer }[];
  showSnackbar(text: string, action?: SnackbarAction): void;
}

export function createSnackbarStore() {
  return createStore<SnackbarState>((set) => ({
    message: null,
    hosts: [],
    showSnackbar(text, action) {
      set({ message: { text, action } });
      AccessibilityInfo.announceForAccessibility(text);
    },
  }));
}

export function getTopHostId({ hosts }: SnackbarState): string | undefined {
  return LAYERS.flatMap((layer) => hosts.filter((host) => host.layer === layer).slice(-1))[0]?.id;
}

export const SnackbarContext = createContext<ReturnType<typeof createSnackbarStore> | null>(null);
