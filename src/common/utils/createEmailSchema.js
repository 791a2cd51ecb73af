import { object, string } from 'yup';

import i18n from '../../i18n';

const MAX_EMAIL_LENGTH = 254;
// yup's email rule follows HTML, which accepts a domain without a dot, such as mere@gmail.
const TOP_LEVEL_DOMAIN_PATTERN = /\.[a-z]{2,}$/;

const invalidMessage = i18n.t('common.emailInvalid');

/** The schema of a form whose only field is `email`. */
export const createEmailSchema = (requiredMessage) =>
  object({
    email: string()
      .trim()
      .lowercase()
      .required(requiredMessage)
      .max(MAX_EMAIL_LENGTH, invalidMessage)
      .email(invalidMessage)
      .matches(TOP_LEVEL_DOMAIN_PATTERN, { message: invalidMessage, excludeEmptyString: true }),
  });
