import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import Flashlight from 'lucide-react-native/icons/flashlight';
import FlashlightOff from 'lucide-react-native/icons/flashlight-off';
import Keyboard from 'lucide-react-native/icons/keyboard';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { StackHeader } from '../../components/Headers';
import { IconButton } from '../../components/IconButton';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useServices } from '../../hooks/appContext';
import { DARK_COLORS } from '../../theme/colors';
import { DARK_THEME, SPACING } from '../../theme/theme';
import { createStylesHook, ThemeContext } from '../../theme/themeContext';

/** The frame's shadow dims the preview around it, and must reach every edge of the screen. */
const SCRIM_SPREAD = 1200;
const FRAME_HEIGHT = 170;
const FRAME_MARGIN_TOP = 48;

interface CameraScannerProps {
  /** False while the permission prompt is open. */
  isCameraOn: boolean;
  onScan(barcode: string): void;
  onError(): void;
  onTypeNumber(): void;
  /** A notice at the bottom edge. */
  children: ReactNode;
}

export function CameraScanner({
  isCameraOn,
  onScan,
  onError,
  onTypeNumber,
  children,
}: CameraScannerProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { BarcodeView } = useServices().camera;
  const isFocused = useIsFocused();
  const [isTorchOn, setIsTorchOn] = useState(false);

  return (
    <View style={styles.screen}>
      {isFocused && <StatusBar style="light" />}
      {isFocused && isCameraOn && (
        <BarcodeView isTorchOn={isTorchOn} onScan={onScan} onError={onError} />
      )}
      {/* Controls over the preview are light on dark in both color schemes. */}
      <ThemeContext value={DARK_THEME}>
        <View style={[styles.header, { paddingTop: insets.top + SPACING.md }]}>
          <StackHeader isClose title="Scan label">
            <IconButton icon={Keyboard} label="Type the number" onPress={onTypeNumber} />
            <IconButton
              icon={isTorchOn ? FlashlightOff : Flashlight}
              label={isTorchOn ? 'Turn the light off' : 'Turn the light on'}
              variant={isTorchOn ? 'tonal' : 'outlined'}
              onPress={() => setIsTorchOn(!isTorchOn)}
            />
          </StackHeader>
        </View>
        <View style={styles.guide}>
          <View style={styles.frame} />
          <Stack gap="xs">
            <Text variant="label" align="center">
              Point at the tracking barcode
            </Text>
            <Text variant="caption" color="textMuted" align="center">
              UPS, USPS, FedEx or company label
            </Text>
          </Stack>
        </View>
      </ThemeContext>
      <View style={[styles.notice, { bottom: insets.bottom + SPACING.lg }]}>{children}</View>
    </View>
  );
}

const useStyles = createStylesHook(({ radii, spacing }) => ({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: DARK_COLORS.surfaceMuted },
  header: { zIndex: 1, paddingHorizontal: spacing.gutter },
  guide: {
    gap: spacing.lg,
    padding: spacing.xxl,
    paddingTop: FRAME_MARGIN_TOP,
    pointerEvents: 'none',
  },
  frame: {
    height: FRAME_HEIGHT,
    borderColor: DARK_COLORS.success,
    borderRadius: radii.sheet,
    borderWidth: 3,
    boxShadow: `0 0 0 ${SCRIM_SPREAD}px ${DARK_COLORS.scrim}`,
  },
  notice: { position: 'absolute', left: spacing.gutter, right: spacing.gutter },
}));
