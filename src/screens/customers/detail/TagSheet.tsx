import { zodResolver } from '@hookform/resolvers/zod';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod/v3';

import { Button } from '../../../components/Button';
import { Chip, ChipGroup } from '../../../components/Chip';
import { Field } from '../../../components/form/Field';
import { FormTextField } from '../../../components/form/FormTextField';
import { IconButton } from '../../../components/IconButton';
import { Sheet } from '../../../components/Sheet';
import { createRequiredTextField } from '../../../domain/formFields';
import { MAX_TAG_LENGTH } from '../../../domain/limits.generated';
import { formatFullName } from '../../../domain/personName';
import type { Customer } from '../../../domain/records';
import { useLocalQuery } from '../../../hooks/useLocalQuery';
import { useLocalWrite } from '../../../hooks/useLocalWrite';
import {
  addCustomerTags,
  listTags,
  removeCustomerTag,
  type TagLabel,
} from '../../../storage/tagRepository';
import { suggestTagNames } from './customerDetail.model';

const tagFormSchema = z.object({ tagName: createRequiredTextField(MAX_TAG_LENGTH, 'Type a tag') });

interface TagSheetProps {
  customer: Customer;
  tags: TagLabel[];
  onClose(): void;
}

/** Each addition and removal is saved at once. */
export function TagSheet({ customer, tags, onClose }: TagSheetProps) {
  const customerId = customer.id;
  const writeLocally = useLocalWrite();
  const { data: allTags } = useLocalQuery(listTags);
  const { control, handleSubmit, reset } = useForm({
    defaultValues: { tagName: '' },
    resolver: zodResolver(tagFormSchema),
  });
  const typedText = useWatch({ control, name: 'tagName' });
  const suggestions = allTags ? suggestTagNames(allTags, tags, typedText) : [];

  async function addTag(tagName: string, onAdded: () => void = reset): Promise<void> {
    const { isSaved } = await writeLocally((transaction) =>
      addCustomerTags(transaction, [{ customerId, tagName }]),
    );
    if (isSaved) onAdded();
  }

  const addTypedTag = handleSubmit(({ tagName }) => addTag(tagName));
  const addTypedTagAndClose = handleSubmit(({ tagName }) => addTag(tagName, onClose));

  return (
    <Sheet
      title="Tags"
      subtitle={formatFullName(customer)}
      onClose={onClose}
      footer={<Button label="Done" onPress={typedText.trim() ? addTypedTagAndClose : onClose} />}
    >
      {tags.length > 0 && (
        <ChipGroup>
          {tags.map(({ id: tagId, name }) => (
            <Chip
              key={tagId}
              label={name}
              accessibilityLabel={`Remove tag ${name}`}
              isSelected
              trailingIcon={X}
              onPress={() =>
                writeLocally((transaction) => removeCustomerTag(transaction, { customerId, tagId }))
              }
            />
          ))}
        </ChipGroup>
      )}
      <FormTextField
        formControl={control}
        name="tagName"
        label="New tag"
        placeholder={`Up to ${MAX_TAG_LENGTH} characters`}
        autoCorrect={false}
        onSubmit={addTypedTag}
        control={<IconButton icon={Plus} label="Add tag" variant="tonal" onPress={addTypedTag} />}
      />
      {suggestions.length > 0 && (
        <Field label="Suggestions">
          <ChipGroup>
            {suggestions.map((name) => (
              <Chip
                key={name}
                label={name}
                accessibilityLabel={`Add tag ${name}`}
                trailingIcon={Plus}
                onPress={() => addTag(name)}
              />
            ))}
          </ChipGroup>
        </Field>
      )}
    </Sheet>
  );
}
