const MAX_BUTTON_COUNT = 4;
const MAX_BUTTON_LABEL_LENGTH = 24;

/** Whether `options` are few and short enough to be shown as one-tap buttons. */
export function fitsButtons(options: readonly { label: string }[]): boolean {
  return (
    options.length > 0 &&
    options.length <= MAX_BUTTON_COUNT &&
    options.every(option => option.label.length <= MAX_BUTTON_LABEL_LENGTH)
  );
}
