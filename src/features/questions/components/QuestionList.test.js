import { screen, userEvent } from '@testing-library/react-native';

import {
  apiMock,
  createErrorReply,
  createPage,
  getRequests,
  keepPending,
} from '../../../../test/apiMock';
import { fillField, findButton, pressButton } from '../../../../test/controls';
import { createProviderAdmin, createTeacher } from '../../../../test/factories/users';
import { renderScreen } from '../../../../test/renderScreen';
import QuestionList from './QuestionList';

const QUESTIONS_URL = '/jobs/job-1/questions';
const QUESTION_URL = '/questions/question-1';

const createQuestion = (overrides) => ({
  id: 'question-1',
  jobId: 'job-1',
  askedBy: null,
  askerName: null,
  text: 'Is lunch provided?',
  answer: null,
  answeredBy: null,
  pinned: false,
  hidden: false,
  createdAt: '2027-02-04T06:12:00+13:00',
  ...overrides,
});

const mockQuestions = (questions) => apiMock.onGet(QUESTIONS_URL).reply(200, createPage(questions));

const renderQuestions = (user, questions, { isActive = true } = {}) => {
  mockQuestions(questions);
  apiMock.onPost(QUESTIONS_URL).reply(201, createQuestion());
  apiMock.onPatch(QUESTION_URL).reply(200, createQuestion());
  const Subject = () => <QuestionList job={{ id: 'job-1', isActive }} />;

  return renderScreen(Subject, { user });
};

const typeQuestion = async (text) => {
  await pressButton('Ask a question');
  await userEvent.paste(await screen.findByLabelText('Your question'), text);
};

describe('QuestionList for a teacher', () => {
  const teacher = createTeacher();

  it.each([
    ['A reliever', null],
    ['You', teacher.id],
  ])('names the asker %j when askedBy=%s', async (expectedName, askedBy) => {
    await renderQuestions(teacher, [createQuestion({ askedBy })]);

    expect(await screen.findByText(`${expectedName} · 3 min ago`)).toBeOnTheScreen();
  });

  it("shows a pinned answer without an admin's actions", async () => {
    await renderQuestions(teacher, [createQuestion({ answer: 'Yes', pinned: true })]);

    expect(await screen.findByText('Pinned')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Unpin' })).not.toBeOnTheScreen();
  });

  it('sends the trimmed question', async () => {
    await renderQuestions(teacher, []);
    await typeQuestion(' Is lunch provided? ');

    await pressButton('Send question');

    expect(getRequests('post', QUESTIONS_URL)).toMatchObject([
      { body: { text: 'Is lunch provided?' } },
    ]);
  });

  it('lists a question once it is sent', async () => {
    await renderQuestions(teacher, []);
    await typeQuestion('Is lunch provided?');
    mockQuestions([createQuestion()]);

    await pressButton('Send question');

    expect(screen.getByText('Is lunch provided?')).toBeOnTheScreen();
  });

  it('does not send a blank question', async () => {
    await renderQuestions(teacher, []);
    await typeQuestion('  ');

    await pressButton('Send question');

    expect(screen.getByText('Type your question first.')).toBeOnTheScreen();
    expect(getRequests('post', QUESTIONS_URL)).toEqual([]);
  });

  it('keeps the text beside the error when sending fails', async () => {
    await renderQuestions(teacher, []);
    apiMock.onPost(QUESTIONS_URL).reply(...createErrorReply(409, 'job_cancelled'));
    await typeQuestion('Is there parking?');

    await pressButton('Send question');

    expect(screen.getByRole('alert')).toHaveTextContent(/cancelled/);
    expect(screen.getByLabelText('Your question')).toHaveDisplayValue('Is there parking?');
  });

  it('keeps the text when the sheet is closed and reopened', async () => {
    await renderQuestions(teacher, []);
    await typeQuestion('Is there parking?');
    await pressButton('Close');

    await pressButton('Ask a question');

    expect(await screen.findByLabelText('Your question')).toHaveDisplayValue('Is there parking?');
  });

  it('cannot send a question twice by reopening the sheet', async () => {
    await renderQuestions(teacher, []);
    apiMock.onPost(QUESTIONS_URL).reply(keepPending);
    await typeQuestion('Is there parking?');
    await pressButton('Send question');
    await pressButton('Close');

    await pressButton('Ask a question');

    expect(await findButton('Send question')).toBeDisabled();
  });

  it('starts empty after a question is sent', async () => {
    await renderQuestions(teacher, []);
    await typeQuestion('Is there parking?');
    await pressButton('Send question');

    await pressButton('Ask a question');

    expect(await screen.findByLabelText('Your question')).toHaveDisplayValue('');
  });

  it('disables sending offline, with the reason', async () => {
    const { setIsOnline } = await renderQuestions(teacher, []);
    await typeQuestion('Is there parking?');

    await setIsOnline(false);

    expect(await findButton('Send question')).toBeDisabled();
    expect(screen.getByText(/We’ll keep your draft/)).toBeOnTheScreen();
  });

  it('offers no question once the job is over', async () => {
    await renderQuestions(teacher, [], { isActive: false });

    expect(await screen.findByText('Nobody asked about this job.')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Ask a question' })).not.toBeOnTheScreen();
  });
});

describe('QuestionList for an admin', () => {
  const admin = createProviderAdmin();
  const getChanges = () => getRequests('patch', QUESTION_URL).map(({ body }) => body);

  describe('after answering', () => {
    beforeEach(async () => {
      await renderQuestions(admin, [createQuestion()]);
      await pressButton('Answer');
      await fillField('Your answer', 'Yes');
      mockQuestions([createQuestion({ answer: 'Yes' })]);
      await pressButton('Send answer');
    });

    it('has sent the answer', () => {
      expect(getChanges()).toEqual([{ answer: 'Yes' }]);
    });

    it('shows the answer', () => {
      expect(screen.getByText('Yes')).toBeOnTheScreen();
    });
  });

  it('starts an edit from the current answer', async () => {
    await renderQuestions(admin, [createQuestion({ answer: 'Yes' })]);

    await pressButton('Edit answer');

    expect(await screen.findByLabelText('Your answer')).toHaveDisplayValue('Yes');
  });

  it.each([
    ['Pin', { pinned: true }, { answer: 'Yes' }],
    ['Unpin', { pinned: false }, { answer: 'Yes', pinned: true }],
    ['Unhide', { hidden: false }, { hidden: true }],
  ])('%s sends %j', async (buttonName, expectedChanges, questionValues) => {
    await renderQuestions(admin, [createQuestion(questionValues)]);

    await pressButton(buttonName);

    expect(getChanges()).toEqual([expectedChanges]);
  });

  it('hides a question after confirmation', async () => {
    await renderQuestions(admin, [createQuestion()]);
    await pressButton('Hide');

    await pressButton('Hide question');

    expect(getChanges()).toEqual([{ hidden: true }]);
  });

  it.each(['Pin', 'Hide'])('disables %s offline, with the reason', async (buttonName) => {
    const { setIsOnline } = await renderQuestions(admin, [createQuestion({ answer: 'Yes' })]);
    await findButton(buttonName);

    await setIsOnline(false);

    expect(await findButton(buttonName)).toBeDisabled();
    expect(screen.getByText(/Reconnect to answer, pin or hide/)).toBeOnTheScreen();
  });
});
