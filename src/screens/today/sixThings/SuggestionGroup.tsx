import Plus from 'lucide-react-native/icons/plus';

import { RowGroup } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Row';
import { SectionTitle } from '../../../components/SectionTitle';
import { Stack } from '../../../components/Stack';

interface SuggestionGroupProps {
  title: string;
  texts: string[];
  onAdd(text: string): void;
}

export function SuggestionGroup({ title, texts, onAdd }: SuggestionGroupProps) {
  if (texts.length === 0) return null;
  return (
    <Stack>
      <SectionTitle title={title} />
      <RowGroup>
        {texts.map((text) => (
          <Row
            key={text}
            title={text}
            aria-label={`Add: ${text}`}
            trailing={<Icon glyph={Plus} color="primary" />}
            onPress={() => onAdd(text)}
          />
        ))}
      </RowGroup>
    </Stack>
  );
}
