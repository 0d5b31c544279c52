import { openTab } from './interactions';
import { renderApp } from './renderApp';

export async function renderCleaningTab(options?: Parameters<typeof renderApp>[0]) {
  const app = await renderApp(options);
  await openTab(/Nettoyage/);
  return app;
}
