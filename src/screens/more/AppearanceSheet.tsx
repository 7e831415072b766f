import { SegmentedControl } from '../../components/SegmentedControl';
import { Sheet } from '../../components/Sheet';
import { useSnackbar } from '../../components/SnackbarProvider';
import type { Appearance } from '../../device/systemAppearance';
import { useAppearance } from '../../theme/appearance';

export const APPEARANCE_LABELS: Record<Appearance, string> = {
  system: 'Automatic',
  light: 'Light',
  dark: 'Dark',
};

const OPTIONS = (['system', 'light', 'dark'] as const).map((value) => ({
  value,
  label: APPEARANCE_LABELS[value],
}));

export function AppearanceSheet({ onClose }: { onClose(): void }) {
  const { appearance, saveAppearance } = useAppearance();
  const showSnackbar = useSnackbar();
  return (
    <Sheet title="Appearance" subtitle="Automatic follows your phone's setting." onClose={onClose}>
      <SegmentedControl
        label="Color scheme"
        options={OPTIONS}
        value={appearance}
        onChange={(value) =>
          saveAppearance(value).catch(() =>
            showSnackbar('This could not be saved, so it lasts until you close the app.'),
          )
        }
      />
    </Sheet>
  );
}
