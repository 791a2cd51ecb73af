import { screen } from '@testing-library/react-native';

import ReviewScreen from '../src/features/verifier/screens/ReviewScreen';
import { apiMock } from './apiMock';
import { createReview } from './factories/reviews';
import { createVerifier } from './factories/users';
import { renderScreen } from './renderScreen';

export const REVIEW_URL = `/verification/users/${createReview().id}`;

/** Renders the Review screen and waits until `review` has loaded. */
export const renderReview = async (review = createReview()) => {
  apiMock.onGet(REVIEW_URL).reply(200, review);
  const result = await renderScreen(ReviewScreen, {
    user: createVerifier(),
    params: { userId: review.id },
    routeNames: ['AuditLog'],
  });
  await screen.findByRole('heading', { name: review.displayName });

  return result;
};
