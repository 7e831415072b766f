import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod/v3';

import { useExclusiveAction } from '../../hooks/useExclusiveAction';
import { Button } from '../Button';
import { Sheet } from '../Sheet';
import { FormTextField } from './FormTextField';
import type { TextFieldProps } from './TextField';

interface ValueSheetProps<Value> {
  title: string;
  initialText: string;
  schema: z.ZodType<Value, z.ZodTypeDef, string>;
  field: TextFieldProps;
  saveLabel?: string;
  /** Resolves to whether the value was saved. The sheet stays open otherwise. */
  onSave(value: Value): Promise<boolean>;
  onClose(): void;
  /** Content above the field. */
  children?: ReactNode;
  /** Content below the field. */
  extraFields?: ReactNode;
}

/** A sheet that edits one value. */
export function ValueSheet<Value>({
  title,
  initialText,
  schema,
  field,
  saveLabel = 'Save',
  onSave,
  onClose,
  children,
  extraFields,
}: ValueSheetProps<Value>) {
  const { control, handleSubmit } = useForm<{ value: string }, unknown, { value?: unknown }>({
    defaultValues: { value: initialText },
    resolver: zodResolver(z.object({ value: schema as z.ZodType<unknown, z.ZodTypeDef, string> })),
  });
  const [saveValue] = useExclusiveAction(
    handleSubmit(async ({ value }) => {
      if (await onSave(value as Value)) onClose();
    }),
  );
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={<Button label={saveLabel} onPress={saveValue} />}
    >
      {children}
      <FormTextField formControl={control} name="value" autoFocus onSubmit={saveValue} {...field} />
      {extraFields}
    </Sheet>
  );
}
