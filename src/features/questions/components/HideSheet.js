import { useTranslation } from 'react-i18next';

import ConfirmSheet from '../../../common/components/ConfirmSheet';
import OfflineNotice from '../../../common/components/OfflineNotice';
import { useIsOnline } from '../../../common/hooks/useIsOnline';
import { questionsApi } from '../api/questionsApi';
import { useQuestionMutation } from '../hooks/useQuestions';

const HideSheet = ({ question, onClose }) => {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const hideQuestion = useQuestionMutation(question.jobId, {
    mutationFn: (id) => questionsApi.updateQuestion({ id, hidden: true }),
    meta: { showsErrorInline: true },
  });

  return (
    <ConfirmSheet
      isOpen
      title={t('questions.hide.title')}
      message={t('questions.hide.message')}
      confirmLabel={t('questions.hide.confirm')}
      isLoading={hideQuestion.isPending}
      isDisabled={!isOnline}
      error={hideQuestion.error}
      onConfirm={() => hideQuestion.mutate(question.id, { onSuccess: onClose })}
      onClose={onClose}
    >
      <OfflineNotice />
    </ConfirmSheet>
  );
};

export default HideSheet;
