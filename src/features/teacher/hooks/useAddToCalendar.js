import { useMutation } from '@tanstack/react-query';

import { useServices } from '../../../common/hooks/useServices';
import { formatPhone } from '../../../common/utils/formatters';
import { showToast } from '../../../common/utils/toast';
import i18n from '../../../i18n';
import { joinDetails } from '../../jobs/jobLabels';
import { getUnfinishedShifts } from '../shifts';
import { formatFullAddress } from '../teacherLabels';

const createEvents = (job) => {
  const { contact } = job.teacherView;
  const contactLines = contact
    ? [joinDetails(contact.name, formatPhone(contact.phone)), contact.arrivalInstructions]
    : [];

  return getUnfinishedShifts(job, new Date()).map(({ startsAt, endsAt }) => ({
    title: i18n.t('bookings.calendar.eventTitle', { organisation: job.organisation.name }),
    location: contact ? formatFullAddress(job) : job.organisation.localityName,
    notes: [job.ageGroup, ...contactLines, job.notes].filter(Boolean).join('\n'),
    timeZone: job.timeZone,
    startsAt,
    endsAt,
  }));
};

/** Adds one event for each unfinished shift of a job. `data` is added, denied or blocked. */
export const useAddToCalendar = () => {
  const { calendar } = useServices();

  return useMutation({
    mutationFn: (job) => calendar.addEvents(createEvents(job)),
    meta: { showsErrorInline: true },
    onError: () => showToast({ tone: 'danger', message: i18n.t('bookings.calendar.failed') }),
  });
};
