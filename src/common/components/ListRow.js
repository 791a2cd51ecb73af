import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { opacity, sizes, spacing } from '../../theme';
import Icon from './Icon';
import IconCircle from './IconCircle';
import Text from './Text';
import Touchable from './Touchable';

// Above this font scale, `trailing` moves below the text to leave room for whole words.
const MAX_INLINE_FONT_SCALE = 1.4;

/**
 * A row of a `RowGroup` or `GroupedRow`. `leading` replaces the icon circle, and `children` follow
 * the subtitle. With `onPress` the row is one button, so `trailing` must not be a control.
 */
const ListRow = ({
  icon,
  tone,
  leading,
  title,
  subtitle,
  trailing,
  onPress,
  hasChevron = Boolean(onPress) && !trailing,
  isDisabled = false,
  style,
  children,
  ...viewProps
}) => {
  const isStacked = useWindowDimensions().fontScale > MAX_INLINE_FONT_SCALE;
  const rowStyle = [styles.row, isDisabled && styles.disabled, style];
  const content = (
    <>
      {icon ? <IconCircle icon={icon} tone={tone} /> : leading}
      <View style={[styles.body, isStacked && styles.stackedBody]}>
        <View style={!isStacked && styles.inlineText}>
          <Text variant="bodyStrong">{title}</Text>
          {subtitle ? (
            <Text variant="secondary" color="textMuted">
              {subtitle}
            </Text>
          ) : null}
          {children}
        </View>
        {trailing ? <View style={!isStacked && styles.inlineTrailing}>{trailing}</View> : null}
      </View>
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
  inlineText: { flex: 1 },
  inlineTrailing: { maxWidth: '50%' },
  disabled: { opacity: opacity.disabled },
});

export default ListRow;
