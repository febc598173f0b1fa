import { fireEvent, screen } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';

import { renderWithTheme } from '../../../test/support/render-with-theme';
import { Button } from './Button';
import { DateField } from './DateField';
import { FormTextField } from './FormTextField';
import { SwitchRow } from './SwitchRow';
import { TextField } from './TextField';

describe('TextField', () => {
  it('hides a password until the user reveals it', () => {
    renderWithTheme(<TextField isPassword label="Password" value="x" onChangeText={jest.fn()} />);
    expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', true);

    fireEvent.press(screen.getByRole('button', { name: 'Show the password' }));

    expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
  });
});

describe('FormTextField', () => {
  function ContactForm() {
    const { control, setError } = useForm({ defaultValues: { name: '' } });
    return (
      <>
        <FormTextField control={control} name="name" label="Name" />
        <Button label="Save" onPress={() => setError('name', { message: 'Name in use' })} />
      </>
    );
  }

  it("shows the form's error and keeps the typed text", async () => {
    renderWithTheme(<ContactForm />);
    fireEvent.changeText(screen.getByLabelText('Name'), 'Aurora');

    fireEvent.press(screen.getByRole('button', { name: 'Save' }));

    expect(await screen.findByText('Name in use')).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Aurora');
  });
});

describe('DateField', () => {
  it('reports a typed date, day first, as an IsoDate', async () => {
    const onChange = jest.fn();
    renderWithTheme(<DateField label="Due date" value="2027-01-15" onChange={onChange} />);
    fireEvent.press(screen.getByRole('button', { name: 'Due date' }));
    fireEvent.press(await screen.findByLabelText('Type in date'));

    fireEvent.changeText(screen.getByDisplayValue('15/01/2027'), '03/02/2027');
    fireEvent.press(screen.getByRole('button', { name: 'Done' }));

    expect(onChange).toHaveBeenCalledWith('2027-02-03');
  });
});

describe('SwitchRow', () => {
  it('is one switch that toggles from anywhere in the row', () => {
    const onChange = jest.fn();
    renderWithTheme(<SwitchRow title="App lock" value={false} onChange={onChange} />);

    fireEvent.press(screen.getByRole('switch', { checked: false }));

    expect(onChange).toHaveBeenCalledWith(true);
  });
});
