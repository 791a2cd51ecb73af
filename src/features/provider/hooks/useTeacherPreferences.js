import { useQueryClient } from '@tanstack/react-query';

import { teacherPreferenceKeys } from '../../../api/queryKeys';
import { usePagedQuery } from '../../../api/usePagedQuery';
import { useJobMutation } from '../../jobs/hooks/useJobMutation';
import { preferencesApi } from '../api/preferencesApi';

export const useTeachersByPreference = (preference) =>
  usePagedQuery({
    queryKey: teacherPreferenceKeys.list(preference),
    fetchPage: ({ cursor }) => preferencesApi.listTeachers({ preference, cursor }),
  });

export const useSetPreference = (mutationOptions) => {
  const queryClient = useQueryClient();

  return useJobMutation({
    mutationFn: async (request) => {
      const teacher = await preferencesApi.setPreference(request);
      await queryClient.invalidateQueries({ queryKey: teacherPreferenceKeys.all });
      return teacher;
    },
    ...mutationOptions,
  });
};
