import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Card from '../../../common/components/Card';
import IconCircle from '../../../common/components/IconCircle';
import NavigationHeader from '../../../common/components/NavigationHeader';
import Screen from '../../../common/components/Screen';
import Text from '../../../common/components/Text';
import { spacing } from '../../../theme';

const SECTIONS = [
  { name: 'collection', icon: 'document-text' },
  { name: 'visibility', icon: 'eye' },
  { name: 'documents', icon: 'lock-closed' },
  { name: 'device', icon: 'phone-portrait' },
  { name: 'rights', icon: 'options' },
];

const PrivacyNoticeScreen = () => {
  const { t } = useTranslation();

  return (
    <Screen header={<NavigationHeader title={t('privacy.title')} />}>
      <Text role="heading" variant="title">
        {t('privacy.heading')}
      </Text>
      <Text color="textMuted">{t('privacy.introduction')}</Text>
      {SECTIONS.map(({ name, icon }) => (
        <Card key={name}>
          <View style={styles.sectionHeader}>
            <IconCircle icon={icon} />
            <Text role="heading" variant="heading" style={styles.sectionTitle}>
              {t(`privacy.${name}.title`)}
            </Text>
          </View>
          {t(`privacy.${name}.paragraphs`, { returnObjects: true }).map((paragraph) => (
            <Text key={paragraph}>{paragraph}</Text>
          ))}
        </Card>
      ))}
    </Screen>
  );
};

const styles = StyleSheet.create({
  sectionHeader: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  sectionTitle: { flex: 1 },
});

export default PrivacyNoticeScreen;
