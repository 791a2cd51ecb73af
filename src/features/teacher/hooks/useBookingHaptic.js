import { useEffect, useRef } from 'react';

import { useServices } from '../../../common/hooks/useServices';

/** Plays the haptic when `isBooked` changes to true, and not when it is true on mount. */
export const useBookingHaptic = (isBooked) => {
  const { haptics } = useServices();
  const wasBookedRef = useRef(isBooked);

  useEffect(() => {
    if (isBooked && !wasBookedRef.current) haptics.playSuccess();
    wasBookedRef.current = isBooked;
  }, [haptics, isBooked]);
};
