import { useMutation } from '@tanstack/react-query';

import { hoursKeys } from '../../../api/queryKeys';
import { usePagedQuery } from '../../../api/usePagedQuery';
import { useFileDownload } from '../../../common/hooks/useFileDownload';
import { useServices } from '../../../common/hooks/useServices';
import { hoursApi } from '../api/hoursApi';

const createQueryOptions = (dateRange) => ({
  queryKey: hoursKeys.range(dateRange),
  fetchPage: ({ cursor }) => hoursApi.listShifts({ ...dateRange, cursor }),
});

const selectTotals = ({ pages: [{ totalMinutes, shiftCount }] }) => ({ totalMinutes, shiftCount });

export const useBookedShifts = (dateRange) => usePagedQuery(createQueryOptions(dateRange));

/** Reads the same response as `useBookedShifts`. The totals cover pages not yet loaded. */
export const useHoursTotals = (dateRange) =>
  usePagedQuery({ ...createQueryOptions(dateRange), select: selectTotals }).data;

/** Downloads on every call, since bookings change and the file goes to payroll. */
export const useShareHours = () => {
  const { fileCache } = useServices();
  const downloadFile = useFileDownload();

  return useMutation({
    mutationFn: async (dateRange) => {
      const fileName = `fantail-hours-${dateRange.startDate}-to-${dateRange.endDate}.csv`;
      const localUri = await downloadFile(hoursApi.getExportPath(dateRange), fileName);
      await fileCache.shareCsv(localUri);
    },
  });
};
