import { useLayoutEffect, useRef } from 'react';
import { View } from 'react-native';

/**
 * A layout event can arrive after its row was removed or moved, and FlashList throws when that
 * row's old index is out of range. This cell calls only its current `onLayout`, while mounted.
 */
const PagedListCell = ({ ref, style, onLayout, children }) => {
  const onLayoutRef = useRef(null);

  useLayoutEffect(() => {
    onLayoutRef.current = onLayout;
    return () => {
      onLayoutRef.current = null;
    };
  }, [onLayout]);

  return (
    <View ref={ref} style={style} onLayout={(event) => onLayoutRef.current?.(event)}>
      {children}
    </View>
  );
};

export default PagedListCell;
