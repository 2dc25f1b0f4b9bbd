import { fireEvent, render, screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';
import * as v from 'valibot';
import { TextField } from './TextField';
import { useForm } from './useForm';

function Sample({ hasNote }) {
  const form = useForm({ amount: '', method: 'cash', note: '' }, v.any());
  return (
    <>
      <TextField variant="number" label="Amount" {...form.textField('amount')} />
      {hasNote && <TextField label="Note" {...form.textField('note')} />}
    </>
  );
}

const NEXT = { returnKeyType: 'next', submitBehavior: 'submit' };
const DONE = { returnKeyType: 'done', submitBehavior: 'blurAndSubmit' };

test('Next moves to the following text field, and the last one on the screen puts the keyboard away', () => {
  render(<Sample hasNote />);
  expect(screen.getByLabelText('Amount').props).toMatchObject(NEXT);
  expect(screen.getByLabelText('Note').props).toMatchObject(DONE);
  fireEvent(screen.getByLabelText('Amount'), 'submitEditing');
  expect(TextInput.prototype.focus.mock.contexts.map(({ props }) => props['aria-label'])).toEqual(['Note']);

  screen.rerender(<Sample />);
  expect(screen.getByLabelText('Amount').props).toMatchObject(DONE);
});
