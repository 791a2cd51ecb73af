import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Text from '../../../common/components/Text';
import { radius, spacing, useTheme } from '../../../theme';
import ConfirmButton from './ConfirmButton';

const NextApplicantBanner = ({ applicant: { id, state, teacher } }) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const tone = teacher.isPoliceVetRenewalDue ? 'warning' : 'success';

  return (
    <View style={[styles.banner, { backgroundColor: colors[`${tone}Soft`] }]}>
      <View style={styles.text}>
        <Text variant="label" color={tone}>
          {t(`provider.jobs.nextApplicant.${state}`, { name: teacher.displayName })}
        </Text>
        {teacher.isPoliceVetRenewalDue && (
          <Text variant="secondary" color={tone}>
            {t('provider.teacher.policeVetFlagged')}
          </Text>
        )}
      </View>
      <ConfirmButton key={id} applicationId={id} teacher={teacher} />
    </View>
  );
};

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    padding: spacing.sm,
    paddingLeft: 14,
    borderRadius: radius.control,
  },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: '55%' },
});

export default NextApplicantBanner;
