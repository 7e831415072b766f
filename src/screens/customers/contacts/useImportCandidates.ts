import { useEffect, useEffectEvent, useState } from 'react';

import { DuplicateIndex } from '../../../domain/duplicateIndex';
import { useAccount, useServices } from '../../../hooks/appContext';
import { useExclusiveAction } from '../../../hooks/useExclusiveAction';
import { useForeground } from '../../../hooks/useForeground';
import { listCustomerContacts } from '../../../storage/customerRepository';
import { buildCandidate, compareCandidates, type ImportCandidate } from './contactImport.model';

export interface LoadedCandidates {
  status: 'loaded';
  candidates: ImportCandidate[];
  isAccessLimited: boolean;
  unreadableCount: number;
}

type CandidatesState =
  | { status: 'loading' | 'requestable' | 'denied' | 'error' | 'noneShared' | 'empty' }
  | LoadedCandidates;

/** Reads the phone's contacts when the permission is granted. It prompts only on request. */
export function useImportCandidates() {
  const { contacts } = useServices();
  const { database } = useAccount();
  const [state, setState] = useState<CandidatesState>({ status: 'loading' });

  async function readCandidates(): Promise<CandidatesState> {
    const customerIndex = new DuplicateIndex(await database.read(listCustomerContacts));
    const candidates: ImportCandidate[] = [];
    const { unreadableCount } = await contacts.readContacts((page) =>
      candidates.push(...page.flatMap((contact) => buildCandidate(contact, customerIndex) ?? [])),
    );
    const isAccessLimited = await contacts.isAccessLimited();
    if (candidates.length === 0) return { status: isAccessLimited ? 'noneShared' : 'empty' };
    return {
      status: 'loaded',
      candidates: candidates.sort(compareCandidates),
      isAccessLimited,
      unreadableCount,
    };
  }

  // A system prompt also triggers the foreground event; exclusion prevents a second read.
  const [loadCandidates] = useExclusiveAction(async (changeAccess?: () => Promise<unknown>) => {
    try {
      await changeAccess?.();
      const permission = await contacts.getPermission();
      if (permission !== 'granted') {
        // Android can prompt again after one refusal, but a refusal always gets the explanation.
        return setState({ status: changeAccess ? 'denied' : permission });
      }
      // A loaded list stays mounted, so that it keeps her selection.
      setState((current) => (current.status === 'loaded' ? current : { status: 'loading' }));
      setState(await readCandidates());
    } catch {
      setState({ status: 'error' });
    }
  });

  const loadOnMount = useEffectEvent(() => void loadCandidates());
  useEffect(() => loadOnMount(), []);
  useForeground(() => {
    const canAccessChange = state.status !== 'loaded' || state.isAccessLimited;
    if (canAccessChange) void loadCandidates();
  });

  return {
    state,
    retryLoad: () => loadCandidates(),
    requestAccess: () => loadCandidates(() => contacts.requestPermission()),
    extendAccess: () => loadCandidates(() => contacts.extendAccess()),
  };
}
