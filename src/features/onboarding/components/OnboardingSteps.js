import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Button from '../../../common/components/Button';
import NavigationHeader from '../../../common/components/NavigationHeader';
import Screen from '../../../common/components/Screen';
import StepIndicator from '../../../common/components/StepIndicator';
import StepTitle from '../../../common/components/StepTitle';
import Text from '../../../common/components/Text';
import { useAnnouncement } from '../../../common/hooks/useAnnouncement';
import { getErrorMessage } from '../../../common/utils/errors';
import ProfileFields from '../../account/components/ProfileFields';
import SubmitFooter from '../../account/components/SubmitFooter';
import { useHardwareBack } from '../hooks/useHardwareBack';
import { useOnboardingForm } from '../hooks/useOnboardingForm';

const OnboardingSteps = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const {
    formik,
    roleOption,
    steps,
    stepIndex,
    isLastStep,
    isSubmitting,
    error,
    openPreviousStep,
  } = useOnboardingForm();
  const step = steps[stepIndex];
  const title = t(`onboarding.steps.${step.name}.title`);
  const message = t(`onboarding.steps.${step.name}.message`, { defaultValue: '' });
  const headerTitle = t(`onboarding.flows.${roleOption.flowName}.header`, {
    name: roleOption.invitation?.organisationName,
  });
  useAnnouncement(title);
  useHardwareBack(openPreviousStep);

  // The key resets the scroll offset for each step.
  return (
    <Screen
      key={step.name}
      header={<NavigationHeader title={headerTitle} onBack={openPreviousStep} />}
      footer={
        <SubmitFooter
          formik={formik}
          label={t(isLastStep ? 'onboarding.submit' : 'onboarding.next')}
          errorMessage={
            error && t(`onboarding.errors.${error.code}`, { defaultValue: getErrorMessage(error) })
          }
          isLoading={isSubmitting}
          isLocal={!isLastStep}
        />
      }
    >
      <StepIndicator
        labels={steps.map(({ name }) => t(`onboarding.steps.${name}.label`))}
        currentIndex={stepIndex}
      />
      <StepTitle>{title}</StepTitle>
      {message ? <Text color="textMuted">{message}</Text> : null}
      <ProfileFields formik={formik} schema={step.schema} />
      {isLastStep && (
        <Button
          variant="text"
          label={t('onboarding.privacyLink')}
          onPress={() => navigation.navigate('PrivacyNotice')}
        />
      )}
    </Screen>
  );
};

export default OnboardingSteps;
