import { Card } from './Card';
import { Text } from './Text';

export function EmptySectionCard({ message }: { message: string }) {
  return (
    <Card isPadded>
      <Text variant="caption" color="textMuted">
        {message}
      </Text>
    </Card>
  );
}
