import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Badge from '../../../common/components/Badge';
import BadgeRow from '../../../common/components/BadgeRow';
import Card from '../../../common/components/Card';
import Touchable from '../../../common/components/Touchable';
import { spacing } from '../../../theme';
import { getApplicationBadge, getJobStatus, getJobStatusBadge } from '../providerLabels';
import JobHeading from './JobHeading';
import NextApplicantBanner from './NextApplicantBanner';

const listBadges = (job, t) => {
  const { applicantCount, invitedCount, notifiedCount, bookings } = job.adminView;
  const status = getJobStatus(job);
  const isOpen = job.isActive && job.state === 'open';
  const createCountBadge = (key, count, badgeProps) =>
    count > 0 && { key, label: t(`provider.jobs.counts.${key}`, { count }), ...badgeProps };
  const shownBookings = bookings.filter(({ state }) => !job.isActive || state === 'confirmed');

  return [
    status !== job.state && { key: status, ...getJobStatusBadge(status) },
    ...shownBookings.map(({ id, teacher }) => ({
      ...getApplicationBadge('confirmed'),
      key: id,
      label: teacher.displayName,
    })),
    isOpen && createCountBadge('applicants', applicantCount, { tone: 'accent', icon: 'people' }),
    job.isActive &&
      createCountBadge('unanswered', job.unansweredCount, { tone: 'warning', icon: 'chatbubble' }),
    isOpen && createCountBadge('invited', invitedCount, { icon: 'mail' }),
    isOpen && createCountBadge('notified', notifiedCount),
  ].filter(Boolean);
};

const ProviderJobCard = ({ job }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const badges = listBadges(job, t);
  const { nextApplicant } = job.adminView;

  return (
    <Card style={styles.card}>
      <Touchable
        style={styles.summary}
        onPress={() => navigation.navigate('Job', { jobId: job.id })}
      >
        <JobHeading job={job} />
        {badges.length > 0 && (
          <BadgeRow>
            {badges.map(({ key, ...badgeProps }) => (
              <Badge key={key} {...badgeProps} />
            ))}
          </BadgeRow>
        )}
      </Touchable>
      {nextApplicant && (
        <View style={styles.banner}>
          <NextApplicantBanner applicant={nextApplicant} />
        </View>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0 },
  summary: { gap: spacing.md, padding: spacing.lg },
  banner: { marginTop: -spacing.xs, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});

export default ProviderJobCard;
