import Check from 'lucide-react-native/icons/check';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';

import { IconButton } from '../../components/IconButton';
import type { Reminder } from '../../domain/records';

interface DoneButtonProps {
  reminder: Reminder;
  onToggle(reminder: Reminder): void;
}

export function DoneButton({ reminder, onToggle }: DoneButtonProps) {
  const { title, isDone } = reminder;
  return (
    <IconButton
      icon={isDone ? RotateCcw : Check}
      label={`${isDone ? 'Reopen' : 'Mark done'}: ${title}`}
      variant={isDone ? 'outlined' : 'tonal'}
      onPress={() => onToggle(reminder)}
    />
  );
}
