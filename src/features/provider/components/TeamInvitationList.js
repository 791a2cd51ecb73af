import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Badge from '../../../common/components/Badge';
import BadgeRow from '../../../common/components/BadgeRow';
import Button from '../../../common/components/Button';
import ListRow from '../../../common/components/ListRow';
import Notice from '../../../common/components/Notice';
import QueryState from '../../../common/components/QueryState';
import RowGroup from '../../../common/components/RowGroup';
import SectionLabel from '../../../common/components/SectionLabel';
import SkeletonRows from '../../../common/components/SkeletonRows';
import { useCurrentUser } from '../../../common/hooks/useCurrentUser';
import { getZonedDate } from '../../../common/utils/dates';
import { formatDate } from '../../../common/utils/formatters';
import { spacing } from '../../../theme';

const TeamInvitationRow = ({ invitation, onSelect }) => {
  const { t } = useTranslation();
  const { timeZone } = useCurrentUser();
  const { email, expiresAt, isExpired } = invitation;
  const date = formatDate(getZonedDate(expiresAt, timeZone));

  return (
    <ListRow title={email} onPress={() => onSelect(invitation)}>
      <BadgeRow style={styles.badges}>
        <Badge
          icon={isExpired ? 'time' : 'mail'}
          tone={isExpired ? 'warning' : 'accent'}
          label={t(isExpired ? 'team.invitations.expiredOn' : 'team.invitations.expiresOn', {
            date,
          })}
        />
      </BadgeRow>
    </ListRow>
  );
};

const TeamInvitationList = ({ query, onSelect }) => {
  const { t } = useTranslation();

  return (
    <>
      <SectionLabel>{t('team.invitations.title')}</SectionLabel>
      <QueryState query={query} skeleton={<SkeletonRows count={1} />}>
        {(invitations) =>
          invitations.length === 0 ? (
            <Notice icon="people" message={t('team.invitations.empty')} />
          ) : (
            <RowGroup>
              {invitations.map((invitation) => (
                <TeamInvitationRow
                  key={invitation.id}
                  invitation={invitation}
                  onSelect={onSelect}
                />
              ))}
            </RowGroup>
          )
        }
      </QueryState>
      {query.hasNextPage && (
        <Button
          variant="secondary"
          label={t('team.invitations.showMore')}
          isLoading={query.isFetchingNextPage}
          onPress={query.fetchNextPage}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  badges: { marginTop: spacing.xs },
});

export default TeamInvitationList;
