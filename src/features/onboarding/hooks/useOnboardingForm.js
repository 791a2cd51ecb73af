import { useFormik } from 'formik';
import { useEffect } from 'react';

import { getInvalidFieldNames, showFieldErrors } from '../../account/serverErrors';
import { ONBOARDING_FLOWS } from '../onboardingFlows';
import { useOnboardingDraft } from './useOnboardingDraft';
import { useSubmitOnboarding } from './useOnboardingMutations';

/** One form for all steps. Submitting validates the current step, then advances or sends. */
export const useOnboardingForm = () => {
  const { roleOption, stepIndex, values, saveDraft } = useOnboardingDraft();
  const submission = useSubmitOnboarding(roleOption);
  const { steps } = ONBOARDING_FLOWS[roleOption.flowName];
  const isLastStep = stepIndex === steps.length - 1;

  const findInvalidStepIndex = (error) =>
    steps.findIndex(({ schema }) => getInvalidFieldNames(error, schema).length > 0);

  const openInvalidStep = (error, formikHelpers) => {
    const invalidIndex = findInvalidStepIndex(error);
    if (invalidIndex === -1) return;
    saveDraft({ stepIndex: invalidIndex });
    showFieldErrors(formikHelpers, error, steps[invalidIndex].schema);
  };

  const formik = useFormik({
    initialValues: values,
    validationSchema: steps[stepIndex].schema,
    onSubmit: (submittedValues, formikHelpers) => {
      formikHelpers.resetForm({ values: submittedValues });
      if (isLastStep) {
        submission.mutate(submittedValues, {
          onError: (error) => openInvalidStep(error, formikHelpers),
        });
      } else {
        saveDraft({ stepIndex: stepIndex + 1 });
      }
    },
  });

  useEffect(() => saveDraft({ values: formik.values }), [formik.values, saveDraft]);

  const openPreviousStep = () => {
    if (submission.isPending) return;
    submission.reset();
    formik.resetForm({ values: formik.values });
    saveDraft({ stepIndex: stepIndex - 1 });
  };

  const isFieldError = submission.isError && findInvalidStepIndex(submission.error) !== -1;

  return {
    formik,
    roleOption,
    steps,
    stepIndex,
    isLastStep,
    isSubmitting: submission.isPending,
    error: isFieldError ? null : submission.error,
    openPreviousStep,
  };
};
