import { useFormik } from 'formik';
import { useTranslation } from 'react-i18next';

import Button from '../../../common/components/Button';
import Notice from '../../../common/components/Notice';
import OfflineNotice from '../../../common/components/OfflineNotice';
import Sheet from '../../../common/components/Sheet';
import Text from '../../../common/components/Text';
import TextField from '../../../common/components/TextField';
import { useIsOnline } from '../../../common/hooks/useIsOnline';
import { getErrorMessage } from '../../../common/utils/errors';
import { getTextFieldProps } from '../../../common/utils/forms';
import { getActionKey } from '../reviewLabels';
import { MAX_NOTE_LENGTH, noteSchema } from '../verifierSchemas';
import SuspensionEffects from './SuspensionEffects';

const NoteForm = ({ review, action, decision, initialNote, onChangeNote, onSubmit }) => {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const actionKey = getActionKey(review, action);

  const formik = useFormik({
    initialValues: { note: initialNote },
    validationSchema: noteSchema,
    onSubmit: (values) => onSubmit(noteSchema.cast(values).note),
  });

  const changeNote = (note) => {
    formik.setFieldValue('note', note);
    onChangeNote(note);
  };

  return (
    <>
      {action === 'suspend' ? (
        <SuspensionEffects review={review} />
      ) : (
        <Text color="textMuted">{t(`${actionKey}.message`)}</Text>
      )}
      <TextField
        {...getTextFieldProps(formik, 'note')}
        isInSheet
        multiline
        label={t('verifier.notes.label')}
        maxLength={MAX_NOTE_LENGTH}
        onChangeText={changeNote}
      />
      <OfflineNotice />
      {decision.isError && <Notice tone="danger" message={getErrorMessage(decision.error)} />}
      <Button
        variant={action === 'note' ? 'primary' : 'danger'}
        label={t(`${actionKey}.confirm`)}
        isLoading={decision.isPending}
        isDisabled={!isOnline}
        onPress={formik.submitForm}
      />
    </>
  );
};

/** Takes the note that `action` (reject, suspend or note) needs. Open while mounted. */
const NoteSheet = ({ review, action, onClose, ...formProps }) => {
  const { t } = useTranslation();
  const title = t(`${getActionKey(review, action)}.title`, { name: review.displayName });

  return (
    <Sheet isOpen onClose={onClose} title={title}>
      <NoteForm review={review} action={action} {...formProps} />
    </Sheet>
  );
};

export default NoteSheet;
