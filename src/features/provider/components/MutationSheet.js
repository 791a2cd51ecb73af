import ConfirmSheet from '../../../common/components/ConfirmSheet';
import OfflineNotice from '../../../common/components/OfflineNotice';
import { useIsOnline } from '../../../common/hooks/useIsOnline';

/** An open `ConfirmSheet` whose confirm button runs `mutation` with `variables`. */
const MutationSheet = ({ mutation, variables, children, ...sheetProps }) => {
  const isOnline = useIsOnline();

  return (
    <ConfirmSheet
      isOpen
      isLoading={mutation.isPending}
      isDisabled={!isOnline}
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
