import { render } from '@testing-library/react-native';
import type { PropsWithChildren, ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';

import { ThemeProvider } from '@/components/ui/ThemeProvider';
import { i18n, type Language } from '@/locales/i18n';

/** Renders a component that needs the UI kit's providers but no services. */
export function renderWithTheme(element: ReactElement, language: Language = 'en') {
  const translations = i18n.cloneInstance({ lng: language });
  const Providers = ({ children }: PropsWithChildren) => (
    <I18nextProvider i18n={translations}>
      <ThemeProvider appearance="light">{children}</ThemeProvider>
    </I18nextProvider>
  );
  return render(element, { wrapper: Providers });
}
