import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { verificationKeys } from '../../../api/queryKeys';
import EmptyState from '../../../common/components/EmptyState';
import PagedList from '../../../common/components/PagedList';
import Screen from '../../../common/components/Screen';
import SearchField from '../../../common/components/SearchField';
import TabHeader from '../../../common/components/TabHeader';
import { useDebouncedValue } from '../../../common/hooks/useDebouncedValue';
import { useRefetchOnFocus } from '../../../common/hooks/useRefetchOnFocus';
import { MAX_BAR_FONT_SCALE } from '../../../theme';
import { usePeople } from '../hooks/useVerificationQueries';

const LISTS_KEY = verificationKeys.lists();
const MAX_QUERY_LENGTH = 100;

/** The layout of the Queue and People tabs: a search of the people who match `filters`. */
const PeopleSearch = ({ eyebrow, title, filters, filterChips, renderItem, emptyState }) => {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const [searchText, setSearchText] = useState('');
  const query = useDebouncedValue(searchText.trim()) || undefined;
  const peopleQuery = usePeople({ ...filters, query });
  useRefetchOnFocus(LISTS_KEY);

  const refetchLists = () =>
    queryClient.invalidateQueries({ queryKey: LISTS_KEY }, { throwOnError: true });

  const noMatchesState = (
    <EmptyState
      icon="search"
      title={t('verifier.search.emptyTitle')}
      message={t('verifier.search.emptyMessage', { query })}
    />
  );

  return (
    <Screen
      isScrollable={false}
      header={
        <TabHeader eyebrow={eyebrow} title={title}>
          <SearchField
            placeholder={t('verifier.search.placeholder')}
            value={searchText}
            maxLength={MAX_QUERY_LENGTH}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            onChangeText={setSearchText}
          />
        </TabHeader>
      }
    >
      <PagedList
        isGrouped
        query={peopleQuery}
        header={filterChips}
        renderItem={renderItem}
        emptyState={query ? noMatchesState : emptyState}
        onRefresh={refetchLists}
      />
    </Screen>
  );
};

export default PeopleSearch;
