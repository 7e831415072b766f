import { useNavigation } from '@react-navigation/native';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Plus from 'lucide-react-native/icons/plus';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import { useEffect, useMemo } from 'react';

import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { StackHeader } from '../../../components/Headers';
import { MessageView } from '../../../components/MessageView';
import { QueryScreen } from '../../../components/QueryScreen';
import { Screen, ScrollContent } from '../../../components/Screen';
import { formatMoney } from '../../../domain/money';
import { isPrepaidWebOrder } from '../../../domain/ticketBalance';
import { useLocalQuery } from '../../../hooks/useLocalQuery';
import { useLocalWrite } from '../../../hooks/useLocalWrite';
import type { StackScreenProps } from '../../../navigation/routes';
import { type EditorData, loadEditorData } from '../../../storage/draftEditorRepository';
import { deleteDraftIfEmpty } from '../../../storage/draftRepository';
import { CheckoutBar } from './CheckoutBar';
import { DraftContent } from './DraftContent';
import { EditorHeader } from './EditorHeader';
import { SuggestionStrip } from './SuggestionStrip';
import { useCheckout } from './useCheckout';
import { useDraftEditor } from './useDraftEditor';

export function TicketEditorScreen({ navigation, route }: StackScreenProps<'TicketEditor'>) {
  const query = useLocalQuery(loadEditorData, route.params);
  const writeLocally = useLocalWrite();
  const { ticketId } = route.params;
  useEffect(
    () =>
      navigation.addListener('beforeRemove', ({ data }) => {
        // Only the editor of a completed ticket is replaced.
        if (data.action.type === 'REPLACE') return;
        void writeLocally((transaction) => deleteDraftIfEmpty(transaction, ticketId));
      }),
    [navigation, ticketId, writeLocally],
  );
  return (
    <QueryScreen title="Ticket" query={query}>
      {(data) => <TicketEditor {...data} />}
    </QueryScreen>
  );
}

function TicketEditor({ details, suggestions }: EditorData) {
  const navigation = useNavigation();
  const { ticket, paidCents } = details;
  const { id: ticketId, customerId, taxRatePpm } = ticket;
  const target = useMemo(
    () => ({ ticketId, customerId, taxRatePpm }),
    [ticketId, customerId, taxRatePpm],
  );
  const editDraft = useDraftEditor(target);
  const completeSale = useCheckout(ticket);
  const hasLines = ticket.lines.length > 0;
  const isPrepaid = isPrepaidWebOrder(ticket, paidCents);

  return (
    <Screen
      header={
        isPrepaid ? (
          <StackHeader
            isClose
            title={ticket.customerName}
            subtitle={`Web order ${ticket.number}`}
          />
        ) : (
          <EditorHeader ticket={ticket} target={target} />
        )
      }
      footer={
        hasLines && (
          <CheckoutBar
            ticket={ticket}
            paidCents={paidCents}
            editDraft={editDraft}
            onComplete={completeSale}
          />
        )
      }
    >
      <ScrollContent>
        {isPrepaid && (
          <Banner
            icon={BadgeCheck}
            tone="success"
            title={`Paid ${formatMoney(paidCents)} online.`}
            message="The products and amounts stay as she ordered them."
          />
        )}
        {!isPrepaid && suggestions.products.length > 0 && (
          <SuggestionStrip target={target} suggestions={suggestions} />
        )}
        {hasLines ? (
          <DraftContent details={details} isReadOnly={isPrepaid} editDraft={editDraft} />
        ) : (
          <MessageView
            icon={ShoppingBag}
            title="What would she like?"
            message="Add a product. The ticket saves itself as you go."
          >
            <Button
              label="Browse products"
              icon={Plus}
              variant="tonal"
              onPress={() => navigation.navigate('ProductPicker', target)}
            />
          </MessageView>
        )}
      </ScrollContent>
    </Screen>
  );
}
