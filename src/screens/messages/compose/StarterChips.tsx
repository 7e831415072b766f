import { Chip, ChipGroup } from '../../../components/Chip';
import { useConfirmation } from '../../../components/ConfirmationProvider';
import { Field } from '../../../components/form/Field';
import type { MessageText } from '../../../domain/messageText';
import { STARTER_TEXTS, type StarterText } from './starterTexts';

interface StarterChipsProps {
  text: MessageText;
  senderName: string;
  onReplace(text: MessageText): void;
}

/** Each chip replaces `text` with a signed template, after a confirmation if `text` was edited. */
export function StarterChips({ text, senderName, onReplace }: StarterChipsProps) {
  const confirmAction = useConfirmation();
  const signBody = ({ body }: StarterText) => `${body}\n\n${senderName}`;
  const equalsText = (starter: StarterText) =>
    starter.subject === text.subject && signBody(starter) === text.body;

  async function applyStarter(starter: StarterText): Promise<void> {
    const isEmpty = text.subject === '' && text.body === '';
    const isConfirmed =
      isEmpty ||
      STARTER_TEXTS.some(equalsText) ||
      (await confirmAction({
        title: 'Replace what you wrote?',
        message: `Your message will be replaced with “${starter.label}”.`,
        confirmLabel: 'Replace',
      }));
    if (isConfirmed) onReplace({ ...text, subject: starter.subject, body: signBody(starter) });
  }

  return (
    <Field label="Start from an idea">
      <ChipGroup>
        {STARTER_TEXTS.map((starter) => (
          <Chip key={starter.label} label={starter.label} onPress={() => applyStarter(starter)} />
        ))}
      </ChipGroup>
    </Field>
  );
}
