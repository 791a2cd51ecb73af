import { StyleSheet, View } from 'react-native';

import { opacity, sizes, spacing } from '../../theme';
import Icon from './Icon';
import IconCircle from './IconCircle';
import Text from './Text';
import Touchable from './Touchable';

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
  const rowStyle = [styles.row, isDisabled && styles.disabled, style];
  const content = (
    <>
      {icon ? <IconCircle icon={icon} tone={tone} /> : leading}
      <View style={styles.body}>
        <Text variant="bodyStrong">{title}</Text>
        {subtitle ? (
          <Text variant="secondary" color="textMuted">
            {subtitle}
          </Text>
        ) : null}
        {children}
      </View>
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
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
  body: { flex: 1 },
  trailing: { maxWidth: '40%' },
  disabled: { opacity: opacity.disabled },
});

export default ListRow;
