import { useNavigation } from '@react-navigation/native';

import { getReusableValues } from '../jobDraft';
import { useJobDraft } from './useJobDraft';

/** `copyJob` replaces the draft, which loses text if `hasTypedText`, and opens the first step. */
export const usePostAgain = () => {
  const navigation = useNavigation();
  const { draft, saveDraft, clearDraft } = useJobDraft();

  const copyJob = (job) => {
    clearDraft();
    saveDraft(getReusableValues(job));
    navigation.navigate('PostJobWhen');
  };

  return { copyJob, hasTypedText: Boolean(draft?.hasTypedText) };
};
