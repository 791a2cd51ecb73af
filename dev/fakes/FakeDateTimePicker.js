import { useRef, useState } from 'react';

import Text from '../../src/common/components/Text';
import { formatLongDate } from '../../src/common/utils/formatters';
import PickerModal from '../../src/device/PickerModal';
import { radius, sizes, spacing, typography, useTheme } from '../../src/theme';

const FakeDateTimePicker = ({
  mode,
  title,
  value,
  minimumDate,
  maximumDate = '9999-12-31',
  onConfirm,
  onCancel,
}) => {
  const { colors, colorScheme } = useTheme();
  const inputRef = useRef(null);
  const [validValue, setValidValue] = useState(value);

  const confirmValue = () => {
    if (inputRef.current.reportValidity()) onConfirm(inputRef.current.value);
  };

  return (
    <PickerModal title={title} onConfirm={confirmValue} onCancel={onCancel}>
      <input
        ref={inputRef}
        required
        type={mode}
        aria-label={title}
        defaultValue={value}
        onChange={({ target }) => setValidValue(target.validity.valid ? target.value : null)}
        min={minimumDate}
        max={maximumDate}
        style={{
          ...styles.input,
          colorScheme,
          color: colors.text,
          background: colors.surface,
          border: `1px solid ${colors.outline}`,
        }}
      />
      {/* A browser may put the month first, so the date is also written out. */}
      {mode === 'date' && validValue && (
        <Text color="textMuted" style={styles.longDate}>
          {formatLongDate(validValue)}
        </Text>
      )}
    </PickerModal>
  );
};

const styles = {
  longDate: { marginTop: spacing.sm },
  input: {
    boxSizing: 'border-box',
    outlineOffset: -1,
    width: '100%',
    minHeight: sizes.control,
    padding: spacing.lg,
    borderRadius: radius.control,
    fontFamily: typography.heading.fontFamily,
    fontSize: typography.heading.fontSize,
  },
};

export default FakeDateTimePicker;
