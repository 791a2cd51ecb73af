import { useQuery } from '@tanstack/react-query';
import { millisecondsInHour } from 'date-fns/constants';

import { jobDraftKeys } from '../../../api/queryKeys';
import { postingApi } from '../api/postingApi';
import { listJobDays } from '../jobDraft';

/** The days of the job in `values`, with their holidays. Empty while a date has an error. */
export const useJobDays = (values, scheduleErrors) => {
  const dateRange = { startDate: values.startDate, endDate: values.endDate };
  const isValidRange = !scheduleErrors.startDate && !scheduleErrors.endDate;
  const { data: calendar } = useQuery({
    queryKey: jobDraftKeys.calendar(dateRange),
    queryFn: () => postingApi.getCalendar(dateRange),
    enabled: isValidRange,
    staleTime: Infinity,
    gcTime: millisecondsInHour,
  });

  return isValidRange ? listJobDays(values, calendar?.days) : [];
};

export const useJobPreview = (request, { enabled }) =>
  useQuery({
    queryKey: jobDraftKeys.preview(request),
    queryFn: () => postingApi.previewJob(request),
    enabled,
    gcTime: 0,
  });
