import sharp from 'sharp';

import { Clock } from '../../src/common/clock.js';
import { FileStore } from '../../src/files/file-store.js';
import { FilesRepository } from '../../src/files/files.repository.js';
import { findCurrentCheck } from '../../src/users/checks.js';
import { UsersRepository } from '../../src/users/users.repository.js';
import { ChecksRepository } from '../../src/verification/checks.repository.js';

const SPECIMENS = [
  { kind: 'id', title: 'Photo ID', fileName: 'photo-id.jpg' },
  { kind: 'police_vet', title: 'Vetting result', fileName: 'vetting-result.jpg' },
];

function renderSpecimen(title, displayName) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="860" height="540" font-family="sans-serif">
    <rect width="860" height="540" fill="#E5F1FB"/>
    <text x="60" y="130" font-size="56" font-weight="bold" fill="#1769AA">${title}</text>
    <text x="60" y="280" font-size="48" fill="#1B2B3A">${displayName}</text>
    <text x="60" y="470" font-size="32" fill="#566575">Specimen for the Fantail demo</text>
  </svg>`;
  return sharp(Buffer.from(svg)).jpeg().toBuffer();
}

/** Returns the `documents` of an onboarding request. */
export async function storeSpecimens(app, account, displayName) {
  const documents = [];
  for (const { kind, title, fileName } of SPECIMENS) {
    const file = await app.get(FilesRepository).insertFile({
      ownerId: account.id,
      name: fileName,
      contentType: 'image/jpeg',
      createdAt: app.get(Clock).getCurrentTime(),
    });
    await app.get(FileStore).writeContent(file, await renderSpecimen(title, displayName));
    documents.push({ kind, fileId: file.id });
  }
  return documents;
}

/** Adds evidence to the checks of an account that was inserted as verified. */
export async function attachSpecimens(app, account, vetReference) {
  const checks = await app.get(UsersRepository).listChecks(account.id);
  for (const { kind, fileId } of await storeSpecimens(app, account, account.displayName)) {
    await app.get(ChecksRepository).updateCheck(findCurrentCheck(checks, kind).id, {
      fileId,
      uploadedAt: account.submittedAt,
      vetReference: kind === 'police_vet' ? vetReference : null,
    });
  }
}
