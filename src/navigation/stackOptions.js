import { StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

/** The `screenOptions` of every stack navigator. Screens draw their own headers. */
export const useStackOptions = () => ({
  headerShown: false,
  cardStyle: styles.card,
  ...(useReducedMotion() && { animation: 'none' }),
});

/** The `getId` of a `Job` route, so that a link to another job opens a new screen. */
export const getJobRouteId = ({ params }) => params.jobId;

const styles = StyleSheet.create({
  // A card without a bounded height grows with its list, which then renders every row.
  card: { flex: 1 },
});
