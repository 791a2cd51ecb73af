import { StyleSheet, View } from 'react-native';

import { opacity, sizes, spacing } from '../../theme';
import { useIsLargeText } from '../hooks/useIsLargeText';
import Icon from './Icon';
import IconCircle from './IconCircle';
import Text from './Text';
import Touchable from './Touchable';

/**
 * A row of a `RowGroup` or `GroupedRow`. `leading` replaces the icon circle, and `children` follow
 * the subtitle. With `onPress` the row is one button, so `trailing` must not be a control.
 * Large text moves `trailing` below it, and leaves the icon-sized `accessory` beside it.
 */
const ListRow = ({
  icon,
  tone,
  leading,
  title,
  subtitle,
  trailing,
  accessory,
  onPress,
  hasChevron = Boolean(onPress) && !trailing && !accessory,
  isDisabled = false,
  style,
  children,
  ...viewProps
}) => {
  const isStacked = useIsLargeText();
  const rowStyle = [styles.row, style];
  // The text is not faded, because the subtitle can say why the row is disabled.
  const disabledStyle = isDisabled && styles.disabled;
  const content = (
    <>
      {icon ? <IconCircle icon={icon} tone={isDisabled ? 'neutral' : tone} /> : leading}
      <View style={[styles.body, isStacked && styles.stackedBody]}>
        <View style={isStacked ? styles.stackedText : styles.inlineText}>
          <Text variant="bodyStrong" color={isDisabled ? 'textMuted' : 'text'}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="secondary" color="textMuted">
              {subtitle}
            </Text>
          ) : null}
          {children}
        </View>
        {trailing ? (
          <View style={[!isStacked && styles.inlineTrailing, disabledStyle]}>{trailing}</View>
        ) : null}
      </View>
      {accessory}
      {hasChevron && <Icon name="chevron-forward" color="textMuted" />}
    </>
  );

  return onPress ? (
    <Touchable onPress={onPress} disabled={isDisabled} style={rowStyle} {...viewProps}>
      {content}
    </Touchable>
  ) : (
    <View style={rowStyle} {...viewProps}>
      {content}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.md,
  },
  body: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  stackedBody: { flexDirection: 'column', alignItems: 'flex-start' },
  stackedText: { alignSelf: 'stretch' },
  inlineText: { flex: 1 },
  inlineTrailing: { maxWidth: '50%' },
  disabled: { opacity: opacity.disabled },
});

export default ListRow;
