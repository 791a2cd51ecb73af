import { useTranslation } from 'react-i18next';

import Button from '../../../common/components/Button';
import Columns from '../../../common/components/Columns';
import Notice from '../../../common/components/Notice';
import TimeField from '../../../common/components/TimeField';
import HolidayNotice from '../components/HolidayNotice';
import JobDatesFields from '../components/JobDatesFields';
import PostJobLayout from '../components/PostJobLayout';
import WorkDatePicker from '../components/WorkDatePicker';
import { useJobForm } from '../hooks/useJobDraft';
import { useJobDays } from '../hooks/usePostingQueries';
import { getWorkDates, selectWorkWeekdays, toggleWorkDate } from '../jobDraft';
import { getScheduleErrors, hasErrors } from '../jobSchemas';

const PostJobWhenScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const { values, clock, saveSchedule } = useJobForm();
  const errors = getScheduleErrors(values, clock);
  const days = useJobDays(values, errors);

  const openNextStep = () => {
    saveSchedule();
    navigation.navigate('PostJobRole');
  };

  return (
    <PostJobLayout
      step="when"
      footer={
        <Button label={t('postJob.next')} isDisabled={hasErrors(errors)} onPress={openNextStep} />
      }
    >
      {values.hasMovedDates && <Notice tone="warning" message={t('postJob.datesMoved')} />}
      <JobDatesFields values={values} errors={errors} today={clock.date} onChange={saveSchedule} />
      {days.length > 1 && (
        <WorkDatePicker
          days={days}
          onChangeWeekdays={(weekdays) => saveSchedule(selectWorkWeekdays(values, days, weekdays))}
          onToggle={(date) => saveSchedule(toggleWorkDate(values, getWorkDates(days), date))}
        />
      )}
      <HolidayNotice days={days} />
      <Columns>
        <TimeField
          label={t('postJob.when.start')}
          value={values.dailyStart}
          onChange={(dailyStart) => saveSchedule({ dailyStart })}
        />
        <TimeField
          label={t('postJob.when.finish')}
          value={values.dailyEnd}
          error={errors.dailyEnd}
          onChange={(dailyEnd) => saveSchedule({ dailyEnd })}
        />
      </Columns>
    </PostJobLayout>
  );
};

export default PostJobWhenScreen;
