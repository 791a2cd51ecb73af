import { useDraft } from '../../../common/hooks/useDraft';
import { EMPTY_PROFILE_VALUES } from '../../account/profileValues';

/** The role choice precedes the first step. */
export const ROLE_CHOICE_INDEX = -1;

const EMPTY_DRAFT = { roleOption: null, stepIndex: ROLE_CHOICE_INDEX };

export const useOnboardingDraft = () => {
  const { draft, saveDraft, clearDraft } = useDraft('onboarding');

  return {
    ...EMPTY_DRAFT,
    ...draft,
    values: { ...EMPTY_PROFILE_VALUES, ...draft?.values },
    saveDraft,
    clearDraft,
  };
};
