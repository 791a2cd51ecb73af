import { useCallback } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { draftCleared, draftSaved, selectDraft } from '../redux/draftsSlice';

/**
 * Form values that survive a restart. `draft` is null until the first save, and `saveDraft` merges
 * its JSON-serialisable `values` into it.
 *
 * A draft also survives an app upgrade, so give every added field a default where it is read.
 */
export const useDraft = (name) => {
  const dispatch = useDispatch();
  const draft = useSelector((state) => selectDraft(state, name));
  const saveDraft = useCallback(
    (values) => {
      dispatch(draftSaved({ name, values }));
    },
    [dispatch, name],
  );
  const clearDraft = useCallback(() => {
    dispatch(draftCleared({ name }));
  }, [dispatch, name]);

  return { draft, saveDraft, clearDraft };
};
