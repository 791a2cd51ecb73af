import { useSelector } from 'react-redux';

import { selectToken } from '../redux/sessionSlice';

/** @returns {string | null} Null while signed out. */
export const useSessionToken = () => useSelector(selectToken);
