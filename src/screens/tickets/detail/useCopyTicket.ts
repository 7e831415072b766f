import { useNavigation } from '@react-navigation/native';

import { useSnackbar } from '../../../components/SnackbarProvider';
import { useExclusiveAction } from '../../../hooks/useExclusiveAction';
import { useLocalWrite } from '../../../hooks/useLocalWrite';
import { copyTicket } from '../../../storage/draftCopyRepository';
import { describeOmittedLines } from '../ticket.model';

/** Returns a function that copies the ticket to a new draft and opens it. */
export function useCopyTicket(ticketId: string): () => Promise<void> {
  const navigation = useNavigation();
  const writeLocally = useLocalWrite();
  const showSnackbar = useSnackbar();
  const [openCopy] = useExclusiveAction(async () => {
    if (!navigation.isFocused()) return;
    const result = await writeLocally((transaction) => copyTicket(transaction, ticketId));
    if (!result.isSaved) return;
    const { target, omittedLineCount } = result.value;
    navigation.navigate('TicketEditor', target);
    if (omittedLineCount > 0) showSnackbar(describeOmittedLines(omittedLineCount));
  });
  return openCopy;
}
