import Notice from '../../../common/components/Notice';
import { getErrorMessage } from '../../../common/utils/errors';
import RetryCountdown from './RetryCountdown';

/** Shows `mutation.error`. An error with Retry-After counts down, then resets the mutation. */
const AuthErrorNotice = ({ mutation: { error, reset } }) => {
  if (!error) return null;

  return (
    <>
      <Notice tone="danger" message={getErrorMessage(error)} />
      {error.retryAfterSeconds > 0 && (
        <RetryCountdown durationSeconds={error.retryAfterSeconds} onExpire={reset} />
      )}
    </>
  );
};

export default AuthErrorNotice;
