import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';

import { Button } from '../../components/Button';
import { StackHeader } from '../../components/Headers';
import { FormScreen } from '../../components/Screen';

interface RecordFormScreenProps {
  /** The record's name in the title and on the delete button, such as "note". */
  noun: string;
  subtitle?: string;
  /** Stays visible above Save. */
  warning?: ReactNode;
  isSaving: boolean;
  onSave(): void;
  /** Set for a stored record, and undefined for a new one. */
  onDelete?(): void;
  children: ReactNode;
}

/** The frame of the customer, note and reminder forms. */
export function RecordFormScreen({
  noun,
  subtitle,
  warning,
  isSaving,
  onSave,
  onDelete,
  children,
}: RecordFormScreenProps) {
  const title = `${onDelete ? 'Edit' : 'New'} ${noun}`;
  return (
    <FormScreen
      header={<StackHeader isClose title={title} subtitle={subtitle} />}
      footer={
        <>
          {warning}
          <Button label="Save" isLoading={isSaving} onPress={onSave} />
        </>
      }
    >
      {children}
      {onDelete && (
        <Button label={`Delete ${noun}`} icon={Trash} variant="danger" onPress={onDelete} />
      )}
    </FormScreen>
  );
}
