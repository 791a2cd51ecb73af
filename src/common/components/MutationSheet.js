import { useIsOnline } from '../hooks/useIsOnline';
import ConfirmSheet from './ConfirmSheet';
import OfflineNotice from './OfflineNotice';

/**
 * An open `ConfirmSheet` that shows the state of `mutation`, and is disabled offline. Unless
 * `onConfirm` is given, confirming runs `mutation` with `variables`.
 */
const MutationSheet = ({ mutation, variables, isDisabled = false, children, ...sheetProps }) => {
  const isOnline = useIsOnline();

  return (
    <ConfirmSheet
      isOpen
      isLoading={mutation.isPending}
      isDisabled={isDisabled || !isOnline}
      error={mutation.error}
      onConfirm={() => mutation.mutate(variables)}
      {...sheetProps}
    >
      {children}
      <OfflineNotice />
    </ConfirmSheet>
  );
};

export default MutationSheet;
