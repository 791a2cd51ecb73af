import { useMutation } from '@tanstack/react-query';

import { useFlag } from '../../../common/hooks/useFlag';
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

/**
 * `addToCalendar` adds an event for each unfinished shift of `job`. `result` is added, denied or
 * blocked. It stays added across visits, since write-only access cannot look for existing events.
 */
export const useAddToCalendar = (job) => {
  const { calendar } = useServices();
  const [wasAdded, setWasAdded] = useFlag(`addedToCalendar:${job.id}`);

  const { mutate, data, isPending } = useMutation({
    mutationFn: () => calendar.addEvents(createEvents(job)),
    onSuccess: (status) => {
      if (status === 'added') setWasAdded();
    },
    meta: { showsErrorInline: true },
    onError: () => showToast({ tone: 'danger', message: i18n.t('bookings.calendar.failed') }),
  });

  return {
    addToCalendar: mutate,
    result: data ?? (wasAdded ? 'added' : null),
    isAdding: isPending,
  };
};
