import { object, string } from 'yup';

import { createEmailSchema } from '../../common/utils/createEmailSchema';
import i18n from '../../i18n';

export const CODE_LENGTH = 6;

export const emailSchema = createEmailSchema(i18n.t('auth.welcome.emailRequired'));

export const codeSchema = object({
  code: string().ensure().length(CODE_LENGTH, i18n.t('auth.code.incomplete')),
});
