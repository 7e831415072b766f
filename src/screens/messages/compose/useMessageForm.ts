import { zodResolver } from '@hookform/resolvers/zod';
import debounce from 'lodash.debounce';
import { useEffect, useRef } from 'react';
import { useForm } from 'react-hook-form';
import type { TextInputProps } from 'react-native';

import type { MessageText } from '../../../domain/messageText';
import { useLocalWrite } from '../../../hooks/useLocalWrite';
import { saveMessageText } from '../../../storage/messageDraftRepository';
import { insertPlaceholder, messageFormSchema, type TextSelection } from './compose.model';

const SAVE_DELAY_MS = 400;
const MAX_SAVE_DELAY_MS = 2_000;

type FieldName = 'subject' | 'body';

/** The form of the draft's text. It saves itself while she types and when it closes. */
export function useMessageForm(initialText: MessageText) {
  const writeLocally = useLocalWrite();
  const form = useForm<MessageText>({
    defaultValues: initialText,
    resolver: zodResolver(messageFormSchema),
    mode: 'onChange',
  });
  const { getValues, setValue, subscribe, reset } = form;
  const cursorRef = useRef<{ name: FieldName; selection: TextSelection | null }>({
    name: 'body',
    selection: null,
  });
  const flushSaveRef = useRef<() => void>(undefined);

  useEffect(() => {
    const saveAfterDelay = debounce(
      (text: MessageText) => void writeLocally((transaction) => saveMessageText(transaction, text)),
      SAVE_DELAY_MS,
      { maxWait: MAX_SAVE_DELAY_MS },
    );
    flushSaveRef.current = saveAfterDelay.flush;
    const unsubscribe = subscribe({
      formState: { values: true },
      callback: ({ values }) => saveAfterDelay({ ...values }),
    });
    return () => {
      unsubscribe();
      saveAfterDelay.flush();
    };
  }, [subscribe, writeLocally]);

  return {
    form,

    /** Resolves to whether the current text is stored. */
    async saveText(): Promise<boolean> {
      flushSaveRef.current?.();
      const text = getValues();
      return (await writeLocally((transaction) => saveMessageText(transaction, text))).isSaved;
    },

    replaceText(text: MessageText): void {
      cursorRef.current = { name: 'body', selection: null };
      reset(text);
    },

    trackCursor(name: FieldName): Pick<TextInputProps, 'onFocus' | 'onSelectionChange'> {
      return {
        onFocus() {
          if (cursorRef.current.name !== name) cursorRef.current = { name, selection: null };
        },
        onSelectionChange({ nativeEvent }) {
          cursorRef.current = { name, selection: nativeEvent.selection };
        },
      };
    },

    insertFirstName(): void {
      const cursor = cursorRef.current;
      // A text has no subject, so a cursor that was left there does not apply.
      const name = getValues('channel') === 'email' ? cursor.name : 'body';
      const text = insertPlaceholder(
        getValues(name),
        name === cursor.name ? cursor.selection : null,
      );
      cursorRef.current = { name, selection: null };
      setValue(name, text, { shouldValidate: true });
    },
  };
}
