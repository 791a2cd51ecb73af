import { object, string } from 'yup';

import i18n from '../../i18n';

export const CODE_LENGTH = 6;

const MAX_EMAIL_LENGTH = 254;
// yup's email rule follows HTML, which accepts a domain without a dot, such as mere@gmail.
const TOP_LEVEL_DOMAIN_PATTERN = /\.[a-z]{2,}$/;

const emailInvalidMessage = i18n.t('auth.welcome.emailInvalid');

export const emailSchema = object({
  email: string()
    .trim()
    .lowercase()
    .required(i18n.t('auth.welcome.emailRequired'))
    .max(MAX_EMAIL_LENGTH, emailInvalidMessage)
    .email(emailInvalidMessage)
    .matches(TOP_LEVEL_DOMAIN_PATTERN, { message: emailInvalidMessage, excludeEmptyString: true }),
});

export const codeSchema = object({
  code: string().ensure().length(CODE_LENGTH, i18n.t('auth.code.incomplete')),
});
