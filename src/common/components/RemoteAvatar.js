import { useLocalFile } from '../hooks/useLocalFile';
import Avatar from './Avatar';

/** Shows initials until the photo has downloaded, and when `photoId` is null. */
const RemoteAvatar = ({ name, photoId, size }) => {
  const { data: uri } = useLocalFile(photoId, `${photoId}.jpg`);

  return <Avatar name={name} uri={uri} size={size} />;
};

export default RemoteAvatar;
