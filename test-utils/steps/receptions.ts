import { buildReception, buildSupplier } from '../factories/traceability';
import { openModule } from '../interactions';
import { renderApp, type RenderOptions } from '../renderApp';

export const supplier = buildSupplier({ name: 'Boucherie Morel' });
export const pastReception = buildReception(supplier, { receivedAt: '2027-01-05T07:00:00.000Z' });

/** Renders the app as staff, with supplier, and opens the reception list. */
export async function openReceptions(options: RenderOptions = {}) {
  const app = await renderApp({ role: 'staff', suppliers: [supplier], ...options });
  await openModule(/^Réceptions/);
  return app;
}
