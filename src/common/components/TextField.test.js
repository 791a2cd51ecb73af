import { screen, userEvent } from '@testing-library/react-native';
import { useFormik } from 'formik';
import { AccessibilityInfo } from 'react-native';
import { object, string } from 'yup';

import { renderComponent } from '../../../test/renderComponent';
import { getTextFieldProps } from '../utils/forms';
import TextField from './TextField';

const EmailForm = () => {
  const formik = useFormik({
    initialValues: { email: '' },
    validationSchema: object({ email: string().email('Check your email') }),
  });

  return <TextField label="Email" {...getTextFieldProps(formik, 'email')} />;
};

const typeEmail = (text, options) => userEvent.type(screen.getByLabelText('Email'), text, options);

describe('TextField', () => {
  it('counts the characters of a multiline value', () => {
    renderComponent(<TextField label="Notes" value="Sun hat" multiline maxLength={1000} />);

    expect(screen.getByText('7 / 1,000')).toBeOnTheScreen();
  });

  describe('in a form', () => {
    it('shows no error before the first blur', async () => {
      renderComponent(<EmailForm />);

      await typeEmail('mere', { skipBlur: true });

      expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
    });

    it('shows the error on blur', async () => {
      renderComponent(<EmailForm />);

      await typeEmail('mere');

      expect(screen.getByRole('alert')).toHaveTextContent('Check your email');
    });

    it('announces the error', () => {
      renderComponent(<TextField label="Phone" error="Enter your phone number" />);

      expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
        'Enter your phone number',
      );
    });

    it('clears the error as soon as the value is valid', async () => {
      renderComponent(<EmailForm />);
      await typeEmail('mere');

      await typeEmail('@example.com', { skipBlur: true });

      expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
    });
  });

  describe('in a sheet', () => {
    const createField = (value) => (
      <TextField isInSheet label="Email" value={value} onChangeText={jest.fn()} />
    );

    it('keeps typed text when a stale value arrives', async () => {
      renderComponent(createField(''));
      await typeEmail('mere');

      screen.rerender(createField('me'));

      expect(screen.getByLabelText('Email')).toHaveDisplayValue('mere');
    });

    it('follows value again once it has equalled the typed text', async () => {
      renderComponent(createField(''));
      await typeEmail('mere');
      screen.rerender(createField('mere'));

      screen.rerender(createField('sione'));

      expect(screen.getByLabelText('Email')).toHaveDisplayValue('sione');
    });
  });
});
