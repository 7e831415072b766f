import PencilLine from 'lucide-react-native/icons/pencil-line';
import Plus from 'lucide-react-native/icons/plus';
import Send from 'lucide-react-native/icons/send';
import { useCallback } from 'react';

import { Button } from '../../components/Button';
import { StackHeader } from '../../components/Headers';
import { MessageView } from '../../components/MessageView';
import { OfflineBanner } from '../../components/OfflineBanner';
import { QueryList } from '../../components/QueryList';
import { Screen } from '../../components/Screen';
import { formatRelativeDate, toLocalDate } from '../../domain/dates';
import { useLocalQuery, usePagedQuery } from '../../hooks/useLocalQuery';
import { useToday } from '../../hooks/useToday';
import type { StackScreenProps } from '../../navigation/routes';
import { getMessageText } from '../../storage/messageDraftRepository';
import { listMessageSends } from '../../storage/messageSendRepository';
import { MessageSendRow } from './MessageSendRow';

export function MessageListScreen({ navigation }: StackScreenProps<'MessageList'>) {
  const today = useToday();
  const sends = usePagedQuery(listMessageSends, {});
  const { data: draftText } = useLocalQuery(getMessageText);
  const hasDraft = Boolean(draftText?.subject || draftText?.body);
  const openSend = useCallback(
    (sendId: string) => navigation.navigate('MessageResults', { sendId }),
    [navigation],
  );
  const composeButton = (
    <Button
      label={hasDraft ? 'Continue draft' : 'New message'}
      icon={hasDraft ? PencilLine : Plus}
      onPress={() => navigation.navigate('MessageCompose')}
    />
  );

  return (
    <Screen
      header={
        <>
          <StackHeader title="Group messages" />
          <OfflineBanner />
        </>
      }
      footer={sends.query.data?.length === 0 ? null : composeButton}
    >
      <QueryList
        source={sends}
        getKey={({ id }) => id}
        getSectionTitle={({ createdAt }) => formatRelativeDate(toLocalDate(createdAt), today)}
        renderItem={(send) => <MessageSendRow send={send} onPress={openSend} />}
        emptyView={
          <MessageView
            icon={Send}
            title="Write once, greet everyone"
            message="Each customer gets her own email or text, with her name and nobody else's."
          >
            {composeButton}
          </MessageView>
        }
      />
    </Screen>
  );
}
