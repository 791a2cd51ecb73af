import { useTranslation } from 'react-i18next';

import TextField from '../../../common/components/TextField';

const MAX_NOTES_LENGTH = 1000;

const NotesField = (fieldProps) => {
  const { t } = useTranslation();

  return (
    <TextField
      label={t('postJob.role.notes')}
      placeholder={t('postJob.role.notesPlaceholder')}
      hint={t('postJob.role.notesHint')}
      multiline
      maxLength={MAX_NOTES_LENGTH}
      {...fieldProps}
    />
  );
};

export default NotesField;
