import i18n from '../../i18n';

/** The suggested values of `ageGroup`, which is free text. */
export const getAgeGroups = (sector) =>
  i18n.t(`postJob.role.ageGroups.${sector}`, { returnObjects: true });

/** Each sector's last suggestion covers every age. */
export const getDefaultAgeGroup = (sector) => getAgeGroups(sector).at(-1);
