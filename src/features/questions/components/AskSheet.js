import { useTranslation } from 'react-i18next';

import Sheet from '../../../common/components/Sheet';
import Text from '../../../common/components/Text';
import { showToast } from '../../../common/utils/toast';
import { questionsApi } from '../api/questionsApi';
import { MAX_QUESTION_LENGTH, questionSchema } from '../questionSchemas';
import MessageForm from './MessageForm';

const AskSheet = ({ jobId, onClose }) => {
  const { t } = useTranslation();

  const closeWithToast = () => {
    onClose();
    showToast({ message: t('questions.ask.sent') });
  };

  return (
    <Sheet isOpen title={t('questions.ask.title')} onClose={onClose}>
      <Text color="textMuted">{t('questions.ask.message')}</Text>
      <MessageForm
        jobId={jobId}
        draftName={`question:${jobId}`}
        schema={questionSchema}
        maxLength={MAX_QUESTION_LENGTH}
        label={t('questions.ask.label')}
        hint={t('questions.privacyHint')}
        submitLabel={t('questions.ask.submit')}
        sendText={(text) => questionsApi.askQuestion(jobId, text)}
        onSent={closeWithToast}
      />
    </Sheet>
  );
};

export default AskSheet;
