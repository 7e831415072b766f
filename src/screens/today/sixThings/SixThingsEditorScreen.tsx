import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useForm, useWatch } from 'react-hook-form';

import { Bubble } from '../../../components/Bubble';
import { Button } from '../../../components/Button';
import { FormTextField } from '../../../components/form/FormTextField';
import { StackHeader } from '../../../components/Headers';
import { QueryScreen } from '../../../components/QueryScreen';
import { FormScreen } from '../../../components/Screen';
import { useSnackbar } from '../../../components/SnackbarProvider';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { formatLocalDate } from '../../../domain/dates';
import { MAX_SIX_THINGS_ITEM_LENGTH } from '../../../domain/limits.generated';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useExclusiveAction } from '../../../hooks/useExclusiveAction';
import { useLocalQuery } from '../../../hooks/useLocalQuery';
import { useLocalWrite } from '../../../hooks/useLocalWrite';
import { useToday } from '../../../hooks/useToday';
import type { StackScreenProps } from '../../../navigation/routes';
import { createSixThings, editSixThings } from '../../../storage/sixThingsRepository';
import { SIZES } from '../../../theme/theme';
import { BUBBLE_COLORS } from './BubbleCluster';
import { type EditorData, loadEditorData } from './editorData';
import { sixThingsFormSchema, toSixThingsFormInput } from './sixThings.model';
import { SuggestionGroup } from './SuggestionGroup';

const NUMBER_SIZE = 34;

type EditorProps = StackScreenProps<'SixThingsEditor'>;

export function SixThingsEditorScreen({ route }: EditorProps) {
  const { listId, focusIndex } = route.params ?? {};
  const today = useToday();
  return (
    <QueryScreen
      title="Six most important things"
      query={useLocalQuery(loadEditorData, { listId, today })}
    >
      {(data) => <SixThingsForm {...data} today={today} focusIndex={focusIndex} />}
    </QueryScreen>
  );
}

function SixThingsForm({
  list,
  suggestionGroups,
  today,
  focusIndex,
}: EditorData & { today: string; focusIndex?: number }) {
  const navigation = useNavigation<EditorProps['navigation']>();
  const writeLocally = useLocalWrite();
  const showSnackbar = useSnackbar();
  const { control, handleSubmit, setValue, formState } = useForm({
    defaultValues: toSixThingsFormInput(list),
    resolver: zodResolver(sixThingsFormSchema),
  });
  const fieldTexts = useWatch({ control, name: 'texts' });
  const releaseDiscardGuard = useDiscardGuard(formState.isDirty);

  const [saveList, isSaving] = useExclusiveAction(
    handleSubmit(async (values) => {
      const texts = values.texts.map((text) => text ?? '');
      const result = await writeLocally<unknown>((transaction) =>
        list
          ? editSixThings(transaction, { listId: list.id, texts })
          : createSixThings(transaction, texts),
      );
      if (!result.isSaved) return;
      releaseDiscardGuard();
      if (list && result.value) navigation.replace('Celebration', { date: list.date });
      else navigation.goBack();
    }),
  );

  function addSuggestion(text: string): void {
    const emptyIndex = fieldTexts.findIndex((fieldText) => !fieldText.trim());
    if (emptyIndex < 0) return showSnackbar('All six are filled. Clear one to add this.');
    setValue(`texts.${emptyIndex}`, text, { shouldDirty: true, shouldValidate: true });
  }

  return (
    <FormScreen
      header={
        <StackHeader
          isClose
          title="Six most important things"
          subtitle={formatLocalDate(list?.date ?? today, 'EEEE, MMMM d')}
        />
      }
      footer={<Button label="Save list" isLoading={isSaving} onPress={saveList} />}
    >
      <Stack gap="sm">
        {BUBBLE_COLORS.map((color, index) => (
          <Stack key={color} direction="row" gap="sm">
            <Bubble
              size={NUMBER_SIZE}
              color={color}
              style={{ marginTop: (SIZES.input - NUMBER_SIZE) / 2 }}
            >
              <Text aria-hidden variant="label" color="onPastel" maxFontSizeMultiplier={1.3}>
                {index + 1}
              </Text>
            </Bubble>
            <FormTextField
              formControl={control}
              name={`texts.${index}`}
              label={`Thing ${index + 1}`}
              isLabelHidden
              flex={1}
              placeholder={index === 0 ? 'What matters most today?' : undefined}
              maxLength={MAX_SIX_THINGS_ITEM_LENGTH}
              hint={describeRemainingLength(fieldTexts[index] ?? '')}
              autoFocus={index === focusIndex}
              onSubmit={index === BUBBLE_COLORS.length - 1 ? saveList : undefined}
            />
          </Stack>
        ))}
      </Stack>
      {suggestionGroups.map(({ title, texts }) => (
        <SuggestionGroup
          key={title}
          title={title}
          texts={texts.filter((text) => !fieldTexts.includes(text))}
          onAdd={addSuggestion}
        />
      ))}
    </FormScreen>
  );
}

function describeRemainingLength({ length }: string): string | undefined {
  const isNearLimit = length >= MAX_SIX_THINGS_ITEM_LENGTH - 10;
  return isNearLimit ? `${length} of ${MAX_SIX_THINGS_ITEM_LENGTH} characters` : undefined;
}
