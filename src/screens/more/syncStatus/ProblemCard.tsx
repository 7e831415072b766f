import { memo } from 'react';

import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import type { SyncProblem } from '../../../storage/syncProblemRepository';
import { describeReason, describeSubject } from './syncProblem.model';
import { useProblemActions } from './useProblemActions';

export const ProblemCard = memo(function ProblemCard({ problem }: { problem: SyncProblem }) {
  const { kind, name } = describeSubject(problem);
  const [mainAction, discardAction] = useProblemActions(problem);
  const title = name ?? kind;
  return (
    <Card isPadded>
      <Stack gap="none">
        {name ? (
          <Text variant="caption" color="textMuted">
            {kind}
          </Text>
        ) : null}
        <Text variant="label" numberOfLines={2}>
          {title}
        </Text>
      </Stack>
      <Text color="textMuted">{describeReason(problem)}</Text>
      <Stack direction="row" gap="sm">
        <Stack flex={1}>
          <Button
            {...discardAction}
            accessibilityLabel={`${discardAction.label}: ${title}`}
            variant="text"
            isCompact
          />
        </Stack>
        <Stack flex={1}>
          <Button
            {...mainAction}
            accessibilityLabel={`${mainAction.label}: ${title}`}
            variant="tonal"
            isCompact
          />
        </Stack>
      </Stack>
    </Card>
  );
});
