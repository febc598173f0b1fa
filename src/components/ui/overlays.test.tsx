import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { pressButton } from '../../../test/support/press-button';
import { renderWithTheme } from '../../../test/support/render-with-theme';
import { ActionMenu } from './ActionMenu';
import { Button } from './Button';
import { PromptDialog } from './PromptDialog';
import { SelectRow } from './SelectRow';
import { useConfirm } from './useConfirm';
import { useToast } from './useToast';

describe('Sheet', () => {
  async function openMenu(onShare = jest.fn()) {
    const actions = [{ label: 'Share', icon: 'share-outline' as const, onPress: onShare }];
    renderWithTheme(<ActionMenu title="Invoice" actions={actions} />);
    await pressButton('More actions');
    await screen.findByTestId('sheet');
  }

  it('runs the chosen action and closes', async () => {
    const onShare = jest.fn();
    await openMenu(onShare);

    await pressButton('Share');

    expect(onShare).toHaveBeenCalledTimes(1);
    expect(screen.queryByTestId('sheet')).toBeNull();
  });

  it('opens again after the backdrop closed it', async () => {
    await openMenu();
    await pressButton('Close');
    expect(screen.queryByTestId('sheet')).toBeNull();

    await pressButton('More actions');

    expect(await screen.findByText('Share')).toBeOnTheScreen();
  });

  it('consumes the Android back button and closes', async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await openMenu();
    const handleBackPress = addListener.mock.lastCall?.[1] as () => boolean;
    addListener.mockRestore();

    act(() => expect(handleBackPress()).toBe(true));

    expect(screen.queryByTestId('sheet')).toBeNull();
  });

  it('reports the option chosen from a SelectRow', async () => {
    const onChange = jest.fn();
    const options = [
      { value: 'it', label: 'Italiano' },
      { value: 'en', label: 'English' },
    ];
    renderWithTheme(
      <SelectRow title="Language" options={options} value="en" onChange={onChange} />,
    );
    await pressButton(/Language/);

    fireEvent.press(await screen.findByRole('radio', { name: 'Italiano', checked: false }));

    expect(onChange).toHaveBeenCalledWith('it');
  });
});

describe('useConfirm', () => {
  function ConfirmButton({ onResult }: { onResult: (isConfirmed: boolean) => void }) {
    const confirm = useConfirm();
    const options = { title: 'Delete this invoice?', confirmLabel: 'Delete' };
    return <Button label="Open" onPress={() => void confirm(options).then(onResult)} />;
  }

  it.each([
    ['Delete', true],
    ['Cancel', false],
    ['Close', false],
  ])('resolves a press on %s to %s', async (name, expected) => {
    const onResult = jest.fn();
    renderWithTheme(<ConfirmButton onResult={onResult} />);
    await pressButton('Open');

    await pressButton(name);

    await waitFor(() => expect(onResult).toHaveBeenCalledWith(expected));
    expect(screen.queryByTestId('dialog')).toBeNull();
  });
});

describe('PromptDialog', () => {
  async function submitName(name: string, onSubmit: (text: string) => unknown) {
    const onClose = jest.fn();
    const validate = (text: string) => (text ? undefined : 'Enter a name');
    const callbacks = { validate, onSubmit, onClose };
    renderWithTheme(<PromptDialog isOpen title="Rename" label="Name" {...callbacks} />);
    fireEvent.changeText(await screen.findByLabelText('Name'), name);
    await pressButton('Save');
    return { onClose };
  }

  it('submits valid text and closes', async () => {
    const onSubmit = jest.fn();

    const { onClose } = await submitName('Rent', onSubmit);

    await waitFor(() => expect(onClose).toHaveBeenCalled());
    expect(onSubmit).toHaveBeenCalledWith('Rent');
  });

  it('shows the validation error instead of submitting', async () => {
    const onSubmit = jest.fn();

    await submitName('', onSubmit);

    expect(screen.getByText('Enter a name')).toBeOnTheScreen();
    expect(onSubmit).not.toHaveBeenCalled();
  });

  it('keeps the text when saving fails', async () => {
    const { onClose } = await submitName('Rent', () => Promise.reject(new Error('disk full')));

    expect(await screen.findByText(/was not saved/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Rent');
    expect(onClose).not.toHaveBeenCalled();
  });
});

describe('useToast', () => {
  function ToastButton({ onUndo }: { onUndo: () => void }) {
    const showToast = useToast();
    return (
      <Button label="Pay" onPress={() => showToast('Paid', { label: 'Undo', onPress: onUndo })} />
    );
  }

  it('offers its action beside the message', async () => {
    const onUndo = jest.fn();
    renderWithTheme(<ToastButton onUndo={onUndo} />);
    await pressButton('Pay');
    await screen.findByText('Paid');

    await pressButton('Undo');

    expect(onUndo).toHaveBeenCalledTimes(1);
  });
});
