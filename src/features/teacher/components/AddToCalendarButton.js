import { useTranslation } from 'react-i18next';

import Button from '../../../common/components/Button';
import Notice from '../../../common/components/Notice';
import { useAnnouncement } from '../../../common/hooks/useAnnouncement';
import { useSettingsAction } from '../../account/hooks/useSettingsAction';
import { useAddToCalendar } from '../hooks/useAddToCalendar';

const AddToCalendarButton = ({ job, size }) => {
  const { t } = useTranslation();
  const settingsAction = useSettingsAction();
  const { addToCalendar, result, isAdding } = useAddToCalendar(job);
  const resultMessage = result && t(`bookings.calendar.${result}`);
  useAnnouncement(resultMessage);

  if (result === 'added') {
    const action = {
      variant: 'text',
      label: t('bookings.calendar.addAgain'),
      isLoading: isAdding,
      onPress: addToCalendar,
    };
    return <Notice tone="success" message={resultMessage} action={action} />;
  }

  return (
    <>
      {result && (
        <Notice
          tone="warning"
          message={resultMessage}
          action={result === 'blocked' && settingsAction}
        />
      )}
      <Button
        variant="secondary"
        size={size}
        icon="calendar"
        label={t('bookings.calendar.add')}
        onPress={addToCalendar}
        isLoading={isAdding}
      />
    </>
  );
};

export default AddToCalendarButton;
