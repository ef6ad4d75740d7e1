import { createBrowserAdapters } from './adapters/createBrowserAdapters';
import { mountApp } from './mountApp';

const INSECURE_PAGE_TEXT =
  'Triplicate needs a secure connection. Open it at an address that starts with https://.';

// Web Locks and service workers exist only in a secure context.
if (window.isSecureContext) {
  mountApp(createBrowserAdapters());
} else {
  document.body.textContent = INSECURE_PAGE_TEXT;
}
