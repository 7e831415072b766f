import { useRef } from 'react';

import { useSnackbar } from '../../../components/SnackbarProvider';
import { personalizeText } from '../../../domain/messageTemplate';
import type { MessageSend } from '../../../domain/records';
import { useServices } from '../../../hooks/appContext';
import { useExclusiveAction } from '../../../hooks/useExclusiveAction';
import { useLocalWrite } from '../../../hooks/useLocalWrite';
import {
  type RecipientResult,
  requeueRecipient,
  saveRecipientResult,
  type SendRecipient,
} from '../../../storage/messageSendRepository';
import type { ErrorCode } from '../message.model';
import { RESULTS_BY_COMPOSE_RESULT, type TextAddressee } from './deviceText.model';

/** The second tap of a double tap can arrive after the button has moved to the next recipient. */
const MIN_SKIP_INTERVAL_MS = 500;

interface DeviceText {
  openComposer(addressee: TextAddressee): Promise<void>;
  isComposing: boolean;
  skipRecipient(errorCode: ErrorCode): Promise<void>;
}

export function useDeviceText(send: MessageSend, recipient: SendRecipient): DeviceText {
  const { links, getCurrentTime } = useServices();
  const writeLocally = useLocalWrite();
  const showSnackbar = useSnackbar();
  const lastSkipTimeRef = useRef(0);
  const key = { sendId: send.id, customerId: recipient.customerId };

  const saveResult = (result: RecipientResult) =>
    writeLocally((transaction) => saveRecipientResult(transaction, { ...key, result }));

  const [openComposer, isComposing] = useExclusiveAction(
    async ({ phone, firstName }: TextAddressee) => {
      const body = personalizeText(send.body, firstName);
      const composeResult = await links.composeText({ phone, body });
      if (composeResult === 'unavailable') showSnackbar("This device can't send texts.");
      const result = RESULTS_BY_COMPOSE_RESULT[composeResult];
      if (result) await saveResult(result);
    },
  );

  async function skipRecipient(errorCode: ErrorCode): Promise<void> {
    const skipTime = getCurrentTime().getTime();
    if (Math.abs(skipTime - lastSkipTimeRef.current) < MIN_SKIP_INTERVAL_MS) return;
    lastSkipTimeRef.current = skipTime;
    if (!(await saveResult({ status: 'skipped', errorCode })).isSaved) return;
    showSnackbar(`${recipient.customer?.firstName ?? 'Customer'} skipped`, {
      label: 'Undo',
      onPress: () => void writeLocally((transaction) => requeueRecipient(transaction, key)),
    });
  }

  return { openComposer, isComposing, skipRecipient };
}
