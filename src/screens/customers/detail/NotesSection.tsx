import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { Button } from '../../../components/Button';
import { RowGroup } from '../../../components/Card';
import { EmptySectionCard } from '../../../components/EmptySectionCard';
import { SectionTitle } from '../../../components/SectionTitle';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { formatRelativeDate, toLocalDate } from '../../../domain/dates';
import type { Note } from '../../../domain/records';
import { capitalizeText } from '../../../domain/text';
import { useToday } from '../../../hooks/useToday';
import { createStylesHook } from '../../../theme/themeContext';

const COLLAPSED_NOTE_COUNT = 3;

export function NotesSection({ customerId, notes }: { customerId: string; notes: Note[] }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const today = useToday();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleNotes = isExpanded ? notes : notes.slice(0, COLLAPSED_NOTE_COUNT);
  const openNote = (noteId?: string) => navigation.navigate('NoteForm', { customerId, noteId });

  return (
    <>
      <SectionTitle title="Notes" action={{ label: 'Add note', onPress: openNote }} />
      {notes.length === 0 ? (
        <EmptySectionCard message="No notes yet. Add her likes and allergies." />
      ) : (
        <RowGroup>
          {visibleNotes.map(({ id, body, createdAt }) => (
            <Touchable
              key={id}
              accessibilityHint="Opens the note for editing"
              onPress={() => openNote(id)}
              style={styles.note}
            >
              <Text numberOfLines={6}>{body}</Text>
              <Text variant="caption" color="textMuted">
                {capitalizeText(formatRelativeDate(toLocalDate(createdAt), today))}
              </Text>
            </Touchable>
          ))}
          {visibleNotes.length < notes.length && (
            <Button
              label={`Show all ${notes.length} notes`}
              variant="text"
              isCompact
              onPress={() => setIsExpanded(true)}
            />
          )}
        </RowGroup>
      )}
    </>
  );
}

const useStyles = createStylesHook(({ spacing }) => ({
  note: { gap: spacing.xs, padding: spacing.md },
}));
