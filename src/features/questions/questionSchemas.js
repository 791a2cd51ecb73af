import { object, string } from 'yup';

import i18n from '../../i18n';

export const MAX_QUESTION_LENGTH = 500;
export const MAX_ANSWER_LENGTH = 1000;

const createTextSchema = (requiredMessage) =>
  object({ text: string().trim().required(requiredMessage) });

export const questionSchema = createTextSchema(i18n.t('questions.ask.required'));
export const answerSchema = createTextSchema(i18n.t('questions.answer.required'));
