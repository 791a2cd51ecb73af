import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Badge from '../../../common/components/Badge';
import BadgeRow from '../../../common/components/BadgeRow';
import Card from '../../../common/components/Card';
import RemoteAvatar from '../../../common/components/RemoteAvatar';
import Text from '../../../common/components/Text';
import { useIsLargeText } from '../../../common/hooks/useIsLargeText';
import { spacing } from '../../../theme';

const ProfileCard = ({ user }) => {
  const { t } = useTranslation();
  const isStacked = useIsLargeText();

  return (
    <Card style={!isStacked && styles.card}>
      <RemoteAvatar name={user.displayName} photoId={user.teacher?.photoId} size={64} />
      <View style={!isStacked && styles.body}>
        <Text variant="heading">{user.displayName}</Text>
        {/* A new verifier's `displayName` is their email address. */}
        {user.displayName !== user.email && (
          <Text
            variant="secondary"
            color="textMuted"
            numberOfLines={isStacked ? undefined : 1}
            ellipsizeMode="middle"
          >
            {user.email}
          </Text>
        )}
        <BadgeRow style={styles.badges}>
          <Badge
            tone="success"
            icon="shield-checkmark"
            label={t(
              user.role === 'verifier' ? 'account.profile.verifier' : 'account.profile.verified',
            )}
          />
          {user.admin && <Badge label={user.admin.jobTitle} />}
        </BadgeRow>
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  body: { flex: 1 },
  badges: { marginTop: spacing.sm },
});

export default ProfileCard;
