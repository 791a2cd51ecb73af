import { subHours } from 'date-fns/subHours';
import sharp from 'sharp';

import { Clock } from '../../src/common/clock.js';
import { FilesService } from '../../src/files/files.service.js';
import { OnboardingService } from '../../src/profiles/onboarding.service.js';
import { UsersRepository } from '../../src/users/users.repository.js';
import { APPLICANTS } from './demo-people.js';

const SPECIMENS = [
  { kind: 'id', title: 'Photo ID', fileName: 'photo-id.png' },
  { kind: 'police_vet', title: 'Vetting result', fileName: 'vetting-result.png' },
];

function renderSpecimen(title, displayName) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="860" height="540" font-family="sans-serif">
    <rect width="860" height="540" fill="#E5F1FB"/>
    <text x="60" y="130" font-size="56" font-weight="bold" fill="#1769AA">${title}</text>
    <text x="60" y="280" font-size="48" fill="#1B2B3A">${displayName}</text>
    <text x="60" y="470" font-size="32" fill="#566575">Specimen for the Fantail demo</text>
  </svg>`;
  return sharp(Buffer.from(svg)).png().toBuffer();
}

/** Fills the verifier's queue through the real upload and onboarding services. */
export async function seedApplicants(app, now) {
  for (const { email, suburb, waitingHours, ...profile } of APPLICANTS) {
    const submittedAt = subHours(now, waitingHours);
    app.get(Clock).setTime(submittedAt);
    const account = await app.get(UsersRepository).findOrCreateUser(email, submittedAt);
    const documents = [];
    for (const { kind, title, fileName } of SPECIMENS) {
      const buffer = await renderSpecimen(title, profile.displayName);
      const file = await app
        .get(FilesService)
        .uploadFile(account, { buffer, size: buffer.length, originalname: fileName });
      documents.push({ kind, fileId: file.id });
    }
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
