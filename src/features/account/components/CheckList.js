import RowGroup from '../../../common/components/RowGroup';
import CheckRow from './CheckRow';

const CheckList = ({ user }) => (
  <RowGroup>
    {user.checks.map((check) => (
      <CheckRow key={check.id} check={check} user={user} />
    ))}
  </RowGroup>
);

export default CheckList;
