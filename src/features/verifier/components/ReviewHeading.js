import { StyleSheet, View } from 'react-native';

import BadgeRow from '../../../common/components/BadgeRow';
import RemoteAvatar from '../../../common/components/RemoteAvatar';
import Text from '../../../common/components/Text';
import UserStatusBadge from '../../../common/components/UserStatusBadge';
import { spacing } from '../../../theme';
import { joinDetails } from '../../jobs/jobLabels';
import { formatQualification } from '../reviewLabels';

const ReviewHeading = ({ review: { displayName, status, teacher, admin } }) => (
  <View style={styles.row}>
    <RemoteAvatar name={displayName} photoId={teacher?.photoId} size={56} />
    <View style={styles.text}>
      <Text role="heading" variant="heading">
        {displayName}
      </Text>
      <Text variant="secondary" color="textMuted">
        {teacher
          ? joinDetails(formatQualification(teacher.qualified), teacher.localityName)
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

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
  badges: { marginTop: spacing.xs },
});

export default ReviewHeading;
