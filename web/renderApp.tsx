import { createRoot } from 'react-dom/client';
import { App } from '../App';
import type { Services } from '../src/services/services';
import '../global.css';
import './web.css';

export function renderApp(services: Services): void {
  createRoot(document.getElementById('root')!).render(
    <App services={services} />,
  );
}
