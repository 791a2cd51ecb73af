import { keepPreviousData, useMutation, useQuery } from '@tanstack/react-query';

import { localityKeys } from '../../../api/queryKeys';
import { useServices } from '../../../common/hooks/useServices';
import { localitiesApi } from '../api/localitiesApi';

const MAX_RESULT_COUNT = 8;

export const useLocalitySearch = (query) =>
  useQuery({
    queryKey: localityKeys.search(query),
    queryFn: () => localitiesApi.listLocalities({ query, limit: MAX_RESULT_COUNT }),
    select: (page) => page.items,
    placeholderData: keepPreviousData,
  });

/** Resolves the location service's result, with the nearest `locality` when it has a `point`. */
export const useDeviceLocality = () => {
  const { location } = useServices();

  return useMutation({
    mutationFn: async () => {
      const result = await location.getCurrentPoint();
      if (result.status !== 'located') return result;

      const { items } = await localitiesApi.listLocalities({ ...result.point, limit: 1 });
      return { ...result, locality: items[0] };
    },
    meta: { showsErrorInline: true },
  });
};
