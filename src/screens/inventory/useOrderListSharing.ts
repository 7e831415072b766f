import { useSnackbar } from '../../components/SnackbarProvider';
import { useAccount, useServices } from '../../hooks/appContext';
import { useExclusiveAction } from '../../hooks/useExclusiveAction';
import { getInventoryEntries } from '../../storage/stockLevelRepository';
import { formatOrderList } from './inventory.model';

/** Returns a function that opens the share sheet with the order list of `skus` as text. */
export function useOrderListSharing(skus: readonly string[]): () => Promise<void> {
  const { database } = useAccount();
  const { links } = useServices();
  const showSnackbar = useSnackbar();
  const [shareOrderList] = useExclusiveAction(async () => {
    try {
      const items = await database.read((reader) => getInventoryEntries(reader, skus));
      await links.shareText(formatOrderList(items));
    } catch {
      showSnackbar('The list could not be shared. Please try again.');
    }
  });
  return shareOrderList;
}
