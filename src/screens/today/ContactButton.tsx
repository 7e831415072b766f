import MessageCircle from 'lucide-react-native/icons/message-circle';
import Phone from 'lucide-react-native/icons/phone';

import type { IconGlyph } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import type { ComposeResult } from '../../device/links';
import { formatFullName } from '../../domain/personName';
import { useContactActions } from '../../hooks/useContactActions';
import type { Contact } from '../../storage/agendaRepository';

interface ContactButtonProps {
  customer: Contact;
  message?: string;
  textIcon?: IconGlyph;
  onComposed?(result: ComposeResult): void;
}

/** Opens a text with `message`. Without one, or when the customer opted out, it starts a call. */
export function ContactButton({
  customer,
  message,
  textIcon = MessageCircle,
  onComposed,
}: ContactButtonProps) {
  const { callCustomer, textCustomer, phoneSheet } = useContactActions();
  const isText = message !== undefined && !customer.isSmsOptedOut;
  return (
    <>
      <IconButton
        icon={isText ? textIcon : Phone}
        label={`${isText ? 'Text' : 'Call'} ${formatFullName(customer)}`}
        variant="tonal"
        onPress={() =>
          isText ? textCustomer(customer, message, onComposed) : callCustomer(customer)
        }
      />
      {phoneSheet}
    </>
  );
}
