import { useTranslation } from 'react-i18next';

import Notice from '../../../common/components/Notice';
import Sheet from '../../../common/components/Sheet';
import { questionsApi } from '../api/questionsApi';
import { answerSchema, MAX_ANSWER_LENGTH } from '../questionSchemas';
import MessageForm from './MessageForm';

const AnswerSheet = ({ question, onClose }) => {
  const { t } = useTranslation();
  const { id, jobId, text, answer } = question;

  return (
    <Sheet
      isOpen
      title={answer ? t('questions.actions.edit') : t('questions.answer.title')}
      onClose={onClose}
    >
      <Notice icon="chatbubble-ellipses" message={text} />
      <MessageForm
        jobId={jobId}
        draftName={`answer:${id}`}
        initialText={answer ?? ''}
        schema={answerSchema}
        maxLength={MAX_ANSWER_LENGTH}
        label={t('questions.answer.label')}
        hint={t('questions.privacyHint')}
        submitLabel={answer ? t('questions.answer.save') : t('questions.answer.submit')}
        sendText={(newAnswer) => questionsApi.updateQuestion({ id, answer: newAnswer })}
        onSent={onClose}
      />
    </Sheet>
  );
};

export default AnswerSheet;
