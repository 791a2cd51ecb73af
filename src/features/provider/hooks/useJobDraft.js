import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { jobDraftKeys } from '../../../api/queryKeys';
import { useCurrentTime } from '../../../common/hooks/useCurrentTime';
import { useCurrentUser } from '../../../common/hooks/useCurrentUser';
import { useDraft } from '../../../common/hooks/useDraft';
import { getZonedDate, getZonedTime } from '../../../common/utils/dates';
import { postingApi } from '../api/postingApi';
import { OFFLINE_DEFAULTS, resolveJobValues } from '../jobDraft';

/** The stored draft, which holds only the values that the admin has changed or accepted. */
export const useJobDraft = () => useDraft('job');

/** The complete `values` of the Post job screens, and the organisation's wall `clock`. */
export const useJobForm = () => {
  const { admin, timeZone } = useCurrentUser();
  const { draft, saveDraft } = useJobDraft();
  // A screen keeps showing a published or discarded draft while it animates out.
  const [lastDraft, setLastDraft] = useState(draft);
  if (draft !== null && draft !== lastDraft) setLastDraft(draft);

  const currentTime = useCurrentTime();
  const { data: defaults = OFFLINE_DEFAULTS[admin.organisation.type] } = useQuery({
    queryKey: jobDraftKeys.defaults(),
    queryFn: postingApi.getDefaults,
  });
  const clock = {
    date: getZonedDate(currentTime, timeZone),
    time: getZonedTime(currentTime, timeZone),
  };
  const values = resolveJobValues(lastDraft, defaults, clock);

  // Each step is saved whole, so that defaults which arrive later cannot change what was seen.
  const saveSchedule = (changes) => {
    const { startDate, endDate, dayOverrides, dailyStart, dailyEnd } = { ...values, ...changes };
    saveDraft({ startDate, endDate, dayOverrides, dailyStart, dailyEnd, scheduleEditedAt: clock });
  };

  const saveRole = (changes) => {
    const { sector, ageGroup, qualifiedRequired, hourlyRate } = values;
    saveDraft({ sector, ageGroup, qualifiedRequired, hourlyRate, ...changes });
  };

  return { values, clock, hasDraft: draft !== null, saveSchedule, saveRole };
};
