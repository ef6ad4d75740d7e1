interface FileChooserOptions {
  accept: string;
  multiple?: boolean;
  /** Opens the rear camera on a phone or tablet. */
  capture?: 'environment';
}

/** Opens the browser's file chooser. Resolves with no files when the user cancels. */
export function chooseFiles(options: FileChooserOptions): Promise<File[]> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    hidden: true,
    ...options,
  });
  // Safari sends no events to a detached input.
  document.body.append(input);
  return new Promise(resolve => {
    function resolveFiles(): void {
      resolve([...(input.files ?? [])]);
      input.remove();
    }
    input.addEventListener('change', resolveFiles);
    input.addEventListener('cancel', resolveFiles);
    input.click();
  });
}
