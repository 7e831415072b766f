import { zodResolver } from '@hookform/resolvers/zod';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import IdCard from 'lucide-react-native/icons/id-card';
import Lock from 'lucide-react-native/icons/lock';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { FieldError } from '../../components/form/Field';
import { FormTextField } from '../../components/form/FormTextField';
import { IconButton } from '../../components/IconButton';
import { Logo } from '../../components/Logo';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useAccountManager } from '../../hooks/appContext';
import { useExclusiveAction } from '../../hooks/useExclusiveAction';
import { SPACING } from '../../theme/theme';
import { createStylesHook } from '../../theme/themeContext';
import { BubbleBackdrop } from './BubbleBackdrop';
import { describeSignInError, isCredentialsError, signInSchema } from './signIn.model';

/** Keeps the next field and the button visible above the keyboard. */
const KEYBOARD_CLEARANCE = 170;

export function SignInScreen({ expiredAccountId }: { expiredAccountId?: string }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const accountManager = useAccountManager();
  const [isPasswordVisible, setIsPasswordVisible] = useState(false);
  const { control, handleSubmit, setError, formState } = useForm({
    defaultValues: { companyAccountId: expiredAccountId ?? '', password: '' },
    resolver: zodResolver(signInSchema),
  });
  const formError = formState.errors.root?.message;
  const [signIn, isSigningIn] = useExclusiveAction(
    handleSubmit(async (credentials) => {
      try {
        await accountManager.signIn(credentials);
      } catch (error) {
        const message = describeSignInError(error, Boolean(expiredAccountId));
        setError(isCredentialsError(error) ? 'password' : 'root', { message });
      }
    }),
  );

  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      style={styles.screen}
      contentContainerStyle={styles.scrollContent}
    >
      <View
        style={[
          styles.content,
          { paddingTop: insets.top + SPACING.xl, paddingBottom: insets.bottom + SPACING.xl },
        ]}
      >
        <Stack gap="sm" style={styles.brand}>
          <BubbleBackdrop />
          <Logo size={64} />
          <Text role="heading" variant="display">
            Dewbook
          </Text>
          <Text color="textMuted" style={styles.tagline}>
            Your customers, sales and stock, even with no signal.
          </Text>
        </Stack>
        {expiredAccountId ? (
          <Banner
            icon={Lock}
            tone="info"
            title="Please sign in again."
            message="Your work is safe on this phone."
          />
        ) : null}
        <FormTextField
          formControl={control}
          name="companyAccountId"
          label="Company account ID"
          icon={IdCard}
          autoCapitalize="characters"
          autoComplete="username"
          autoCorrect={false}
        />
        <FormTextField
          formControl={control}
          name="password"
          label="Password"
          icon={Lock}
          autoCapitalize="none"
          autoComplete="current-password"
          autoCorrect={false}
          secureTextEntry={!isPasswordVisible}
          onSubmit={signIn}
          control={
            <IconButton
              icon={isPasswordVisible ? EyeOff : Eye}
              label={isPasswordVisible ? 'Hide password' : 'Show password'}
              variant="plain"
              onPress={() => setIsPasswordVisible(!isPasswordVisible)}
            />
          }
        />
        {formError ? <FieldError message={formError} /> : null}
        <Button label="Sign in" isLoading={isSigningIn} onPress={signIn} />
        <Text variant="caption" color="textMuted" align="center" style={styles.hint}>
          {"Use the same ID and password as on your company's web site."}
        </Text>
      </View>
    </KeyboardAwareScrollView>
  );
}

const useStyles = createStylesHook(({ colors, spacing }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  scrollContent: { flexGrow: 1 },
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.xl,
    overflow: 'hidden',
  },
  tagline: { maxWidth: 250 },
  hint: { alignSelf: 'center', maxWidth: 240 },
  brand: { marginBottom: spacing.lg },
}));
