import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import Button from '../../../common/components/Button';
import Text from '../../../common/components/Text';
import { useIsOnline } from '../../../common/hooks/useIsOnline';
import { useServices } from '../../../common/hooks/useServices';
import { radius, spacing, useTheme } from '../../../theme';
import EmailForm from '../components/EmailForm';
import WelcomeHero from '../components/WelcomeHero';
import { useRequestCode, useSignIn } from '../hooks/useAuthMutations';

// Keeps the field's error and the submit button between the caret and the keyboard.
const KEYBOARD_OFFSET = 148;

const WelcomeScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { SignInAccessory } = useServices();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const requestCode = useRequestCode();
  const signIn = useSignIn();
  const isHeroUnderStatusBar = isFocused && isOnline;

  return (
    <KeyboardAwareScrollView
      style={{ backgroundColor: colors.surface }}
      contentContainerStyle={styles.content}
      bottomOffset={KEYBOARD_OFFSET}
      keyboardShouldPersistTaps="handled"
      bounces={false}
    >
      {isHeroUnderStatusBar && <StatusBar style="light" />}
      <WelcomeHero />
      <View
        style={[
          styles.panel,
          { paddingBottom: insets.bottom + spacing.sm, backgroundColor: colors.surface },
        ]}
      >
        <View style={styles.introduction}>
          <Text role="heading" variant="heading">
            {t('auth.welcome.heading')}
          </Text>
          <Text variant="secondary" color="textMuted">
            {t('auth.welcome.introduction')}
          </Text>
        </View>
        <EmailForm onContinue={({ email }) => navigation.navigate('Code', { email })} />
        <Button
          variant="text"
          label={t('auth.welcome.privacyLink')}
          onPress={() => navigation.navigate('PrivacyNotice')}
          style={styles.privacyLink}
        />
        {SignInAccessory && (
          <SignInAccessory
            onRequestCode={(email) => requestCode.mutateAsync({ email })}
            onSignIn={(email, code) => signIn.mutateAsync({ email, code })}
          />
        )}
      </View>
    </KeyboardAwareScrollView>
  );
};

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  panel: {
    gap: spacing.md,
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.xxl,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  introduction: { gap: spacing.xs },
  privacyLink: { marginTop: -spacing.sm },
});

export default WelcomeScreen;
