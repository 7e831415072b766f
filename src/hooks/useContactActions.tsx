import MessageCircle from 'lucide-react-native/icons/message-circle';
import Phone from 'lucide-react-native/icons/phone';
import { type ReactNode, useState } from 'react';

import { RowGroup } from '../components/Card';
import { useConfirmation } from '../components/ConfirmationProvider';
import type { IconGlyph } from '../components/Icon';
import { IconTile, Row } from '../components/Row';
import { Sheet } from '../components/Sheet';
import { useSnackbar } from '../components/SnackbarProvider';
import type { ComposeResult } from '../device/links';
import { formatAddressLines } from '../domain/address';
import type { Customer } from '../domain/records';
import { useServices } from './appContext';
import { useExclusiveAction } from './useExclusiveAction';

export type PhoneContact = Pick<Customer, 'firstName' | 'phones'> &
  Partial<Pick<Customer, 'isSmsOptedOut'>>;

export interface ContactActions {
  callCustomer(customer: PhoneContact): Promise<void>;
  /** Calls `onComposed` after the composer has closed. */
  textCustomer(
    customer: PhoneContact,
    body?: string,
    onComposed?: (result: ComposeResult) => void,
  ): Promise<void>;
  emailCustomer(customer: Pick<Customer, 'email'>, subject?: string, body?: string): Promise<void>;
  openDirections(customer: Pick<Customer, 'address'>): Promise<void>;
  /** The screen must render this. It is the choice among several phone numbers. */
  phoneSheet: ReactNode;
}

interface PhoneRequest {
  title: string;
  icon: IconGlyph;
  phones: string[];
  openApp(phone: string): Promise<void>;
}

/** Hands a customer to the dialer, messages, mail or map app. A missing field does nothing. */
export function useContactActions(): ContactActions {
  const { links } = useServices();
  const showSnackbar = useSnackbar();
  const confirmAction = useConfirmation();
  const [pendingRequest, setPendingRequest] = useState<PhoneRequest | null>(null);

  // iOS cannot present a composer from a modal that is closing, so the sheet closes afterwards.
  const [selectPhone] = useExclusiveAction(async (request: PhoneRequest, phone: string) => {
    await request.openApp(phone);
    setPendingRequest(null);
  });

  async function requestPhone(request: PhoneRequest): Promise<void> {
    const [firstPhone, secondPhone] = request.phones;
    if (secondPhone) setPendingRequest(request);
    else if (firstPhone) await request.openApp(firstPhone);
  }

  function showMissingApp(purpose: string): void {
    showSnackbar(`This phone has no app for ${purpose}.`);
  }

  function confirmText(firstName: string): Promise<boolean> {
    return confirmAction({
      title: `Text ${firstName}?`,
      message: 'She is marked “Do not text”.',
      confirmLabel: 'Text anyway',
    });
  }

  return {
    callCustomer: ({ firstName, phones }) =>
      requestPhone({
        title: `Call ${firstName}`,
        icon: Phone,
        phones,
        async openApp(phone) {
          if (!(await links.dialNumber(phone))) showMissingApp('calls');
        },
      }),

    async textCustomer({ firstName, phones, isSmsOptedOut }, body = '', onComposed) {
      if (isSmsOptedOut && !(await confirmText(firstName))) return;
      await requestPhone({
        title: `Text ${firstName}`,
        icon: MessageCircle,
        phones,
        async openApp(phone) {
          const result = await links.composeText({ phone, body });
          if (result === 'unavailable') showMissingApp('texts');
          else onComposed?.(result);
        },
      });
    },

    async emailCustomer({ email }, subject = '', body = '') {
      if (!email) return;
      const result = await links.composeEmail({ address: email, subject, body });
      if (result === 'unavailable') showMissingApp('email');
    },

    async openDirections({ address }) {
      const addressText = formatAddressLines(address).join(', ');
      if (addressText && !(await links.openDirections(addressText))) showMissingApp('directions');
    },

    phoneSheet: pendingRequest && (
      <Sheet
        title={pendingRequest.title}
        subtitle="Which number?"
        onClose={() => setPendingRequest(null)}
      >
        <RowGroup>
          {[...new Set(pendingRequest.phones)].map((phone) => (
            <Row
              key={phone}
              leading={<IconTile icon={pendingRequest.icon} />}
              title={phone}
              onPress={() => selectPhone(pendingRequest, phone)}
            />
          ))}
        </RowGroup>
      </Sheet>
    ),
  };
}
