import { useTranslation } from 'react-i18next';

import Button from '../../../common/components/Button';
import Notice from '../../../common/components/Notice';
import OfflineNotice from '../../../common/components/OfflineNotice';
import RowGroup from '../../../common/components/RowGroup';
import SwitchRow from '../../../common/components/SwitchRow';
import { useIsOnline } from '../../../common/hooks/useIsOnline';
import { useServices } from '../../../common/hooks/useServices';
import { getErrorMessage } from '../../../common/utils/errors';
import AlreadyPublishedSheet from '../components/AlreadyPublishedSheet';
import MatchPreview from '../components/MatchPreview';
import PostJobLayout from '../components/PostJobLayout';
import ReviewRows from '../components/ReviewRows';
import { useJobForm } from '../hooks/useJobDraft';
import { useJobDays, useJobPreview } from '../hooks/usePostingQueries';
import { usePublishJob } from '../hooks/usePublishJob';
import { createJobRequest, createPreviewRequest, getWorkDates } from '../jobDraft';
import { getScheduleErrors } from '../jobSchemas';

const PostJobReviewScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const { createUuid } = useServices();
  const isOnline = useIsOnline();
  const { values, clock, hasDraft, saveSchedule, saveRole } = useJobForm();
  const days = useJobDays(values, getScheduleErrors(values, clock));
  // The screen outlives its draft while it animates away after publishing or discarding.
  const previewQuery = useJobPreview(createPreviewRequest(values, days), { enabled: hasDraft });

  const request = createJobRequest(values, days);
  const workDates = previewQuery.data?.workDates ?? getWorkDates(days);

  // Reusing the existing route keeps the tabs mounted.
  const openJob = (jobId) => {
    const [tabsRoute] = navigation.getState().routes;
    navigation.reset({ index: 1, routes: [tabsRoute, { name: 'Job', params: { jobId } }] });
  };

  const publishMutation = usePublishJob({ onPublished: (job) => openJob(job.id) });
  const isAlreadyPublished = publishMutation.error?.code === 'job_id_reused';
  const publishJob = (id) => publishMutation.mutate({ ...request, id });

  const openPublishedJob = () => {
    publishMutation.reset();
    openJob(values.id);
  };

  const applySuggestion = (kind) => {
    if (kind === 'include_unqualified') saveRole({ qualifiedRequired: false });
    else saveSchedule({ startDate: workDates[0], endDate: workDates[0] });
  };

  const footer = (
    <>
      {publishMutation.isError && !isAlreadyPublished && (
        <Notice tone="danger" message={getErrorMessage(publishMutation.error)} />
      )}
      <OfflineNotice message={t('postJob.review.offline')} />
      <Button
        label={t('postJob.review.publish')}
        isLoading={publishMutation.isPending || publishMutation.isSuccess}
        isDisabled={!isOnline}
        onPress={() => publishJob(values.id ?? createUuid())}
      />
    </>
  );

  return (
    <PostJobLayout step="review" footer={footer}>
      {values.hasMovedDates && <Notice tone="warning" message={t('postJob.datesMoved')} />}
      <MatchPreview query={previewQuery} onApplySuggestion={applySuggestion} />
      <ReviewRows
        request={request}
        workDates={workDates}
        totalMinutes={previewQuery.data?.totalMinutes}
        onEditSchedule={() => navigation.popTo('PostJobWhen')}
        onEditRole={() => navigation.popTo('PostJobRole')}
      />
      <RowGroup>
        <SwitchRow
          icon="flash"
          tone="warning"
          title={t('provider.autoConfirm')}
          subtitle={t('provider.autoConfirmHint')}
          value={values.autoConfirm}
          onChange={(autoConfirm) => saveRole({ autoConfirm })}
        />
      </RowGroup>
      {isAlreadyPublished && (
        <AlreadyPublishedSheet
          jobId={publishMutation.variables.id}
          onOpenJob={openPublishedJob}
          onPublishAnother={() => publishJob(createUuid())}
          onClose={publishMutation.reset}
        />
      )}
    </PostJobLayout>
  );
};

export default PostJobReviewScreen;
