import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import ConfirmSheet from '../../../common/components/ConfirmSheet';
import IconButton from '../../../common/components/IconButton';
import NavigationHeader from '../../../common/components/NavigationHeader';
import Screen from '../../../common/components/Screen';
import StepIndicator from '../../../common/components/StepIndicator';
import StepTitle from '../../../common/components/StepTitle';
import { useJobDraft } from '../hooks/useJobDraft';

const STEPS = ['when', 'role', 'review'];

const PostJobLayout = ({ step, footer, children }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { draft, clearDraft } = useJobDraft();
  const [isDiscardOpen, setIsDiscardOpen] = useState(false);

  const discardDraft = () => {
    setIsDiscardOpen(false);
    clearDraft();
    navigation.popToTop();
  };

  const discardButton = draft && (
    <IconButton
      icon="trash-outline"
      label={t('postJob.discard.action')}
      onPress={() => setIsDiscardOpen(true)}
    />
  );

  return (
    <Screen
      header={<NavigationHeader title={t('postJob.title')} trailing={discardButton} />}
      footer={footer}
    >
      <StepIndicator
        labels={STEPS.map((name) => t(`postJob.${name}.step`))}
        currentIndex={STEPS.indexOf(step)}
      />
      <StepTitle>{t(`postJob.${step}.heading`)}</StepTitle>
      {children}
      <ConfirmSheet
        isOpen={isDiscardOpen}
        onClose={() => setIsDiscardOpen(false)}
        title={t('postJob.discard.title')}
        message={t('postJob.discard.message')}
        confirmLabel={t('postJob.discard.confirm')}
        cancelLabel={t('postJob.keepDraft')}
        onConfirm={discardDraft}
      />
    </Screen>
  );
};

export default PostJobLayout;
