import { openTab } from './interactions';
import { renderApp, type RenderOptions } from './renderApp';

export async function renderCleaningTab(options?: RenderOptions) {
  const app = await renderApp(options);
  await openTab(/Nettoyage/);
  return app;
}
