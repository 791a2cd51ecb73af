import { StyleSheet, View } from 'react-native';

import DateTile from '../../../common/components/DateTile';
import Text from '../../../common/components/Text';
import { useToday } from '../../../common/hooks/useToday';
import { spacing } from '../../../theme';

/** The head of a job card. Falsy `lines` are omitted. */
const JobSummary = ({ job, date = job.startDate, title, lines, trailing }) => {
  const today = useToday(job.timeZone);

  return (
    <View style={styles.row}>
      <DateTile date={date} isToday={date === today} />
      <View style={styles.text}>
        <Text variant="bodyStrong">{title}</Text>
        {lines.filter(Boolean).map((line, index) => (
          <Text key={index} variant="secondary" color="textMuted">
            {line}
          </Text>
        ))}
      </View>
      {trailing}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});

export default JobSummary;
