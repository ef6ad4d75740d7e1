import type { LocationFix, LocationProvider, Unsubscribe } from '../../platform/PlatformAdapters';
import type { EditOrigin } from '../forms/auditEntries';

export const MAX_FIX_AGE_MS = 2 * 60_000;

/** Watches the position while an editor is open in the foreground. An edit never waits for it. */
export class PositionTracker {
  private latestFix: LocationFix | null = null;
  private stopWatching: Unsubscribe | null = null;
  private editorCount = 0;
  private isForeground = true;

  constructor(private readonly location: LocationProvider) {}

  /** The returned function must be called once, when the editor closes. */
  registerEditor(): Unsubscribe {
    this.editorCount += 1;
    this.updateWatch();
    return () => {
      this.editorCount -= 1;
      this.updateWatch();
    };
  }

  setForeground(isForeground: boolean): void {
    this.isForeground = isForeground;
    this.updateWatch();
  }

  getEditOrigin(): EditOrigin {
    const now = new Date();
    const ageMs = Math.abs(now.getTime() - (this.latestFix?.timestamp ?? -Infinity));
    return { at: now.toISOString(), fix: ageMs < MAX_FIX_AGE_MS ? this.latestFix : null };
  }

  private updateWatch(): void {
    if (this.editorCount > 0 && this.isForeground) {
      this.stopWatching ??= this.location.watchPosition(fix => {
        this.latestFix = fix;
      });
    } else {
      this.stopWatching?.();
      this.stopWatching = null;
    }
  }
}
