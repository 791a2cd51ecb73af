import { useFormik } from 'formik';
import { useEffect } from 'react';

import { getRefusedFieldNames, showFieldErrors } from '../../account/serverErrors';
import { ONBOARDING_FLOWS } from '../onboardingFlows';
import { useOnboardingDraft } from './useOnboardingDraft';
import { useSubmitOnboarding } from './useOnboardingMutations';

/** One form for all steps. Submitting validates the current step, then advances or sends. */
export const useOnboardingForm = () => {
  const { roleOption, stepIndex, values, saveDraft } = useOnboardingDraft();
  const submission = useSubmitOnboarding(roleOption);
  const { steps } = ONBOARDING_FLOWS[roleOption.flowName];
  const isLastStep = stepIndex === steps.length - 1;

  const findRefusedStepIndex = (error) =>
    steps.findIndex(({ schema }) => getRefusedFieldNames(error, schema).length > 0);

  const openRefusedStep = (error, formikHelpers) => {
    const refusedIndex = findRefusedStepIndex(error);
    if (refusedIndex === -1) return;
    saveDraft({ stepIndex: refusedIndex });
    showFieldErrors(formikHelpers, error, steps[refusedIndex].schema);
  };

  const formik = useFormik({
    initialValues: values,
    validationSchema: steps[stepIndex].schema,
    onSubmit: (submittedValues, formikHelpers) => {
      formikHelpers.resetForm({ values: submittedValues });
      if (isLastStep) {
        submission.mutate(submittedValues, {
          onError: (error) => openRefusedStep(error, formikHelpers),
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

  const isFieldError = submission.isError && findRefusedStepIndex(submission.error) !== -1;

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
