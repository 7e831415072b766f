import { INPUT_KINDS } from '../../components/form/FormTextField';
import { ValueSheet } from '../../components/form/ValueSheet';
import { percentField } from '../../domain/formFields';
import { formatPercentInput } from '../../domain/rate';
import { useLocalWrite } from '../../hooks/useLocalWrite';
import { updateProfile } from '../../storage/profileRepository';

interface RateSheetProps {
  /** The current rate, or null when she has not set one. */
  ratePpm: number | null;
  onClose(): void;
}

export function TaxRateSheet(props: RateSheetProps) {
  return (
    <ProfileRateSheet
      {...props}
      fieldName="defaultTaxRatePpm"
      title="Sales tax"
      label="Tax rate"
      hint="New tickets start with this rate. You can change it on any ticket."
    />
  );
}

export function WholesaleDiscountSheet(props: RateSheetProps) {
  return (
    <ProfileRateSheet
      {...props}
      fieldName="wholesaleDiscountPpm"
      title="Wholesale discount"
      label="Percent off retail"
      hint="Sets your cost and profit on products you sell from now on. Past tickets keep theirs."
    />
  );
}

interface ProfileRateSheetProps extends RateSheetProps {
  fieldName: 'defaultTaxRatePpm' | 'wholesaleDiscountPpm';
  title: string;
  label: string;
  hint: string;
}

function ProfileRateSheet({
  fieldName,
  title,
  label,
  hint,
  ratePpm,
  onClose,
}: ProfileRateSheetProps) {
  const writeLocally = useLocalWrite();
  async function saveRate(newRatePpm: number): Promise<boolean> {
    const { isSaved } = await writeLocally((transaction) =>
      updateProfile(transaction, { [fieldName]: newRatePpm }),
    );
    return isSaved;
  }
  return (
    <ValueSheet
      title={title}
      initialText={ratePpm === null ? '' : formatPercentInput(ratePpm)}
      schema={percentField}
      field={{ label, hint, ...INPUT_KINDS.percent }}
      onSave={saveRate}
      onClose={onClose}
    />
  );
}
