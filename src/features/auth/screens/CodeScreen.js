import { useFormik } from 'formik';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Button from '../../../common/components/Button';
import FormField from '../../../common/components/FormField';
import NavigationHeader from '../../../common/components/NavigationHeader';
import Notice from '../../../common/components/Notice';
import OfflineNotice from '../../../common/components/OfflineNotice';
import Screen from '../../../common/components/Screen';
import Text from '../../../common/components/Text';
import { useAnnouncement } from '../../../common/hooks/useAnnouncement';
import { useIsOnline } from '../../../common/hooks/useIsOnline';
import { getFieldError } from '../../../common/utils/forms';
import { spacing } from '../../../theme';
import { CODE_LENGTH, codeSchema } from '../authSchemas';
import AuthErrorNotice from '../components/AuthErrorNotice';
import CodeField from '../components/CodeField';
import { isRateLimited, useRequestCode, useSignIn } from '../hooks/useAuthMutations';

const CodeScreen = ({ route }) => {
  const { email } = route.params;
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const requestCode = useRequestCode();
  const signIn = useSignIn();
  const isDisabled = !isOnline || isRateLimited(signIn);
  useAnnouncement(requestCode.isSuccess ? t('auth.code.resent') : null);

  const formik = useFormik({
    initialValues: { code: '' },
    validationSchema: codeSchema,
    onSubmit: ({ code }) => {
      requestCode.reset();
      signIn.mutate({ email, code });
    },
  });
  const fieldError = getFieldError(formik, 'code');

  const changeCode = async (code) => {
    if (signIn.isPending || code === formik.values.code) return;
    if (!isRateLimited(signIn)) signIn.reset();
    await formik.setFieldValue('code', code);
    if (code.length === CODE_LENGTH && !isDisabled) await formik.submitForm();
  };

  const resendCode = () => {
    signIn.reset();
    requestCode.mutate({ email }, { onSuccess: () => formik.resetForm() });
  };

  const footer = (
    <>
      <OfflineNotice message={t('auth.offline')} />
      <Button
        label={t('auth.code.submit')}
        isLoading={signIn.isPending}
        isDisabled={isDisabled}
        onPress={formik.submitForm}
      />
    </>
  );

  return (
    <Screen header={<NavigationHeader />} footer={footer}>
      <Text role="heading" variant="title">
        {t('auth.code.heading')}
      </Text>
      <Text color="textMuted">
        {t('auth.code.introduction')} <Text variant="bodyStrong">{email}</Text>
      </Text>
      <FormField error={fieldError} style={styles.field}>
        <CodeField
          value={formik.values.code}
          hasError={Boolean(fieldError) || signIn.error?.code === 'invalid_code'}
          onChange={changeCode}
        />
      </FormField>
      <AuthErrorNotice mutation={signIn} />
      <AuthErrorNotice mutation={requestCode} />
      {requestCode.isSuccess && <Notice tone="success" message={t('auth.code.resent')} />}
      <Text variant="secondary" color="textMuted">
        {t('auth.code.hint')}
      </Text>
      <Button
        variant="secondary"
        size="compact"
        icon="refresh"
        label={t('auth.code.resend')}
        isLoading={requestCode.isPending}
        isDisabled={isDisabled || signIn.isPending || isRateLimited(requestCode)}
        onPress={resendCode}
        style={styles.resend}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  field: { marginVertical: spacing.sm },
  resend: { alignSelf: 'flex-start' },
});

export default CodeScreen;
