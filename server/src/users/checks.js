import { addYearsToDate } from '../common/dates.js';

const POLICE_VET_VALID_YEARS = 3;

export const listRequiredCheckKinds = (isQualified) =>
  isQualified ? ['id', 'police_vet', 'registration'] : ['id', 'police_vet'];

export const getRenewalDate = (policeVetDate) =>
  addYearsToDate(policeVetDate, POLICE_VET_VALID_YEARS);

/** A police vet dated on or before the returned date is due for renewal on `date`. */
export const getRenewalCutoffDate = (date) => addYearsToDate(date, -POLICE_VET_VALID_YEARS);

export const isRenewalDue = (policeVetDate, today) =>
  Boolean(policeVetDate) && policeVetDate <= getRenewalCutoffDate(today);

/** The check that a verifier decides next: the replacement if there is one. */
export const findLatestCheck = (checks, kind) =>
  checks.find((check) => check.kind === kind && check.isReplacement) ??
  findCurrentCheck(checks, kind);

export const findCurrentCheck = (checks, kind) =>
  checks.find((check) => check.kind === kind && !check.isReplacement);
