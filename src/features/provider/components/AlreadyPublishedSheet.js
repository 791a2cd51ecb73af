import { useTranslation } from 'react-i18next';

import Button from '../../../common/components/Button';
import OfflineNotice from '../../../common/components/OfflineNotice';
import Sheet from '../../../common/components/Sheet';
import Text from '../../../common/components/Text';
import { useIsOnline } from '../../../common/hooks/useIsOnline';
import { useJob } from '../../jobs/hooks/useJob';
import JobHeading from './JobHeading';

/** For a draft that changed after a publish request whose response was lost. */
const AlreadyPublishedSheet = ({ jobId, onOpenJob, onPublishAnother, onClose }) => {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { data: job } = useJob(jobId);

  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={t('postJob.alreadyPublished.title')}
      footer={
        <>
          <Button label={t('postJob.alreadyPublished.open')} onPress={onOpenJob} />
          <Button
            variant="secondary"
            label={t('postJob.alreadyPublished.publishAnother')}
            isDisabled={!isOnline}
            onPress={onPublishAnother}
          />
          <OfflineNotice />
        </>
      }
    >
      {job && <JobHeading job={job} hasStatusBadge />}
      <Text color="textMuted">{t('postJob.alreadyPublished.message')}</Text>
    </Sheet>
  );
};

export default AlreadyPublishedSheet;
