import { useFormik } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '../../../common/components/Button';
import EmailField from '../../../common/components/EmailField';
import Notice from '../../../common/components/Notice';
import OfflineNotice from '../../../common/components/OfflineNotice';
import Sheet from '../../../common/components/Sheet';
import Text from '../../../common/components/Text';
import { useIsOnline } from '../../../common/hooks/useIsOnline';
import { createEmailSchema } from '../../../common/utils/createEmailSchema';
import { getErrorMessage } from '../../../common/utils/errors';
import { showToast } from '../../../common/utils/toast';
import i18n from '../../../i18n';
import { useInviteColleague } from '../hooks/useTeam';

const invitationSchema = createEmailSchema(i18n.t('team.invite.emailRequired'));

const InviteColleagueForm = ({ initialEmail, onChangeEmail, onSent }) => {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const inviteColleague = useInviteColleague();

  const formik = useFormik({
    initialValues: { email: initialEmail },
    validationSchema: invitationSchema,
    onSubmit: (values) => {
      // The return key submits even while the button is disabled.
      if (!isOnline || inviteColleague.isPending) return;
      inviteColleague.mutate(invitationSchema.cast(values).email, {
        onSuccess: ({ email }) => {
          showToast({ message: t('team.invite.sent', { email }) });
          onSent();
        },
      });
    },
  });

  const changeEmail = (email) => {
    formik.setFieldValue('email', email);
    onChangeEmail(email);
  };

  return (
    <>
      <Text color="textMuted">{t('team.invite.message')}</Text>
      <EmailField
        formik={formik}
        isInSheet
        label={t('team.invite.emailLabel')}
        autoComplete="off"
        onChangeText={changeEmail}
      />
      <OfflineNotice />
      {inviteColleague.isError && (
        <Notice tone="danger" message={getErrorMessage(inviteColleague.error)} />
      )}
      <Button
        label={t('team.invite.submit')}
        isLoading={inviteColleague.isPending}
        isDisabled={!isOnline}
        onPress={formik.submitForm}
      />
    </>
  );
};

const InviteColleagueSheet = ({ isOpen, onClose }) => {
  const { t } = useTranslation();
  // Held here, so that the address is kept when the sheet is dismissed.
  const [unsentEmail, setUnsentEmail] = useState('');

  const clearAndClose = () => {
    setUnsentEmail('');
    onClose();
  };

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('team.invite.title')}>
      <InviteColleagueForm
        initialEmail={unsentEmail}
        onChangeEmail={setUnsentEmail}
        onSent={clearAndClose}
      />
    </Sheet>
  );
};

export default InviteColleagueSheet;
