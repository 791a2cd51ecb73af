import { useNavigation } from '@react-navigation/native';

import Avatar from '../../../common/components/Avatar';
import ListRow from '../../../common/components/ListRow';
import { joinDetails } from '../../jobs/jobLabels';
import { formatTeacherQualification } from '../reviewLabels';

const PersonRow = ({ person, detail, badge, children }) => {
  const navigation = useNavigation();

  return (
    <ListRow
      leading={<Avatar name={person.displayName} />}
      title={person.displayName}
      subtitle={joinDetails(
        person.organisationName ?? formatTeacherQualification(person.qualified),
        detail,
      )}
      trailing={badge}
      onPress={() => navigation.navigate('Review', { userId: person.id })}
    >
      {children}
    </ListRow>
  );
};

export default PersonRow;
