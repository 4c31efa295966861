import { fireEvent, screen, waitFor, within, act } from '@testing-library/react-native';
import { TrueSheet } from '@lodev09/react-native-true-sheet';
import type { ComponentProps } from 'react';

import { getErrorMessage } from '@/lib/i18n';

import { ActionSheet, Button, PromptSheet, Sheet, showToast, Text, ToastHost } from '..';
import {
  finishDismissal,
  getDismissCallCount,
  openSheet,
  pressButton,
  renderClosedSheet,
} from './sheetTestSupport';

// The library's own mock emits no events, so each test controls when an animation ends.
jest.mock('@lodev09/react-native-true-sheet', () =>
  jest.requireActual('@lodev09/react-native-true-sheet/mock')
);

describe('Sheet', () => {
  function renderSheet(): void {
    renderClosedSheet((controlProps) => (
      <>
        <ToastHost />
        <Sheet {...controlProps} title="Takes">
          <Text>{controlProps.isOpen ? 'Take one' : 'Cleared'}</Text>
          <Button label="Close" onPress={controlProps.onClose} />
        </Sheet>
      </>
    ));
  }

  test('mounts no content while closed', () => {
    renderSheet();

    expect(screen.queryByText('Takes')).toBeNull();
  });

  test("consumes Android's Back while it is not dismissible", async () => {
    renderClosedSheet((controlProps) => (
      <Sheet {...controlProps} title="Takes" isDismissible={false} />
    ));
    await openSheet();

    expect(screen.UNSAFE_getByType(TrueSheet).props.onBackPress()).toBe(true);
  });

  test('keeps its last open content during the dismissal', async () => {
    renderSheet();
    await openSheet();

    await pressButton('Close');

    expect(screen.getByText('Take one')).toBeOnTheScreen();
  });

  test('stays closed after a swipe dismisses it', async () => {
    renderSheet();
    await openSheet();

    await finishDismissal();

    expect(screen.queryByText('Takes')).toBeNull();
  });

  test('defers a dismissal that is requested during the presentation', async () => {
    renderSheet();
    await pressButton('Open');

    await pressButton('Close');

    expect(getDismissCallCount()).toBe(0);
  });

  test('presents again when it is reopened during the dismissal', async () => {
    renderSheet();
    await openSheet();
    await pressButton('Close');

    await pressButton('Open');
    await finishDismissal();

    expect(screen.getByText('Takes')).toBeOnTheScreen();
  });

  test('draws a toast inside itself instead of at the root', async () => {
    renderSheet();
    await openSheet();

    act(() => showToast({ message: 'Saved' }));

    expect(within(screen.UNSAFE_getByType(TrueSheet)).getByText('Saved')).toBe(
      screen.getByText('Saved')
    );
  });

  test('leaves at the root a toast that was shown before it opened', async () => {
    renderSheet();
    act(() => showToast({ message: 'Deleted' }));

    await openSheet();

    expect(
      within(screen.UNSAFE_getByType(ToastHost)).getByText('Deleted')
    ).toBeOnTheScreen();
  });
});

describe('ActionSheet', () => {
  async function openActionSheet(): Promise<jest.Mock> {
    const onRename = jest.fn();
    renderClosedSheet((controlProps) => (
      <ActionSheet
        {...controlProps}
        title="Song"
        actions={[{ label: 'Rename', onPress: onRename }]}
      />
    ));
    await openSheet();
    return onRename;
  }

  test('runs the chosen action only after the dismissal', async () => {
    const onRename = await openActionSheet();

    await pressButton('Rename');
    expect(onRename).not.toHaveBeenCalled();
    await finishDismissal();

    expect(onRename).toHaveBeenCalledTimes(1);
  });

  test('does not repeat the action when a later presentation is swiped away', async () => {
    const onRename = await openActionSheet();
    await pressButton('Rename');
    await finishDismissal();

    await openSheet();
    await finishDismissal();

    expect(onRename).toHaveBeenCalledTimes(1);
  });
});

describe('PromptSheet', () => {
  async function openPromptWithText(
    text: string,
    props: Partial<ComponentProps<typeof PromptSheet>> = {}
  ): Promise<void> {
    renderClosedSheet((controlProps) => (
      <PromptSheet
        {...controlProps}
        title="New folder"
        label="Name"
        submitLabel="Create"
        characterLimit={10}
        onSubmit={jest.fn()}
        {...props}
      />
    ));
    await openSheet();
    fireEvent.changeText(screen.getByLabelText('Name'), text);
  }

  async function submitAndDismiss(): Promise<void> {
    await pressButton('Create');
    await waitFor(() => expect(getDismissCallCount()).toBe(1));
    await finishDismissal();
  }

  test('submits the trimmed text', async () => {
    const onSubmit = jest.fn();
    await openPromptWithText('  Demos ', { onSubmit });

    await submitAndDismiss();

    expect(onSubmit.mock.calls).toEqual([['Demos']]);
  });

  test('calls onCompleted after a successful submission', async () => {
    const onCompleted = jest.fn();
    await openPromptWithText('Demos', { onCompleted });

    await submitAndDismiss();

    expect(onCompleted).toHaveBeenCalledTimes(1);
  });

  test.each([
    ['blank text', '   '],
    ['text over characterLimit', 'Eleven long'],
  ])('disables the submit button for %s', async (_description, text) => {
    await openPromptWithText(text);

    expect(screen.getByRole('button', { name: 'Create' })).toBeDisabled();
  });

  test('shows the error beside the text when onSubmit rejects', async () => {
    const error = new Error('write failed');
    await openPromptWithText('Demos', { onSubmit: () => Promise.reject(error) });

    await pressButton('Create');

    expect(await screen.findByText(getErrorMessage(error))).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Demos');
  });

  test('keeps unsubmitted text across a swipe dismissal', async () => {
    await openPromptWithText('Demos');

    await finishDismissal();
    await openSheet();

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Demos');
  });

  test('reopens empty after a submission', async () => {
    await openPromptWithText('Demos');

    await submitAndDismiss();
    await openSheet();

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('');
  });
});
