import { act, fireEvent, screen, within } from '@testing-library/react-native';

import type { Platform } from '@/platform/platform';

import { renderApp } from './render-app';

/** Starts the app and waits until Invoice Detail shows the invoice. */
export async function openInvoice(services: { platform: Platform }, documentId: number) {
  const app = await renderApp(services);
  await app.navigate('InvoiceDetail', { documentId });
  await screen.findByRole('heading', { name: 'Payment' });
  return app;
}

export async function pressButton(name: string | RegExp, overlay?: 'sheet' | 'dialog') {
  const container = overlay ? within(await screen.findByTestId(overlay)) : screen;
  const button = await container.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
}
