import { createStandInDevice } from '../dev/standIns/createStandInDevice';
import { createSessionService } from '../src/services/session/createSessionService';
import type { SessionService } from '../src/services/session/SessionService';
import type { StoredEditSession } from '../src/services/workspace/Workspace';
import { SERVER_URL, type Backend, type SimulatedUser } from './Backend';
import type { Ledger } from './Ledger';
import { createScheduledAdapters } from './scheduledAdapters';
import type { AppProcess, Scheduler } from './Scheduler';

export class SimulatedDevice {
  readonly standIn = createStandInDevice({ location: 'denied' });
  /** Everyone who has signed in here, and so may have left unsent forms. */
  readonly users = new Set<SimulatedUser>();
  editor: StoredEditSession | null = null;
  /** Set while the app starts or the user waits for an action. */
  isBusy = false;
  session!: SessionService;
  private process: AppProcess = { isAlive: false };

  constructor(
    readonly name: string,
    readonly usualUser: SimulatedUser,
    private readonly world: { scheduler: Scheduler; backend: Backend; ledger: Ledger },
  ) {}

  get workspace() {
    const state = this.session.store.getState();
    return state.status === 'signedIn' ? state.workspace : null;
  }

  /** Kills the running process, if there is one, and starts another. */
  startProcess() {
    const { scheduler, backend, ledger } = this.world;
    this.process.isAlive = false;
    this.process = { isAlive: true };
    this.editor = null;
    this.session = createSessionService(
      createScheduledAdapters({
        scheduler,
        process: this.process,
        standIn: this.standIn,
        serverAdapter: backend.httpAdapter,
        countEvent: name => ledger.countEvent(name),
      }),
    );
    // Leaving the signed-in screens closes the editor.
    const { process } = this;
    this.session.store.subscribe(() => process.isAlive && this.closeEditor());
    this.performAction(this.session.restoreSession);
  }

  /** Starts `action` without waiting for it, so that it interleaves with everything else. */
  performAction(action: () => unknown) {
    const { process } = this;
    this.isBusy = true;
    (async () => action())()
      .catch(error => this.world.ledger.violations.push(`${this.name}: ${error.stack}`))
      .finally(() => (this.isBusy &&= process !== this.process));
  }

  async signIn(user: SimulatedUser) {
    const { scheduler, backend } = this.world;
    const { session, process } = this;
    this.users.add(user);
    const login = await scheduler.schedule(process, () => backend.createLogin(user));
    await session.adoptLogin(SERVER_URL, login);
  }

  setAirplaneMode(isAirplaneMode: boolean) {
    this.standIn.switches.setState({ isAirplaneMode });
  }

  closeEditor() {
    this.editor?.closeSession();
    this.editor = null;
  }
}
