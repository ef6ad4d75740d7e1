import { createRoot } from 'react-dom/client';
import App from '../App';
import type { PlatformAdapters } from '../src/platform/PlatformAdapters';

const TOGGLE_SELECTOR = '[role=checkbox], [role=radio], [role=switch]';

/** react-native-web presses only buttons with Space, but keyboard users expect it of toggles too. */
function pressToggleWithSpace(event: KeyboardEvent): void {
  const { key, target } = event;
  if (key === ' ' && target instanceof HTMLElement && target.matches(TOGGLE_SELECTOR)) {
    event.preventDefault();
    target.click();
  }
}

export function mountApp(platformAdapters: PlatformAdapters): void {
  const rootElement = document.getElementById('root');
  if (!rootElement) {
    throw new Error('The page has no element with id "root"');
  }
  document.addEventListener('keydown', pressToggleWithSpace, { capture: true });
  createRoot(rootElement).render(<App platformAdapters={platformAdapters} />);
}
