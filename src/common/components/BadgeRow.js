import { StyleSheet, View } from 'react-native';

const BadgeRow = ({ children, style }) => <View style={[styles.row, style]}>{children}</View>;

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
});

export default BadgeRow;
