import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Button from '../../../common/components/Button';
import ButtonRow from '../../../common/components/ButtonRow';
import Notice from '../../../common/components/Notice';
import Screen from '../../../common/components/Screen';
import Text from '../../../common/components/Text';
import { spacing } from '../../../theme';
import { useRefreshableUser } from '../../account/hooks/useRefreshableUser';
import { useOnboardingDraft } from '../hooks/useOnboardingDraft';
import { listRoleOptions } from '../onboardingFlows';
import AccountButton from './AccountButton';
import RoleCard from './RoleCard';

const RoleChoice = () => {
  const { t } = useTranslation();
  const { user, refreshUser } = useRefreshableUser();
  const { roleOption, saveDraft } = useOnboardingDraft();
  const [selectedId, setSelectedId] = useState(roleOption?.id);
  const options = listRoleOptions(user);
  const selectedOption = options.find(({ id }) => id === selectedId) ?? options[0];

  return (
    <Screen
      onRefresh={refreshUser}
      footer={
        <ButtonRow trailing={<AccountButton />}>
          <Button
            label={t('onboarding.role.continue')}
            onPress={() => saveDraft({ roleOption: selectedOption, stepIndex: 0 })}
          />
        </ButtonRow>
      }
    >
      <Text role="heading" variant="title" style={styles.title}>
        {t('onboarding.role.title')}
      </Text>
      <View role="radiogroup" aria-label={t('onboarding.role.title')} style={styles.options}>
        {options.map((option) => (
          <RoleCard
            key={option.id}
            option={option}
            isSelected={option === selectedOption}
            onPress={() => setSelectedId(option.id)}
          />
        ))}
      </View>
      <Notice tone="success" icon="shield-checkmark" message={t('onboarding.role.assurance')} />
    </Screen>
  );
};

const styles = StyleSheet.create({
  title: { marginTop: spacing.xxl, marginBottom: spacing.sm },
  options: { gap: spacing.md },
});

export default RoleChoice;
