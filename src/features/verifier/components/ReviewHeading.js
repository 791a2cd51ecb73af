import { StyleSheet, View } from 'react-native';

import BadgeRow from '../../../common/components/BadgeRow';
import RemoteAvatar from '../../../common/components/RemoteAvatar';
import Text from '../../../common/components/Text';
import UserStatusBadge from '../../../common/components/UserStatusBadge';
import { useIsLargeText } from '../../../common/hooks/useIsLargeText';
import { spacing } from '../../../theme';
import { joinDetails } from '../../jobs/jobLabels';
import { formatTeacherQualification } from '../reviewLabels';

const ReviewHeading = ({ review: { displayName, status, teacher, admin } }) => {
  const isStacked = useIsLargeText();

  return (
    <View style={[styles.heading, !isStacked && styles.row]}>
      <RemoteAvatar name={displayName} photoId={teacher?.photoId} size={56} />
      <View style={!isStacked && styles.text}>
        <Text role="heading" variant="heading">
          {displayName}
        </Text>
        <Text variant="secondary" color="textMuted">
          {teacher
            ? joinDetails(formatTeacherQualification(teacher.qualified), teacher.localityName)
            : joinDetails(admin.jobTitle, admin.organisation.name)}
        </Text>
        {status !== 'pending' && (
          <BadgeRow style={styles.badges}>
            <UserStatusBadge status={status} />
          </BadgeRow>
        )}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  heading: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center' },
  text: { flex: 1 },
  badges: { marginTop: spacing.xs },
});

export default ReviewHeading;
