import { openBrowserStorage } from './adapters/storage';

const INSECURE_PAGE_TEXT =
  'Triplicate needs a secure connection. Open it at an address that starts with https://.';

async function startApp(): Promise<void> {
  const storage = openBrowserStorage();
  // The browser sends those requests in a later task, and serves them while the app is evaluated.
  await new Promise(resolve => setTimeout(resolve));
  const { createBrowserAdapters } = await import('./adapters/createBrowserAdapters');
  const { mountApp } = await import('./mountApp');
  mountApp(createBrowserAdapters(storage));
}

// Web Locks and service workers exist only in a secure context.
if (window.isSecureContext) {
  void startApp();
} else {
  document.body.textContent = INSECURE_PAGE_TEXT;
}
