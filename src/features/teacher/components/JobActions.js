import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Button from '../../../common/components/Button';
import Notice from '../../../common/components/Notice';
import { formatSector } from '../../jobs/jobLabels';
import { getApplicationStatus, getClosureReason } from '../jobStatus';
import ApplyAction from './ApplyAction';
import ContactButtons from './ContactButtons';
import InvitationActions from './InvitationActions';
import WithdrawAction from './WithdrawAction';

const OpenJobAction = ({ job }) => {
  if (job.teacherView.canWithdraw) return <WithdrawAction job={job} kind="application" />;
  if (getApplicationStatus(job) === 'invited') return <InvitationActions job={job} />;
  return <ApplyAction job={job} />;
};

/** The footer of the job screen: the teacher's next step. */
const JobActions = ({ job }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { unavailableReason } = job.teacherView;
  const status = getApplicationStatus(job);

  if (status === 'booked') return <ContactButtons job={job} directionsVariant="primary" />;

  if (status === 'worked') {
    return (
      <Button
        variant="secondary"
        label={t('teacher.job.openHours')}
        onPress={() => navigation.navigate('Hours')}
      />
    );
  }

  if (getClosureReason(job)) {
    return (
      <Button
        label={t('jobs.unavailable.action')}
        onPress={() => navigation.popTo('Tabs', { screen: 'Jobs' })}
      />
    );
  }

  return (
    <>
      {unavailableReason && (
        <Notice
          tone="warning"
          message={t(`teacher.unavailableReasons.${unavailableReason}`, {
            sector: formatSector(job.sector),
          })}
        />
      )}
      <OpenJobAction job={job} />
    </>
  );
};

export default JobActions;
