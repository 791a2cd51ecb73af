import { useTranslation } from 'react-i18next';

import ListRow from '../../../common/components/ListRow';
import RowGroup from '../../../common/components/RowGroup';
import { formatPhone } from '../../../common/utils/formatters';
import { formatSector, joinDetails } from '../../jobs/jobLabels';
import { formatOrganisationType, formatQualification } from '../profileLabels';
import LinkRow from './LinkRow';

/** A row for each section of the profile, leading to its edit screen. */
const DetailRows = ({ user: { displayName, phone, teacher, admin } }) => {
  const { t } = useTranslation();
  const organisation = admin?.organisation;

  return (
    <RowGroup>
      <LinkRow
        routeName="EditDetails"
        icon="person"
        title={t('account.sections.details')}
        subtitle={phone ? `${displayName}\n${formatPhone(phone)}` : displayName}
      />
      {teacher && (
        <LinkRow
          routeName="EditTeaching"
          icon="school"
          title={t('account.sections.teaching')}
          subtitle={joinDetails(
            formatQualification(teacher.qualified),
            teacher.sectors.map(formatSector).join(', '),
          )}
        />
      )}
      {teacher && (
        <LinkRow
          routeName="EditArea"
          icon="location"
          title={t('account.sections.area')}
          subtitle={t('account.profile.area', {
            radiusKm: teacher.radiusKm,
            name: teacher.localityName,
          })}
        />
      )}
      {admin?.canEditOrganisation && (
        <LinkRow
          routeName="EditOrganisation"
          icon="business"
          title={t('account.sections.organisation')}
          subtitle={joinDetails(
            organisation.name,
            formatOrganisationType(organisation.type),
            organisation.licenceNo,
          )}
        />
      )}
      {admin?.canEditOrganisation && (
        <LinkRow
          routeName="EditAddress"
          icon="location"
          title={t('account.sections.address')}
          subtitle={organisation.address}
        />
      )}
      {admin && !admin.canEditOrganisation && (
        <ListRow
          icon="business"
          title={organisation.name}
          subtitle={t('account.profile.organisationLocked')}
        />
      )}
    </RowGroup>
  );
};

export default DetailRows;
