import { useTranslation } from 'react-i18next';

import Card from '../../../common/components/Card';
import { formatPhone } from '../../../common/utils/formatters';
import FactRow from './FactRow';

const ArrivalCard = ({ contact }) => {
  const { t } = useTranslation();

  return (
    <Card>
      <FactRow icon="navigate" title={contact.address} subtitle={contact.arrivalInstructions} />
      <FactRow
        icon="person"
        title={t('teacher.job.contact', { name: contact.name })}
        subtitle={formatPhone(contact.phone)}
      />
    </Card>
  );
};

export default ArrivalCard;
