import { useTranslation } from 'react-i18next';

import MutationSheet from '../../../common/components/MutationSheet';
import { questionsApi } from '../api/questionsApi';
import { useQuestionMutation } from '../hooks/useQuestions';

const HideSheet = ({ question, onClose }) => {
  const { t } = useTranslation();
  const hideQuestion = useQuestionMutation(question.jobId, {
    mutationFn: (id) => questionsApi.updateQuestion({ id, hidden: true }),
    meta: { showsErrorInline: true },
  });

  return (
    <MutationSheet
      mutation={hideQuestion}
      title={t('questions.hide.title')}
      message={t('questions.hide.message')}
      confirmLabel={t('questions.hide.confirm')}
      onConfirm={() => hideQuestion.mutate(question.id, { onSuccess: onClose })}
      onClose={onClose}
    />
  );
};

export default HideSheet;
