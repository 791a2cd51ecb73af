import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import ListRow from '../../../common/components/ListRow';
import RowGroup from '../../../common/components/RowGroup';
import { joinDetails } from '../../jobs/jobLabels';
import { formatPoliceVet, getJobStatus, getJobStatusBadge } from '../providerLabels';
import BookedCard from './BookedCard';
import FavouriteSwitch from './FavouriteSwitch';
import JobDetails from './JobDetails';
import OutcomeCard from './OutcomeCard';
import WorkedBookings from './WorkedBookings';

const OUTCOME_ICONS = {
  ended: 'flag-outline',
  completed: 'checkmark-done',
  notFilled: 'hourglass-outline',
  cancelled: 'close',
};

/** A job that takes no applications. `booking` is the confirmed one, while the job is active. */
const ClosedJobView = ({ job, booking, heading, onPostAgain }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const status = getJobStatus(job);
  const teacher = booking?.teacher;
  const questionCounts = joinDetails(
    job.unansweredCount && t('manageJob.questions.unanswered', { count: job.unansweredCount }),
    job.answeredCount && t('manageJob.questions.answered', { count: job.answeredCount }),
  );

  return (
    <>
      {heading}
      {booking ? (
        <BookedCard job={job} booking={booking} />
      ) : (
        <OutcomeCard
          icon={OUTCOME_ICONS[status]}
          tone={getJobStatusBadge(status).tone}
          title={t(`manageJob.outcomes.${status}.title`)}
          message={t(`manageJob.outcomes.${status}.message`)}
        />
      )}
      <WorkedBookings bookings={job.adminView.bookings.filter((other) => other !== booking)} />
      <RowGroup>
        {teacher && (
          <ListRow
            icon="shield-checkmark"
            tone={teacher.isPoliceVetRenewalDue ? 'warning' : 'success'}
            title={t('manageJob.checkRecord.title')}
            subtitle={
              teacher.isPoliceVetRenewalDue
                ? t('provider.teacher.policeVetFlagged')
                : formatPoliceVet(teacher)
            }
            onPress={() =>
              navigation.navigate('CheckRecord', { jobId: job.id, applicationId: booking.id })
            }
          />
        )}
        {teacher && teacher.preference !== 'blocked' && <FavouriteSwitch teacher={teacher} />}
        <ListRow
          icon="chatbubbles"
          title={t('manageJob.tabs.questions')}
          subtitle={questionCounts || t('manageJob.questions.none')}
          onPress={() => navigation.navigate('JobQuestions', { jobId: job.id })}
        />
        <ListRow
          icon="copy"
          title={t('manageJob.postAgain.action')}
          subtitle={t('manageJob.postAgain.hint')}
          onPress={onPostAgain}
        />
      </RowGroup>
      <JobDetails job={job} />
    </>
  );
};

export default ClosedJobView;
