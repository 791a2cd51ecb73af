import { bookingKeys } from '../../../api/queryKeys';
import { usePagedQuery } from '../../../api/usePagedQuery';
import { teacherApi } from '../api/teacherApi';

const selectJobs = ({ pages }) => pages.flatMap(({ items }) => items.map(({ job }) => job));
const selectTotalMinutes = ({ pages }) => pages[0].totalMinutes;

const useBookingPages = (period, select) =>
  usePagedQuery({
    queryKey: bookingKeys.list(period),
    fetchPage: ({ cursor }) => teacherApi.listBookings({ period, cursor }),
    select,
  });

export const useBookedJobs = (period) => useBookingPages(period, selectJobs);

/** Undefined until the first page has loaded. */
export const useTotalBookedMinutes = (period) => useBookingPages(period, selectTotalMinutes).data;
