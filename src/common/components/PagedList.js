import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { spacing, useTheme } from '../../theme';
import { useBottomInset } from '../hooks/useBottomInset';
import { useRefreshControl } from '../hooks/useRefreshControl';
import Notice from './Notice';
import PagedListCell from './PagedListCell';
import PagedListRow from './PagedListRow';
import QueryState from './QueryState';
import SkeletonRows from './SkeletonRows';

const getItemId = (item) => item.id;

const createRows = (items, getSectionTitle) => {
  const titles = items.map((item) => getSectionTitle?.(item) ?? null);

  return items.map((item, index) => ({
    item,
    sectionTitle: titles[index],
    isFirst: titles[index] !== titles[index - 1],
    isLast: titles[index] !== titles[index + 1],
  }));
};

/**
 * A virtualised list with every state of `query`, whose `data` is the flattened item array.
 * A section label is inserted wherever `getSectionTitle(item)` changes, and `isGrouped` draws each
 * section as one card. While `renderItem` keeps its identity, only changed items re-render.
 */
const PagedList = ({
  query,
  renderItem,
  keyExtractor = getItemId,
  getSectionTitle,
  isGrouped = false,
  header,
  footer,
  emptyState,
  skeleton = isGrouped ? <SkeletonRows /> : undefined,
  onRefresh = () => query.refetch({ throwOnError: true }),
}) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const bottomInset = useBottomInset();
  const refreshControl = useRefreshControl(onRefresh);

  const loadNextPage = () => {
    if (query.hasNextPage && !query.isFetching && !query.isFetchNextPageError)
      query.fetchNextPage();
  };

  return (
    <FlashList
      data={createRows(query.data ?? [], getSectionTitle)}
      keyExtractor={(row) => keyExtractor(row.item)}
      renderItem={({ item: row }) => (
        <PagedListRow {...row} renderItem={renderItem} isGrouped={isGrouped} />
      )}
      CellRendererComponent={PagedListCell}
      ListHeaderComponent={
        header ? <View style={[styles.block, styles.header]}>{header}</View> : null
      }
      ListEmptyComponent={
        <View style={[styles.block, styles.empty]}>
          <QueryState query={query} skeleton={skeleton}>
            {() => emptyState}
          </QueryState>
        </View>
      }
      ListFooterComponent={
        <View style={[styles.block, { paddingBottom: bottomInset + spacing.lg }]}>
          {query.isFetchingNextPage && (
            <ActivityIndicator aria-label={t('common.states.loading')} color={colors.accent} />
          )}
          {query.isFetchNextPageError && !query.isFetching && (
            <Notice
              tone="danger"
              message={t('common.states.nextPageError')}
              action={{ label: t('common.actions.retry'), onPress: query.fetchNextPage }}
            />
          )}
          {footer}
        </View>
      }
      onEndReached={loadNextPage}
      refreshControl={refreshControl}
      // Anchoring would insert a new first item above the viewport, where it is not seen.
      maintainVisibleContentPosition={{ disabled: true }}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    />
  );
};

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingTop: spacing.xs },
  block: { gap: spacing.md, paddingHorizontal: spacing.lg },
  header: { paddingBottom: spacing.md },
  empty: { flexGrow: 1 },
});

export default PagedList;
