import { FLAGS_DRAFT_NAME } from '../redux/draftsSlice';
import { useDraft } from './useDraft';

/** Returns `[isSet, setFlag]`. Once set, a flag stays set on this device until sign-out. */
export const useFlag = (name) => {
  const { draft: flags, saveDraft } = useDraft(FLAGS_DRAFT_NAME);

  return [flags?.[name] === true, () => saveDraft({ [name]: true })];
};
