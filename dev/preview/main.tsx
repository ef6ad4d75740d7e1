import { createRoot } from 'react-dom/client';
import { mountApp } from '../../web/mountApp';
import { createPreviewAdapters } from './createPreviewAdapters';
import { createPreviewSwitches } from './previewSwitches';
import { SwitchPanel } from './SwitchPanel';

const switches = createPreviewSwitches();
mountApp(createPreviewAdapters(switches));

const panelElement = document.getElementById('switch-panel');
if (panelElement) {
  createRoot(panelElement).render(<SwitchPanel switches={switches} />);
}
