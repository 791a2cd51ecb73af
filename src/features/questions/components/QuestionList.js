import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import EmptyState from '../../../common/components/EmptyState';
import ListRow from '../../../common/components/ListRow';
import OfflineNotice from '../../../common/components/OfflineNotice';
import PagedList from '../../../common/components/PagedList';
import RowGroup from '../../../common/components/RowGroup';
import SkeletonRows from '../../../common/components/SkeletonRows';
import { useCurrentUser } from '../../../common/hooks/useCurrentUser';
import { useRefreshJob } from '../../jobs/hooks/useJob';
import { useQuestions } from '../hooks/useQuestions';
import AnswerSheet from './AnswerSheet';
import AskSheet from './AskSheet';
import HideSheet from './HideSheet';
import QuestionActions from './QuestionActions';
import QuestionCard from './QuestionCard';
import QuestionsHeading from './QuestionsHeading';

/** A job's question board, for either role. `header` scrolls with it, and a pull refreshes both. */
const QuestionList = ({ job, header }) => {
  const { t } = useTranslation();
  const { role } = useCurrentUser();
  const refreshJob = useRefreshJob(job.id);
  const questionsQuery = useQuestions(job.id);
  const [isAsking, setIsAsking] = useState(false);
  const [questionToAnswer, setQuestionToAnswer] = useState(null);
  const [questionToHide, setQuestionToHide] = useState(null);
  const isAdmin = role === 'provider_admin';
  const emptyTitle = t(`questions.empty.${job.isActive ? 'title' : 'closedTitle'}`);
  const emptyMessage = t(`questions.empty.message.${job.isActive ? role : 'closed'}`);

  const renderQuestion = useCallback(
    ({ item }) => (
      <QuestionCard question={item}>
        {isAdmin && (
          <QuestionActions
            question={item}
            onAnswer={setQuestionToAnswer}
            onHide={setQuestionToHide}
          />
        )}
      </QuestionCard>
    ),
    [isAdmin],
  );

  return (
    <>
      <PagedList
        query={questionsQuery}
        renderItem={renderQuestion}
        onRefresh={refreshJob}
        skeleton={<SkeletonRows count={2} />}
        header={
          <>
            {header}
            {!isAdmin && <QuestionsHeading canAsk={job.isActive} onAsk={() => setIsAsking(true)} />}
            {isAdmin && questionsQuery.data?.length > 0 && (
              <OfflineNotice message={t('questions.offline')} />
            )}
          </>
        }
        emptyState={
          isAdmin ? (
            <EmptyState icon="chatbubbles-outline" title={emptyTitle} message={emptyMessage} />
          ) : (
            <RowGroup>
              <ListRow icon="chatbubbles" title={emptyTitle} subtitle={emptyMessage} />
            </RowGroup>
          )
        }
      />
      {isAsking && <AskSheet jobId={job.id} onClose={() => setIsAsking(false)} />}
      {questionToAnswer && (
        <AnswerSheet question={questionToAnswer} onClose={() => setQuestionToAnswer(null)} />
      )}
      {questionToHide && (
        <HideSheet question={questionToHide} onClose={() => setQuestionToHide(null)} />
      )}
    </>
  );
};

export default QuestionList;
