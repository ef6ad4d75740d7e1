import type { TestServer } from '../server/test/support/testServer';
import { Backend, type SimulatedUser } from './Backend';
import { findDeviceViolations, findServerViolations } from './invariants';
import { Ledger } from './Ledger';
import { Random } from './Random';
import { Scheduler } from './Scheduler';
import { SimulatedDevice } from './SimulatedDevice';
import { drawEditWeights, performEditAction, type EditWeights } from './userActions';

const STEP_COUNT = 40;
const MAX_EVENTS_PER_STEP = 16;

const STEP_WEIGHTS = {
  edit: 60,
  sync: 18,
  toggleAirplaneMode: 5,
  restart: 7,
  signOut: 1,
  revokeSessions: 1.5,
  assign: 1,
  reassign: 2.5,
  reject: 4,
};

/** Three devices of two users, and an office, on one organisation. */
class Schedule {
  private readonly random: Random;
  private readonly editWeights: EditWeights;
  private readonly devices: SimulatedDevice[];

  constructor(
    private readonly scheduler: Scheduler,
    private readonly backend: Backend,
    private readonly ledger: Ledger,
  ) {
    const [ann, bob] = backend.users;
    const world = { scheduler, backend, ledger };
    this.random = scheduler.random;
    this.editWeights = drawEditWeights(this.random);
    this.devices = [
      new SimulatedDevice('tablet', ann, world),
      new SimulatedDevice('computer', ann, world),
      new SimulatedDevice('phone', bob, world),
    ];
  }

  /** Ann's devices start with one form in common, a draft or a job. Bob's has not synced yet. */
  async setUpDevices() {
    const isAssigned = this.random.drawBoolean(0.5);
    if (isAssigned) {
      await this.backend.assignForm(this.backend.users[0]);
    }
    for (const device of this.devices) {
      const workspace = await this.restartAs(device, device.usualUser);
      if (device.usualUser === this.backend.users[0]) {
        await this.scheduler.completeTask(workspace.syncNow());
      }
      if (!isAssigned && device === this.devices[0]) {
        const [template] = workspace.accountStore.getState().templates;
        const formId = await workspace.createDraft(template.id);
        const editor = await workspace.openEditSession(formId);
        editor!.setValue('customer', 'Drafted');
        editor!.closeSession();
        await this.scheduler.completeTask(workspace.syncNow());
      }
    }
  }

  async performRandomSteps() {
    this.scheduler.hasFaults = true;
    for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex += 1) {
      await this.performRandomStep();
      const eventCount = this.random.drawInteger(MAX_EVENTS_PER_STEP + 1);
      for (let eventIndex = 0; eventIndex < eventCount; eventIndex += 1) {
        await this.scheduler.performNextEvent();
      }
    }
    this.scheduler.hasFaults = false;
    await this.scheduler.performAllEvents();
  }

  /** Sends everything that any user has left on any device. */
  async settleDevices() {
    for (const device of this.devices) {
      device.setAirplaneMode(false);
      for (const user of [...device.users]) {
        const workspace = await this.restartAs(device, user);
        if (workspace.syncStore.getState().pendingCount > 0) {
          await this.scheduler.completeTask(workspace.syncNow());
        }
      }
    }
  }

  async checkInvariants() {
    const { backend, ledger, scheduler } = this;
    const forms = await backend.loadForms();
    const attachments = await backend.loadAttachments(forms.map(({ id }) => id));
    ledger.violations.push(...findServerViolations(ledger, forms, attachments));
    for (const device of this.devices) {
      await scheduler.completeTask(device.workspace!.syncNow());
      device.setAirplaneMode(true);
      await this.restartDevice(device);
      const violations = await scheduler.completeTask(
        findDeviceViolations(device.workspace!, forms),
      );
      ledger.violations.push(...violations.map(violation => `${device.name}: ${violation}`));
    }
    const entries = forms.flatMap(form => form.auditEntries);
    ledger.countEvent(
      'committed edits',
      [...ledger.editsByMarker.values()].filter(edit => edit.isCommitted).length,
    );
    ledger.countEvent('merge entries', entries.filter(({ kind }) => kind === 'merge').length);
    ledger.countEvent('conflict copies', forms.filter(form => form.isConflictCopy).length);
    forms.flatMap(form => form.events).forEach(({ kind }) => ledger.countEvent(`event ${kind}`));
  }

  private async restartDevice(device: SimulatedDevice) {
    device.startProcess();
    await this.scheduler.performAllEvents();
  }

  private async restartAs(device: SimulatedDevice, user: SimulatedUser) {
    await this.restartDevice(device);
    await this.scheduler.completeTask(device.signIn(user));
    return device.workspace!;
  }

  private async performRandomStep() {
    const { random, backend, ledger } = this;
    const step = random.drawWeightedKey(STEP_WEIGHTS);
    const device = random.drawItem(this.devices)!;
    const user = random.drawItem(backend.users)!;
    if (step !== 'edit') {
      ledger.trace.push(`${device.name} ${step}`);
    }
    switch (step) {
      case 'restart':
        ledger.countEvent('fault restart');
        return device.startProcess();
      case 'toggleAirplaneMode':
        return device.setAirplaneMode(!device.standIn.switches.getState().isAirplaneMode);
      case 'revokeSessions':
        return backend.revokeSessions(user);
      case 'assign':
        return backend.assignForm(user);
      case 'reassign': {
        const formId = random.drawItem(await backend.listFormIds('assigned'));
        return formId && backend.reassignForm(formId, user);
      }
      case 'reject': {
        const formId = random.drawItem(await backend.listFormIds('awaitingApproval'));
        return formId && backend.rejectForm(formId);
      }
      default:
        return device.isBusy || this.performUserStep(device, step, user);
    }
  }

  private performUserStep(
    device: SimulatedDevice,
    step: 'edit' | 'sync' | 'signOut',
    anyUser: SimulatedUser,
  ) {
    const { random, ledger, backend } = this;
    const { workspace } = device;
    if (!workspace) {
      device.performAction(() =>
        device.signIn(random.drawBoolean(0.5) ? device.usualUser : anyUser),
      );
    } else if (step === 'sync') {
      void workspace.syncNow();
    } else if (step === 'signOut') {
      device.closeEditor();
      device.performAction(device.session.signOut);
    } else {
      const userId = workspace.accountStore.getState().user.id;
      const otherUserId = backend.users.find(({ id }) => id !== userId)!.id;
      const context = { device, workspace, random, ledger, otherUserId };
      device.performAction(() => performEditAction(context, this.editWeights));
    }
  }
}

export async function runSchedule(server: TestServer, seed: number) {
  const ledger = new Ledger();
  const backend = await Backend.createBackend(server, ledger);
  const schedule = new Schedule(new Scheduler(new Random(seed)), backend, ledger);
  await schedule.setUpDevices();
  await schedule.performRandomSteps();
  await schedule.settleDevices();
  await schedule.checkInvariants();
  return ledger;
}
