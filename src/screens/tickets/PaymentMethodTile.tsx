import Banknote from 'lucide-react-native/icons/banknote';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Signature from 'lucide-react-native/icons/signature';
import Wallet from 'lucide-react-native/icons/wallet';

import type { IconGlyph } from '../../components/Icon';
import { IconTile } from '../../components/Row';
import type { PaymentMethod } from '../../domain/records';

const METHOD_ICONS: Record<PaymentMethod, IconGlyph> = {
  cash: Banknote,
  card: CreditCard,
  check: Signature,
  other: Wallet,
};

export function PaymentMethodTile({ method }: { method: PaymentMethod }) {
  return <IconTile icon={METHOD_ICONS[method]} tone="success" />;
}
