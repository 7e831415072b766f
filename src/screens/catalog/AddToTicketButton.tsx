import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { Button } from '../../components/Button';
import { formatProductName } from '../../domain/productText';
import type { Product } from '../../domain/records';
import { useServices } from '../../hooks/appContext';
import { useExclusiveAction } from '../../hooks/useExclusiveAction';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { useLocalWrite } from '../../hooks/useLocalWrite';
import { addProductToDraft, type DraftTarget } from '../../storage/draftRepository';
import { listTickets } from '../../storage/ticketRepository';
import { useStartTicket } from '../tickets/useStartTicket';
import { DraftChoiceSheet } from './DraftChoiceSheet';

const RECENT_DRAFTS = { status: 'draft', source: 'app', limit: 20 } as const;

interface AddToTicketButtonProps {
  product: Product;
  /** The draft whose editor opened the catalog. Without it, she chooses a draft or a new ticket. */
  target: DraftTarget | undefined;
}

export function AddToTicketButton({ product, target }: AddToTicketButtonProps) {
  const navigation = useNavigation();
  const { haptics } = useServices();
  const writeLocally = useLocalWrite();
  const startTicket = useStartTicket();
  const { data: drafts = [], isPending } = useLocalQuery(listTickets, RECENT_DRAFTS);
  const [isChoosing, setIsChoosing] = useState(false);

  const [addProduct] = useExclusiveAction(async (draftTarget?: DraftTarget) => {
    setIsChoosing(false);
    if (!draftTarget) return startTicket({ sku: product.sku });
    // The first tap of a double tap has already taken the focus from this screen.
    if (!navigation.isFocused()) return;
    const { isSaved } = await writeLocally((transaction) =>
      addProductToDraft(transaction, { target: draftTarget, product }),
    );
    if (!isSaved) return;
    haptics.playEffect('selection');
    if (target) navigation.dispatch(StackActions.popTo('TicketEditor', target));
    else navigation.navigate('TicketEditor', draftTarget);
  });

  return (
    <>
      <Button
        label="Add to ticket"
        isDisabled={isPending}
        onPress={() => (!target && drafts.length > 0 ? setIsChoosing(true) : addProduct(target))}
      />
      {isChoosing && (
        <DraftChoiceSheet
          productName={formatProductName(product)}
          drafts={drafts}
          onChoose={addProduct}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </>
  );
}
