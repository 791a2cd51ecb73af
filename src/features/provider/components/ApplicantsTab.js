import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import EmptyState from '../../../common/components/EmptyState';
import PagedList from '../../../common/components/PagedList';
import { useApplicants } from '../hooks/useManagementQueries';
import ApplicantCard from './ApplicantCard';
import TeacherSheet from './TeacherSheet';

const ApplicantsTab = ({ job, header, footer, onRefresh }) => {
  const { t } = useTranslation();
  const query = useApplicants(job.id);
  const [selectedTeacherId, setSelectedTeacherId] = useState(null);
  const selectedApplicant = query.data?.find(({ teacherId }) => teacherId === selectedTeacherId);

  const renderApplicant = useCallback(
    ({ item }) => <ApplicantCard applicant={item} onSelect={setSelectedTeacherId} />,
    [],
  );

  return (
    <>
      <PagedList
        query={query}
        renderItem={renderApplicant}
        header={header}
        footer={footer}
        onRefresh={onRefresh}
        emptyState={
          <EmptyState
            icon="people-outline"
            title={t('manageJob.applicants.emptyTitle')}
            message={t('manageJob.applicants.emptyMessage')}
          />
        }
      />
      {selectedApplicant && (
        <TeacherSheet
          teacher={selectedApplicant.teacher}
          onClose={() => setSelectedTeacherId(null)}
        />
      )}
    </>
  );
};

export default ApplicantsTab;
