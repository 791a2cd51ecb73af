import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import FieldFrame from '../../../common/components/FieldFrame';
import Text from '../../../common/components/Text';
import { spacing, useTheme } from '../../../theme';
import { CODE_LENGTH } from '../authSchemas';

// Input that overflows starts a new code, so a paste or autofill replaces the digits before it.
const parseCode = (text, previousCode) => {
  const digits = text.replace(/\D/g, '');
  const startIndex = digits.length > CODE_LENGTH ? previousCode.length : 0;

  return digits.slice(startIndex, startIndex + CODE_LENGTH);
};

/** One box per digit, under a single invisible input that takes typing, paste and autofill. */
const CodeField = ({ value, hasError, onChange }) => {
  const { t } = useTranslation();
  const { colors, colorScheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View>
      <View aria-hidden style={styles.boxes}>
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View key={index} style={styles.box}>
            <FieldFrame hasError={hasError} isFocused={isFocused && index === value.length}>
              <Text variant="title" align="center" maxFontSizeMultiplier={1.5} style={styles.digit}>
                {value[index] ?? ' '}
              </Text>
            </FieldFrame>
          </View>
        ))}
      </View>
      <TextInput
        aria-label={t('auth.code.label')}
        value={value}
        autoFocus
        // `caretHidden` would also remove Android's long-press Paste menu.
        selectionHandleColor="transparent"
        inputMode="numeric"
        autoComplete="one-time-code"
        keyboardAppearance={colorScheme}
        onChangeText={(text) => onChange(parseCode(text, value))}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[StyleSheet.absoluteFill, styles.input, { color: colors.surface }]}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  boxes: { flexDirection: 'row', gap: spacing.sm },
  box: { flex: 1 },
  digit: { flex: 1, paddingVertical: spacing.md },
  // iOS sends no touches to a view with an opacity of 0.01 or less. The tiny font size makes every
  // tap land after the text, so the caret stays at its end.
  input: { opacity: 0.02, fontSize: 1 },
});

export default CodeField;
