import { useNavigation } from '@react-navigation/native';

import ListRow from '../../../common/components/ListRow';

const LinkRow = ({ routeName, ...rowProps }) => {
  const navigation = useNavigation();

  return <ListRow {...rowProps} onPress={() => navigation.navigate(routeName)} />;
};

export default LinkRow;
