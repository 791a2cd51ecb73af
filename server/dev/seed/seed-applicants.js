import { subHours } from 'date-fns/subHours';

import { Clock } from '../../src/common/clock.js';
import { OnboardingService } from '../../src/profiles/onboarding.service.js';
import { UsersRepository } from '../../src/users/users.repository.js';
import { APPLICANTS } from './demo-people.js';
import { storeSpecimens } from './specimens.js';

/** Fills the verifier's queue through the real onboarding service. */
export async function seedApplicants(app, now) {
  for (const { email, suburb, waitingHours, ...profile } of APPLICANTS) {
    const submittedAt = subHours(now, waitingHours);
    app.get(Clock).setTime(submittedAt);
    const account = await app.get(UsersRepository).findOrCreateUser(email, submittedAt);
    const documents = await storeSpecimens(app, account, profile.displayName);
    await app.get(OnboardingService).registerTeacher(account, {
      ...profile,
      documents,
      sectors: ['ece'],
      homePoint: { lat: suburb.lat, lng: suburb.lng },
      radiusKm: 15,
      availableDays: [1, 2, 3, 4, 5],
    });
  }
}
