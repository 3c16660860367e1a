import './globals';
import './page.css';
import { createRoot } from 'react-dom/client';
import { App } from '../../App';
import type { AppServices } from '../../services';

export function renderApp(services: AppServices): void {
  const container = document.getElementById('root');
  if (!container) throw new Error('The page has no element with the id "root".');
  createRoot(container).render(<App services={services} />);
}
