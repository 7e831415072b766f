import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { RowGroup } from '../../../components/Card';
import { EmptySectionCard } from '../../../components/EmptySectionCard';
import { SectionTitle } from '../../../components/SectionTitle';
import { Text } from '../../../components/Text';
import type { Customer } from '../../../domain/records';
import { createStylesHook } from '../../../theme/themeContext';
import { listDetailFields } from './customerDetail.model';

export function DetailsSection({ customer }: { customer: Customer }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const fields = listDetailFields(customer);
  const editCustomer = () => navigation.navigate('CustomerForm', { customerId: customer.id });
  return (
    <>
      <SectionTitle title="Details" action={{ label: 'Edit details', onPress: editCustomer }} />
      {fields.length === 0 ? (
        <EmptySectionCard message="Add her phone, email or address." />
      ) : (
        <RowGroup>
          {fields.map(({ label, text }) => (
            <View key={label} accessible style={styles.field}>
              <Text variant="caption" color="textMuted">
                {label}
              </Text>
              <Text selectable>{text}</Text>
            </View>
          ))}
        </RowGroup>
      )}
    </>
  );
}

const useStyles = createStylesHook(({ spacing }) => ({ field: { gap: 2, padding: spacing.md } }));
