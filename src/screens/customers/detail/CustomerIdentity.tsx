import { useState } from 'react';

import { Avatar } from '../../../components/Avatar';
import { Badge } from '../../../components/Badge';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { formatFullName } from '../../../domain/personName';
import type { Customer } from '../../../domain/records';
import type { TagLabel } from '../../../storage/tagRepository';
import { createStylesHook } from '../../../theme/themeContext';
import { describeCustomer } from './customerDetail.model';
import { TagSheet } from './TagSheet';

const AVATAR_SIZE = 76;

export function CustomerIdentity({ customer, tags }: { customer: Customer; tags: TagLabel[] }) {
  const styles = useStyles();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const name = formatFullName(customer);
  const tagList = tags.map((tag) => tag.name).join(', ');
  return (
    <Stack align="center" gap="xs" style={styles.identity}>
      <Avatar name={name} size={AVATAR_SIZE} />
      <Text role="heading" variant="title" align="center" style={styles.name}>
        {name}
      </Text>
      <Text variant="caption" color="textMuted" align="center">
        {describeCustomer(customer)}
      </Text>
      <Touchable
        aria-label={tagList ? `Edit tags: ${tagList}` : 'Add a tag'}
        onPress={() => setIsSheetOpen(true)}
        style={styles.tags}
      >
        {tags.map((tag) => (
          <Badge key={tag.id} label={tag.name} />
        ))}
        <Badge label="+ Tag" tone="primary" />
      </Touchable>
      {isSheetOpen && (
        <TagSheet customer={customer} tags={tags} onClose={() => setIsSheetOpen(false)} />
      )}
    </Stack>
  );
}

const useStyles = createStylesHook(({ spacing }) => ({
  // The tags' padding makes them a full touch target, and the margins take it back.
  identity: { marginBottom: -spacing.sm },
  name: { alignSelf: 'stretch' },
  tags: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    maxWidth: '100%',
    gap: spacing.sm,
    marginTop: -spacing.sm,
    paddingVertical: spacing.md,
  },
}));
