import { useFormik } from 'formik';
import { useTranslation } from 'react-i18next';

import Button from '../../../common/components/Button';
import EmailField from '../../../common/components/EmailField';
import OfflineNotice from '../../../common/components/OfflineNotice';
import { useIsOnline } from '../../../common/hooks/useIsOnline';
import { emailSchema } from '../authSchemas';
import { isRateLimited, useRequestCode } from '../hooks/useAuthMutations';
import AuthErrorNotice from './AuthErrorNotice';

/** Requests a sign-in code, then calls `onContinue({ email })` with the normalised address. */
const EmailForm = ({ onContinue }) => {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const requestCode = useRequestCode();
  const isDisabled = !isOnline || isRateLimited(requestCode);

  const formik = useFormik({
    initialValues: { email: '' },
    validationSchema: emailSchema,
    onSubmit: (values) => {
      // The return key submits even while the button is disabled.
      if (isDisabled || requestCode.isPending) return;
      const request = emailSchema.cast(values);
      requestCode.mutate(request, { onSuccess: () => onContinue(request) });
    },
  });

  const changeEmail = (email) => {
    if (requestCode.isError) requestCode.reset();
    formik.setFieldValue('email', email);
  };

  return (
    <>
      <EmailField
        formik={formik}
        label={t('auth.welcome.emailLabel')}
        autoComplete="email"
        onChangeText={changeEmail}
      />
      <AuthErrorNotice mutation={requestCode} />
      <OfflineNotice message={t('auth.offline')} />
      <Button
        label={t('auth.welcome.submit')}
        isLoading={requestCode.isPending}
        isDisabled={isDisabled}
        onPress={formik.submitForm}
      />
      {requestCode.error?.code === 'too_many_code_requests' && (
        <Button
          variant="secondary"
          label={t('auth.welcome.enterExistingCode')}
          onPress={() => onContinue(requestCode.variables)}
        />
      )}
    </>
  );
};

export default EmailForm;
