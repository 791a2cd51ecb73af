import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Avatar from '../../../common/components/Avatar';
import Badge from '../../../common/components/Badge';
import BadgeRow from '../../../common/components/BadgeRow';
import IconButton from '../../../common/components/IconButton';
import ListRow from '../../../common/components/ListRow';
import Text from '../../../common/components/Text';
import UserStatusBadge from '../../../common/components/UserStatusBadge';
import { useCurrentUser } from '../../../common/hooks/useCurrentUser';
import { useIsLargeText } from '../../../common/hooks/useIsLargeText';
import { spacing } from '../../../theme';

const TeamMemberRow = ({ member, onRemove }) => {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const isCurrentUser = useCurrentUser().id === member.id;

  return (
    <ListRow
      leading={<Avatar name={member.displayName} />}
      title={member.displayName}
      subtitle={member.jobTitle}
      accessory={
        !isCurrentUser && (
          <IconButton
            icon="remove-circle-outline"
            color="textMuted"
            label={t('team.remove.label', { name: member.displayName })}
            onPress={() => onRemove(member)}
          />
        )
      }
    >
      <Text
        variant="secondary"
        color="textMuted"
        numberOfLines={isLargeText ? undefined : 1}
        ellipsizeMode="middle"
      >
        {member.email}
      </Text>
      <BadgeRow style={styles.badges}>
        <UserStatusBadge status={member.status} />
        {isCurrentUser && <Badge tone="accent" label={t('team.you')} />}
      </BadgeRow>
    </ListRow>
  );
};

const styles = StyleSheet.create({
  badges: { marginTop: spacing.sm },
});

export default TeamMemberRow;
