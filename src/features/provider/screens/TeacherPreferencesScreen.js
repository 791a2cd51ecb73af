import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import ChipGroup from '../../../common/components/ChipGroup';
import EmptyState from '../../../common/components/EmptyState';
import NavigationHeader from '../../../common/components/NavigationHeader';
import OfflineNotice from '../../../common/components/OfflineNotice';
import PagedList from '../../../common/components/PagedList';
import Screen from '../../../common/components/Screen';
import ClearPreferenceButton from '../components/ClearPreferenceButton';
import TeacherCard from '../components/TeacherCard';
import { useTeachersByPreference } from '../hooks/useTeacherPreferences';
import { formatPoliceVet } from '../providerLabels';

const PREFERENCE_ICONS = { favourite: 'heart-outline', blocked: 'ban-outline' };

const renderTeacher = ({ item: teacher }) => (
  <TeacherCard
    teacher={teacher}
    subtitle={formatPoliceVet(teacher)}
    action={<ClearPreferenceButton key={teacher.id} teacher={teacher} />}
  />
);

const TeacherPreferencesScreen = () => {
  const { t } = useTranslation();
  const [preference, setPreference] = useState('favourite');
  const query = useTeachersByPreference(preference);

  const listHeader = (
    <>
      <ChipGroup
        accessibilityLabel={t('provider.preferences.title')}
        options={Object.keys(PREFERENCE_ICONS).map((value) => ({
          value,
          label: t(`provider.preferences.${value}.tab`),
        }))}
        value={preference}
        onChange={setPreference}
        hint={t('provider.preferences.hint')}
      />
      <OfflineNotice />
    </>
  );

  return (
    <Screen
      isScrollable={false}
      header={<NavigationHeader title={t('provider.preferences.title')} />}
    >
      <PagedList
        query={query}
        renderItem={renderTeacher}
        header={listHeader}
        emptyState={
          <EmptyState
            icon={PREFERENCE_ICONS[preference]}
            title={t(`provider.preferences.${preference}.emptyTitle`)}
            message={t(`provider.preferences.${preference}.emptyMessage`)}
          />
        }
      />
    </Screen>
  );
};

export default TeacherPreferencesScreen;
