import { Avatar } from '../../components/Avatar';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { isAddressComplete } from '../../domain/address';
import type { Profile } from '../../domain/records';

const AVATAR_SIZE = 60;

export function ProfileRow({ profile, onPress }: { profile: Profile; onPress(): void }) {
  const { displayName, email, phone, address } = profile;
  const isComplete = Boolean(email && phone) && isAddressComplete(address);
  return (
    <Row
      leading={<Avatar name={displayName} size={AVATAR_SIZE} />}
      title={displayName}
      subtitle={email}
      aria-label={`Your profile, ${displayName}`}
      hasChevron
      onPress={onPress}
    >
      <Text
        variant={isComplete ? 'caption' : 'captionStrong'}
        color={isComplete ? 'textMuted' : 'primary'}
      >
        {isComplete ? phone : 'Add your details for invoices'}
      </Text>
    </Row>
  );
}
