import { createRoot } from 'react-dom/client';
import App from '../App';
import type { PlatformAdapters } from '../src/platform/PlatformAdapters';

export function mountApp(platformAdapters: PlatformAdapters): void {
  const rootElement = document.getElementById('root');
  if (!rootElement) {
    throw new Error('The page has no element with id "root"');
  }
  createRoot(rootElement).render(<App platformAdapters={platformAdapters} />);
}
