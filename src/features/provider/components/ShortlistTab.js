import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import EmptyState from '../../../common/components/EmptyState';
import PagedList from '../../../common/components/PagedList';
import Text from '../../../common/components/Text';
import { sizes, spacing } from '../../../theme';
import { useRebuildShortlist } from '../hooks/useManagementMutations';
import CandidateCard, { isInvitable } from './CandidateCard';
import InviteButton from './InviteButton';
import ScoreBreakdown from './ScoreBreakdown';
import TeacherSheet from './TeacherSheet';

const getTeacherId = (entry) => entry.teacherId;

const ShortlistTab = ({ job, query, header, footer }) => {
  const { t } = useTranslation();
  const rebuildMutation = useRebuildShortlist();
  const [selectedTeacherId, setSelectedTeacherId] = useState(null);
  const { items = [], favourites = [], matchCount } = query.data ?? {};
  const entries = [...items, ...favourites];
  const selectedEntry = entries.find(({ teacherId }) => teacherId === selectedTeacherId);
  const invitableIds = items.filter(isInvitable).map(getTeacherId);

  const renderEntry = useCallback(
    ({ item }) => <CandidateCard entry={item} onSelect={setSelectedTeacherId} />,
    [],
  );

  const summary = items.length > 0 && (
    <View style={styles.summary}>
      <Text variant="secondary" color="textMuted" style={styles.count}>
        {matchCount > items.length
          ? t('manageJob.shortlist.bestMatches', { shownCount: items.length, matchCount })
          : t('manageJob.shortlist.allMatches', { count: items.length })}
      </Text>
      {invitableIds.length > 0 && (
        <InviteButton
          jobId={job.id}
          teacherIds={invitableIds}
          variant="text"
          label={t('manageJob.invite.all')}
        />
      )}
    </View>
  );

  return (
    <>
      <PagedList
        query={{ ...query, data: query.data && entries }}
        renderItem={renderEntry}
        keyExtractor={getTeacherId}
        getSectionTitle={({ rank }) => (rank === null ? t('manageJob.shortlist.favourites') : null)}
        header={
          <>
            {header}
            {summary}
          </>
        }
        footer={footer}
        emptyState={
          <EmptyState
            icon="search-outline"
            title={t('manageJob.shortlist.emptyTitle')}
            message={t('manageJob.shortlist.emptyMessage')}
          />
        }
        onRefresh={() => rebuildMutation.mutateAsync(job.id)}
      />
      {selectedEntry && (
        <TeacherSheet teacher={selectedEntry.teacher} onClose={() => setSelectedTeacherId(null)}>
          <ScoreBreakdown entry={selectedEntry} />
        </TeacherSheet>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    marginVertical: -spacing.sm,
  },
  count: { flex: 1 },
});

export default ShortlistTab;
