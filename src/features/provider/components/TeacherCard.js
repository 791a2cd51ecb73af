import { StyleSheet, View } from 'react-native';

import Badge from '../../../common/components/Badge';
import Card from '../../../common/components/Card';
import ListRow from '../../../common/components/ListRow';
import RemoteAvatar from '../../../common/components/RemoteAvatar';
import { useIsLargeText } from '../../../common/hooks/useIsLargeText';
import { spacing } from '../../../theme';
import { getApplicationBadge } from '../providerLabels';
import ConfirmButton from './ConfirmButton';
import TeacherBadges from './TeacherBadges';

const CONFIRMABLE_STATES = ['applied', 'accepted'];

/**
 * A candidate or applicant. The trailing control is Confirm when `application` allows it, then
 * `action` if given, and otherwise the application's state.
 */
const TeacherCard = ({ teacher, application, subtitle, action, onPress, children }) => {
  const isLargeText = useIsLargeText();
  const isConfirmable = CONFIRMABLE_STATES.includes(application?.state);
  const stateBadge = application && <Badge {...getApplicationBadge(application.state)} />;

  return (
    <Card>
      <View style={isLargeText ? styles.stackedHeader : styles.header}>
        <ListRow
          leading={<RemoteAvatar name={teacher.displayName} photoId={teacher.photoId} />}
          title={teacher.displayName}
          subtitle={subtitle}
          hasChevron={false}
          onPress={teacher.isDeleted ? undefined : onPress}
          style={isLargeText ? styles.stackedSummary : styles.summary}
        />
        {isConfirmable ? (
          <ConfirmButton key={application.id} applicationId={application.id} teacher={teacher} />
        ) : (
          action || stateBadge
        )}
      </View>
      {children}
      {!teacher.isDeleted && (
        <TeacherBadges teacher={teacher}>{isConfirmable && stateBadge}</TeacherBadges>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
  },
  summary: { flexGrow: 1, flexShrink: 1, flexBasis: '60%', paddingVertical: 0 },
  stackedHeader: { alignItems: 'flex-start', gap: spacing.sm },
  stackedSummary: { alignSelf: 'stretch', paddingVertical: 0 },
});

export default TeacherCard;
