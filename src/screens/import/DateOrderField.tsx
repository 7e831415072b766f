import type { DateOrder, DateQuestion } from '../../api/spreadsheets';
import { Card } from '../../components/Card';
import { Chip, ChipGroup } from '../../components/Chip';
import { Text } from '../../components/Text';
import { formatAnnualDate } from '../../domain/annualDate';

const DATE_ORDERS: DateOrder[] = ['monthFirst', 'dayFirst'];

interface DateOrderFieldProps {
  question: DateQuestion;
  value: DateOrder | undefined;
  onChange(value: DateOrder): void;
}

export function DateOrderField({ question, value, onChange }: DateOrderFieldProps) {
  return (
    <Card isPadded>
      <Text role="heading" variant="label">{`Which date is ${question.value}?`}</Text>
      <Text variant="caption" color="textMuted">
        Other dates like it will be read the same way.
      </Text>
      <ChipGroup>
        {DATE_ORDERS.map((order) => (
          <Chip
            key={order}
            label={formatAnnualDate(question[order])}
            isSelected={order === value}
            onPress={() => onChange(order)}
          />
        ))}
      </ChipGroup>
    </Card>
  );
}
