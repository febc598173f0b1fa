import { defineScene } from '../define-scene';

defineScene('tabs', { documents: 'samples' }, async ({ app, capture }) => {
  for (const screen of ['Documents', 'Contacts', 'Calendar'] as const) {
    await app.navigate('Tabs', { screen });
    await capture(screen.toLowerCase());
  }
});
