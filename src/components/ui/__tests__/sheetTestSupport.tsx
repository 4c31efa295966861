import { TrueSheet } from '@lodev09/react-native-true-sheet';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useState, type ReactElement } from 'react';

import { Button, type SheetControlProps } from '..';

type SheetRenderer = (controlProps: SheetControlProps) => ReactElement;

function SheetController({ renderSheet }: { renderSheet: SheetRenderer }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button label="Open" onPress={() => setIsOpen(true)} />
      {renderSheet({ isOpen, onClose: () => setIsOpen(false) })}
    </>
  );
}

export function renderClosedSheet(renderSheet: SheetRenderer): void {
  const queryClient = new QueryClient({
    defaultOptions: { mutations: { gcTime: Infinity } },
  });
  render(
    <QueryClientProvider client={queryClient}>
      <SheetController renderSheet={renderSheet} />
    </QueryClientProvider>
  );
}

export async function pressButton(name: string): Promise<void> {
  await act(async () => fireEvent.press(screen.getByRole('button', { name })));
}

/** Emits the native event that ends a dismissal, whether requested or a swipe. */
export async function finishDismissal(): Promise<void> {
  await act(async () => screen.UNSAFE_getByType(TrueSheet).props.onDidDismiss());
}

export async function openSheet(): Promise<void> {
  await pressButton('Open');
  await act(async () => screen.UNSAFE_getByType(TrueSheet).props.onDidPresent());
}

export function getDismissCallCount(): number {
  return screen.UNSAFE_getByType(TrueSheet).instance.dismiss.mock.calls.length;
}
