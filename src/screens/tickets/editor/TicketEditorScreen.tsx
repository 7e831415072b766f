import Plus from 'lucide-react-native/icons/plus';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Avatar } from '../../../components/Avatar';
import { Button } from '../../../components/Button';
import { RowGroup } from '../../../components/Card';
import { BackButton } from '../../../components/Headers';
import { MessageView } from '../../../components/MessageView';
import { QueryScreen } from '../../../components/QueryScreen';
import { Screen, ScrollContent } from '../../../components/Screen';
import { SearchButton } from '../../../components/SearchField';
import { SectionTitle } from '../../../components/SectionTitle';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import type { Ticket, TicketLine } from '../../../domain/records';
import { formatCount } from '../../../domain/text';
import { countItems } from '../../../domain/ticketDraft';
import { useLocalQuery } from '../../../hooks/useLocalQuery';
import { useLocalWrite } from '../../../hooks/useLocalWrite';
import type { StackScreenProps } from '../../../navigation/routes';
import type { Reader } from '../../../storage/database';
import {
  deleteEmptyDrafts,
  type DraftTarget,
  getTicketOrBlankDraft,
} from '../../../storage/draftRepository';
import { loadTicketDetails, type TicketDetails } from '../../../storage/ticketRepository';
import { type AmountName, TotalsCard } from '../TotalsCard';
import { AmountSheet } from './AmountSheet';
import { CheckoutBar } from './CheckoutBar';
import { LineRow } from './LineRow';
import { LineSheet } from './LineSheet';
import { type EditDraft, useDraftEditor } from './useDraftEditor';

async function loadDraftDetails(
  reader: Reader,
  target: DraftTarget,
): Promise<TicketDetails | null> {
  const ticket = await getTicketOrBlankDraft(reader, target);
  return ticket && loadTicketDetails(reader, ticket);
}

export function TicketEditorScreen({ navigation, route }: StackScreenProps<'TicketEditor'>) {
  const target = route.params;
  const query = useLocalQuery(loadDraftDetails, target);
  const editDraft = useDraftEditor(target);
  const writeLocally = useLocalWrite();
  useEffect(
    () => navigation.addListener('beforeRemove', () => void writeLocally(deleteEmptyDrafts)),
    [navigation, writeLocally],
  );

  const openProductPicker = () => navigation.navigate('ProductPicker', target);
  const changeCustomer = () => navigation.navigate('TicketCustomer', { ticketId: target.ticketId });

  return (
    <QueryScreen title="Ticket" query={query}>
      {(details) => {
        const hasLines = details.ticket.lines.length > 0;
        return (
          <Screen
            header={
              <>
                <EditorHeader ticket={details.ticket} onChangeCustomer={changeCustomer} />
                <SearchButton label="Add a product" onPress={openProductPicker} />
              </>
            }
            footer={hasLines && <CheckoutBar ticket={details.ticket} editDraft={editDraft} />}
          >
            {hasLines ? (
              <DraftContent {...details} editDraft={editDraft} />
            ) : (
              <MessageView
                icon={ShoppingBag}
                title="What would she like?"
                message="The ticket saves itself from the first product on."
              >
                <Button label="Browse products" icon={Plus} onPress={openProductPicker} />
              </MessageView>
            )}
          </Screen>
        );
      }}
    </QueryScreen>
  );
}

function EditorHeader({ ticket, onChangeCustomer }: { ticket: Ticket; onChangeCustomer(): void }) {
  return (
    <Stack direction="row" align="center">
      <BackButton isClose />
      <Touchable onPress={onChangeCustomer} style={styles.customerButton}>
        <Stack flex={1} gap="none">
          <Text variant="heading" numberOfLines={1}>
            {ticket.customerName}
          </Text>
          <Text
            variant="caption"
            color="textMuted"
          >{`Ticket ${ticket.number} · Change customer`}</Text>
        </Stack>
        <Avatar name={ticket.customerName} />
      </Touchable>
    </Stack>
  );
}

function DraftContent({
  ticket,
  productsBySku,
  editDraft,
}: TicketDetails & { editDraft: EditDraft }) {
  const [openLine, setOpenLine] = useState<TicketLine | null>(null);
  const [openAmountName, setOpenAmountName] = useState<AmountName | null>(null);
  return (
    <ScrollContent>
      <SectionTitle title={formatCount(countItems(ticket), 'item')} />
      <RowGroup>
        {ticket.lines.map((line) => (
          <LineRow
            key={line.id}
            line={line}
            product={productsBySku[line.sku]}
            editDraft={editDraft}
            onOpen={setOpenLine}
          />
        ))}
      </RowGroup>
      <TotalsCard ticket={ticket} onEdit={setOpenAmountName} />
      {openLine && (
        <LineSheet line={openLine} editDraft={editDraft} onClose={() => setOpenLine(null)} />
      )}
      {openAmountName && (
        <AmountSheet
          amountName={openAmountName}
          ticket={ticket}
          editDraft={editDraft}
          onClose={() => setOpenAmountName(null)}
        />
      )}
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  customerButton: { flex: 1, flexDirection: 'row', alignItems: 'center' },
});
