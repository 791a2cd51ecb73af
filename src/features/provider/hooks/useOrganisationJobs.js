import { useJobs } from '../../jobs/hooks/useJobs';

const selectJobsAndCounts = ({ pages }) => ({
  jobs: pages.flatMap((page) => page.items),
  stateCounts: pages[0].stateCounts,
});

/** `query` suits `PagedList`, and `stateCounts` includes the pages that have not loaded. */
export const useOrganisationJobs = () => {
  const query = useJobs({ select: selectJobsAndCounts });

  return { query: { ...query, data: query.data?.jobs }, stateCounts: query.data?.stateCounts };
};
