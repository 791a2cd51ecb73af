import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import BrandMark from '../../../common/components/BrandMark';
import Icon from '../../../common/components/Icon';
import ListRow from '../../../common/components/ListRow';
import NavigationHeader from '../../../common/components/NavigationHeader';
import RowGroup from '../../../common/components/RowGroup';
import Screen from '../../../common/components/Screen';
import SectionLabel from '../../../common/components/SectionLabel';
import Text from '../../../common/components/Text';
import { useServices } from '../../../common/hooks/useServices';
import { spacing, useTheme } from '../../../theme';
import LinkRow from '../components/LinkRow';

const CREDIT_URLS = {
  geoNames: 'https://www.geonames.org/',
  linz: 'https://data.linz.govt.nz/',
  holidays: 'https://github.com/commenthol/date-holidays',
  figtree: 'https://github.com/erikdkennedy/figtree',
  ionicons: 'https://ionic.io/ionicons',
};

const AboutScreen = () => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { appVersion, externalApps } = useServices();
  const openWebPage = useMutation({ mutationFn: (url) => externalApps.openWebPage(url) });

  return (
    <Screen header={<NavigationHeader title={t('account.about.title')} />}>
      <View style={styles.brand}>
        <BrandMark size={112} color={colors.accent} />
        <Text variant="title">{t('account.about.appName')}</Text>
        <Text color="textMuted">{t('account.about.version', { version: appVersion })}</Text>
      </View>
      <RowGroup>
        <LinkRow routeName="PrivacyNotice" icon="lock-closed" title={t('account.about.privacy')} />
      </RowGroup>
      <SectionLabel>{t('account.about.creditsTitle')}</SectionLabel>
      <RowGroup>
        {Object.entries(CREDIT_URLS).map(([name, url]) => (
          <ListRow
            key={name}
            role="link"
            title={t(`account.about.credits.${name}.title`)}
            subtitle={t(`account.about.credits.${name}.subtitle`)}
            accessory={<Icon name="open-outline" color="textMuted" />}
            onPress={() => openWebPage.mutate(url)}
          />
        ))}
      </RowGroup>
    </Screen>
  );
};

const styles = StyleSheet.create({
  brand: { alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.lg },
});

export default AboutScreen;
