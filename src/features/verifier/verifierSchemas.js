import { object, string } from 'yup';

import i18n from '../../i18n';

export const MAX_NOTE_LENGTH = 1000;
export const MAX_REFERENCE_LENGTH = 60;

export const noteSchema = object({
  note: string().trim().required(i18n.t('verifier.notes.required')),
});

/** What a police vet needs in order to pass. Without a file, its reference is the evidence. */
export const createPoliceVetSchema = ({ hasFile }) =>
  object({
    checkedAt: string().required(i18n.t('verifier.checks.dateRequired')),
    vetReference: hasFile
      ? string()
      : string().trim().required(i18n.t('verifier.checks.referenceRequired')),
  });
