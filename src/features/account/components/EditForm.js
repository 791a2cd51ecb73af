import { useNavigation } from '@react-navigation/native';
import { useFormik } from 'formik';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import NavigationHeader from '../../../common/components/NavigationHeader';
import Notice from '../../../common/components/Notice';
import Screen from '../../../common/components/Screen';
import { useCurrentUser } from '../../../common/hooks/useCurrentUser';
import { getErrorMessage } from '../../../common/utils/errors';
import { showToast } from '../../../common/utils/toast';
import { accountApi } from '../api/accountApi';
import { useIsUploading } from '../hooks/useUpload';
import { useUserMutation } from '../hooks/useUserMutation';
import { createProfileUpdate, getProfileValues } from '../profileValues';
import { getInvalidFieldNames, showFieldErrors } from '../serverErrors';
import DiscardGuard from './DiscardGuard';
import ProfileFields from './ProfileFields';
import SubmitFooter from './SubmitFooter';

const updateProfile = (values) => accountApi.updateProfile(createProfileUpdate(values));

const getChangedValues = ({ values, initialValues }) =>
  Object.fromEntries(
    Object.entries(values).filter(
      ([name, value]) => JSON.stringify(value) !== JSON.stringify(initialValues[name]),
    ),
  );

/** Edits the fields in `schema`. `saveValues` receives the changed ones and resolves the user. */
const EditForm = ({ title, schema, notice, submitLabel, saveValues = updateProfile }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useCurrentUser();
  const isUploading = useIsUploading();
  const save = useUserMutation({ mutationFn: saveValues, meta: { showsErrorInline: true } });
  const isFormError = save.isError && getInvalidFieldNames(save.error, schema).length === 0;

  const formik = useFormik({
    initialValues: getProfileValues(user),
    validationSchema: schema,
    onSubmit: () =>
      save.mutate(getChangedValues(formik), {
        onError: (error) => showFieldErrors(formik, error, schema),
      }),
  });

  // An effect, because `DiscardGuard` must render without changes before the screen can close.
  useEffect(() => {
    if (!save.isSuccess) return;
    showToast({ message: t('account.form.saved') });
    navigation.goBack();
  }, [save.isSuccess, navigation, t]);

  return (
    <Screen
      header={<NavigationHeader title={title} />}
      footer={
        <SubmitFooter
          formik={formik}
          label={submitLabel ?? t('account.form.save')}
          errorMessage={isFormError && getErrorMessage(save.error)}
          isLoading={save.isPending}
        />
      }
    >
      <ProfileFields formik={formik} schema={schema} />
      {notice ? <Notice icon="shield-checkmark" message={notice} /> : null}
      <DiscardGuard hasChanges={(formik.dirty || isUploading) && !save.isSuccess} />
    </Screen>
  );
};

export default EditForm;
