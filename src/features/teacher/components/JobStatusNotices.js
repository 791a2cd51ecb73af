import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';

import Notice from '../../../common/components/Notice';
import { useAnnouncement } from '../../../common/hooks/useAnnouncement';
import { getApplicationStatus, getClosureReason } from '../jobStatus';
import { STATUS_STYLES } from '../statusStyles';

/** States what happened to the job, then to the teacher's application. An invitation is a badge. */
const JobStatusNotices = ({ job }) => {
  const { t } = useTranslation();
  const reason = job.teacherView.application?.reason;
  const statuses = [getClosureReason(job), getApplicationStatus(job)].filter(
    (status) => status && status !== 'invited',
  );
  const getTitle = (status) => t(`teacher.statuses.${status}.title`);
  useAnnouncement(statuses.map(getTitle).join('. '));

  return statuses.map((status) => (
    <Notice
      key={status}
      title={getTitle(status)}
      message={clsx(
        t(`teacher.statuses.${status}.message`, { organisation: job.organisation.name }),
        status === 'released' && reason && t('teacher.job.releaseReason', { reason }),
      )}
      {...STATUS_STYLES[status]}
    />
  ));
};

export default JobStatusNotices;
