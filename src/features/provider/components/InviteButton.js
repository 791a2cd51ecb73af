import Button from '../../../common/components/Button';
import { useIsOnline } from '../../../common/hooks/useIsOnline';
import { useInviteTeachers } from '../hooks/useManagementMutations';

/** Other props go to the `Button`. In a list row, give it a `key`. */
const InviteButton = ({ jobId, teacherIds, ...buttonProps }) => {
  const isOnline = useIsOnline();
  const inviteMutation = useInviteTeachers();

  return (
    <Button
      size="compact"
      isLoading={inviteMutation.isPending}
      isDisabled={!isOnline}
      onPress={() => inviteMutation.mutate({ jobId, teacherIds })}
      {...buttonProps}
    />
  );
};

export default InviteButton;
