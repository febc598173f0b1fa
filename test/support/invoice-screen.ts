import { screen } from '@testing-library/react-native';

import type { Platform } from '@/platform/platform';

import { renderApp } from './render-app';

/** Starts the app and waits until Invoice Detail shows the invoice. */
export async function openInvoice(services: { platform: Platform }, documentId: number) {
  const app = await renderApp(services);
  await app.navigate('InvoiceDetail', { documentId });
  await screen.findByRole('heading', { name: 'Payment' });
  return app;
}
