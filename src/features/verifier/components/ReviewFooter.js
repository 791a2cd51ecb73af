import { useTranslation } from 'react-i18next';

import Button from '../../../common/components/Button';
import ButtonRow from '../../../common/components/ButtonRow';
import Notice from '../../../common/components/Notice';
import OfflineNotice from '../../../common/components/OfflineNotice';
import { useIsOnline } from '../../../common/hooks/useIsOnline';
import { getErrorMessage } from '../../../common/utils/errors';
import i18n from '../../../i18n';
import { arrangeActions, isVerifyingAction } from '../reviewActions';
import { getActionKey } from '../reviewLabels';

// The general wording of these codes addresses the applicant, not a verifier.
const formatDecisionError = (error) =>
  i18n.t(`verifier.errors.${error.code}`, { defaultValue: getErrorMessage(error) });

/** Names the first check that prevents `action`, or returns null when all have passed. */
const formatDisabledReason = ({ checks, unpassedCheckKinds }, action) => {
  if (unpassedCheckKinds.length === 0) return null;

  const failedCheck = checks.find(
    ({ kind, result }) => result === 'fail' && unpassedCheckKinds.includes(kind),
  );
  const check = i18n.t(`verifier.checks.names.${failedCheck?.kind ?? unpassedCheckKinds[0]}`);

  return i18n.t(`verifier.actions.${action}.${failedCheck ? 'failed' : 'pending'}Check`, { check });
};

const ReviewFooter = ({ review, decision, error, onAction }) => {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isDisabled = !isOnline || decision.isPending;
  const { mainAction, destructiveAction } = arrangeActions(review);
  const isVerifying = isVerifyingAction(mainAction);
  const disabledReason = isVerifying && formatDisabledReason(review, mainAction);

  const getButtonProps = (action) => ({
    label: t(`${getActionKey(review, action)}.label`),
    isLoading: decision.isPending && decision.variables.action === action,
    onPress: () => onAction(action),
  });

  return (
    <>
      {error && <Notice tone="danger" message={formatDecisionError(error)} />}
      {isOnline && disabledReason && !error && <Notice tone="warning" message={disabledReason} />}
      <OfflineNotice />
      <ButtonRow
        leading={
          destructiveAction && (
            <Button
              {...getButtonProps(destructiveAction)}
              variant="dangerSoft"
              isDisabled={isDisabled}
            />
          )
        }
      >
        <Button
          {...getButtonProps(mainAction)}
          variant={isVerifying ? 'primary' : 'secondary'}
          isDisabled={isDisabled || Boolean(disabledReason)}
        />
      </ButtonRow>
    </>
  );
};

export default ReviewFooter;
