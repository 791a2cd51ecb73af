import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import ChipGroup from '../../../common/components/ChipGroup';
import { useIsOnline } from '../../../common/hooks/useIsOnline';

/** A press records the result at once. `passDisabledReason` disables Pass and is shown below. */
const CheckResultChips = ({ title, check, decision, passDisabledReason, onRecord }) => {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isSaving = decision.isPending && decision.variables.kind === check.kind;

  const options = ['pass', 'fail'].map((value) => ({
    value,
    label: t(`verifier.checks.${value}`),
    accessibilityLabel: t(`verifier.checks.${value}Label`, { title }),
    isDisabled: value === 'pass' && Boolean(passDisabledReason),
  }));

  return (
    <ChipGroup
      accessibilityLabel={title}
      options={options}
      value={isSaving ? decision.variables.result : check.result}
      hint={passDisabledReason}
      isDisabled={!isOnline || decision.isPending}
      chipStyle={styles.chip}
      onChange={(result) => onRecord({ result })}
    />
  );
};

const styles = StyleSheet.create({
  chip: { flex: 1 },
});

export default CheckResultChips;
