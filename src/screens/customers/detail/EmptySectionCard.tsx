import { Card } from '../../../components/Card';
import { Text } from '../../../components/Text';

export function EmptySectionCard({ message }: { message: string }) {
  return (
    <Card isPadded>
      <Text variant="caption" color="textMuted">
        {message}
      </Text>
    </Card>
  );
}
