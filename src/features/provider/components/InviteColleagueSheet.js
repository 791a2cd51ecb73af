import { useFormik } from 'formik';
import { useTranslation } from 'react-i18next';

import Button from '../../../common/components/Button';
import Notice from '../../../common/components/Notice';
import OfflineNotice from '../../../common/components/OfflineNotice';
import Sheet from '../../../common/components/Sheet';
import Text from '../../../common/components/Text';
import TextField from '../../../common/components/TextField';
import { useIsOnline } from '../../../common/hooks/useIsOnline';
import { createEmailSchema } from '../../../common/utils/createEmailSchema';
import { getErrorMessage } from '../../../common/utils/errors';
import { getTextFieldProps } from '../../../common/utils/forms';
import { showToast } from '../../../common/utils/toast';
import i18n from '../../../i18n';
import { useInviteColleague } from '../hooks/useTeam';

const invitationSchema = createEmailSchema(i18n.t('team.invite.emailRequired'));

const InviteColleagueForm = ({ onSent }) => {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const inviteColleague = useInviteColleague();

  const formik = useFormik({
    initialValues: { email: '' },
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

  return (
    <>
      <Text color="textMuted">{t('team.invite.message')}</Text>
      <TextField
        {...getTextFieldProps(formik, 'email')}
        isInSheet
        label={t('team.invite.emailLabel')}
        icon="mail-outline"
        inputMode="email"
        autoComplete="off"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={formik.submitForm}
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

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('team.invite.title')}>
      <InviteColleagueForm onSent={onClose} />
    </Sheet>
  );
};

export default InviteColleagueSheet;
