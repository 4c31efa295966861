import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, StyleSheet, View } from 'react-native';

import {
  Banner,
  Button,
  ErrorText,
  FormScrollView,
  Screen,
  SpinnerOverlay,
  Text,
  Touchable,
  Wordmark,
} from '@/components/ui';
import { SIZES, SPACING } from '@/constants/theme';
import { useDependencies } from '@/lib/dependencies';

import { useAuthForm } from '../hooks/useAuthForm';
import { useHasNetwork } from '../hooks/useHasNetwork';
import { AuthBackdrop } from './AuthBackdrop';
import { CredentialFields } from './CredentialFields';
import { GoogleSignInSection } from './GoogleSignInSection';

/** The height from the email field down to the submit button, which the keyboard must clear. */
const KEYBOARD_CLEARANCE = 180;

/** Sign in, account creation and password reset are three modes of one form. */
export function SignInScreen(): ReactElement {
  const { t } = useTranslation('auth');
  const { socialSignIn } = useDependencies();
  const hasNetwork = useHasNetwork();
  const form = useAuthForm();
  const { mode, changeMode, resetEmail } = form;

  useEffect(() => {
    if (mode === 'signIn') {
      return undefined;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      changeMode('signIn');
      return true;
    });
    return () => subscription.remove();
  }, [mode, changeMode]);

  return (
    <Screen>
      <AuthBackdrop />
      <FormScrollView fieldClearance={KEYBOARD_CLEARANCE} contentStyle={styles.content}>
        <View style={styles.introduction}>
          <Wordmark />
          {/* Already large. Scaled up, it would push the form off a small screen. */}
          <Text role="heading" variant="title" maxFontSizeMultiplier={1}>
            {t(`${mode}.headline`)}
            {'\n'}
            <Text variant="title" tone="secondary" maxFontSizeMultiplier={1}>
              {t(`${mode}.subheadline`)}
            </Text>
          </Text>
        </View>

        {!hasNetwork && <Banner icon={CloudOff} message={t('offline')} />}
        <View>
          <CredentialFields form={form} />
          {mode === 'signIn' && (
            <Button
              label={t('signIn.forgotPassword')}
              variant="ghost"
              size="small"
              style={styles.forgotPassword}
              onPress={() => changeMode('resetPassword')}
            />
          )}
        </View>
        <ErrorText message={form.errorMessage} />
        {resetEmail !== null && (
          <Banner
            tone="success"
            message={t('resetPassword.sent', { email: resetEmail })}
          />
        )}
        <Button label={t(`${mode}.submit`)} onPress={() => form.formik.handleSubmit()} />
        {socialSignIn && mode !== 'resetPassword' && <GoogleSignInSection />}

        <View style={styles.footer}>
          <Touchable
            label={t(`${mode}.switchAction`)}
            style={styles.switchMode}
            onPress={() => changeMode(mode === 'signIn' ? 'createAccount' : 'signIn')}
          >
            <Text tone="secondary" align="center">
              {t(`${mode}.switchPrompt`)}{' '}
              <Text weight="semibold">{t(`${mode}.switchAction`)}</Text>
            </Text>
          </Touchable>
        </View>
      </FormScrollView>
      <SpinnerOverlay isVisible={form.isPending} message={t(`${mode}.submitting`)} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, paddingHorizontal: SPACING.xl },
  introduction: {
    flexGrow: 3,
    maxHeight: 290,
    justifyContent: 'space-around',
    gap: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  forgotPassword: {
    alignSelf: 'flex-end',
    marginRight: -SPACING.sm,
    marginBottom: -SPACING.md,
  },
  footer: { flexGrow: 1, justifyContent: 'flex-end' },
  switchMode: { minHeight: SIZES.touchTarget, justifyContent: 'center' },
});
