import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '../../../common/components/Button';
import ListRow from '../../../common/components/ListRow';
import RemoteAvatar from '../../../common/components/RemoteAvatar';
import RowGroup from '../../../common/components/RowGroup';
import SectionLabel from '../../../common/components/SectionLabel';
import { formatShifts } from '../providerLabels';
import TeacherSheet from './TeacherSheet';

const WorkedBookings = ({ bookings }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [selectedId, setSelectedId] = useState(null);
  const selectedBooking = bookings.find(({ id }) => id === selectedId);

  if (bookings.length === 0) return null;

  const openCheckRecord = () => {
    setSelectedId(null);
    navigation.navigate('CheckRecord', { jobId: selectedBooking.jobId, applicationId: selectedId });
  };

  return (
    <>
      <SectionLabel>{t('manageJob.workedBookings')}</SectionLabel>
      <RowGroup>
        {bookings.map(({ id, teacher, shifts }) => (
          <ListRow
            key={id}
            leading={<RemoteAvatar name={teacher.displayName} photoId={teacher.photoId} />}
            title={teacher.displayName}
            subtitle={formatShifts(shifts)}
            onPress={teacher.isDeleted ? undefined : () => setSelectedId(id)}
          />
        ))}
      </RowGroup>
      {selectedBooking && (
        <TeacherSheet teacher={selectedBooking.teacher} onClose={() => setSelectedId(null)}>
          <Button
            variant="secondary"
            icon="shield-checkmark"
            label={t('manageJob.checkRecord.title')}
            onPress={openCheckRecord}
          />
        </TeacherSheet>
      )}
    </>
  );
};

export default WorkedBookings;
