import { getFormValues, type FormValues } from '@triplicate/form-engine';
import type { AxiosAdapter } from 'axios';
import { createStandInDevice, type StandInDevice } from '../../../dev/standIns/createStandInDevice';
import type { Switches } from '../../../dev/standIns/switches';
import { createSessionService } from '../../../src/services/session/createSessionService';
import type { SessionService } from '../../../src/services/session/SessionService';

/** The app's real services on a stand-in device, without screens and without automatic syncs. */
export class TestDevice {
  readonly standIn: StandInDevice;
  session: SessionService;

  constructor(
    private readonly serverUrl: string,
    httpAdapter: AxiosAdapter,
  ) {
    this.standIn = createStandInDevice({ serverUrl, httpAdapter });
    this.session = createSessionService(this.standIn.adapters);
  }

  get workspace() {
    const state = this.session.store.getState();
    if (state.status !== 'signedIn') {
      throw new Error(`Expected session status signedIn, got ${state.status}`);
    }
    return state.workspace;
  }

  get inbox() {
    return this.workspace.formsStore.getState().inbox;
  }

  get syncStatus() {
    return this.workspace.syncStore.getState();
  }

  setSwitches(switches: Partial<Switches>) {
    this.standIn.switches.setState(switches);
  }

  async signIn({ email, password }: { email: string; password: string }) {
    await this.session.restoreSession();
    await this.session.signIn({ serverUrl: this.serverUrl, email, password });
    await this.sync();
  }

  sync() {
    return this.workspace.syncNow();
  }

  /** Kills the process, which drops unfinished writes, and starts the app again. */
  async restart() {
    this.standIn.killProcess();
    this.session.dispose();
    this.session = createSessionService(this.standIn.adapters);
    await this.session.restoreSession();
  }

  async openEditor(formId: string) {
    const editor = await this.workspace.openEditSession(formId);
    if (!editor) {
      throw new Error(`Form ${formId} is not on the device`);
    }
    return editor;
  }

  /** Opens the form, runs `edit`, closes the form and waits for its writes. */
  async editForm(formId: string, edit: (editor: Editor) => unknown) {
    const editor = await this.openEditor(formId);
    await edit(editor);
    editor.closeSession();
    await this.workspace.saveNow();
  }

  setValues(formId: string, values: Record<string, FormValues[string] | null>) {
    return this.editForm(formId, editor =>
      Object.entries(values).forEach(([fieldId, value]) => editor.setValue(fieldId, value)),
    );
  }

  async createForm(values: FormValues = {}) {
    const [template] = this.workspace.accountStore.getState().templates;
    const formId = await this.workspace.createDraft(template.id);
    await this.setValues(formId, values);
    return formId;
  }

  async addPhotos(formId: string, count = 1) {
    await this.editForm(formId, async editor => {
      for (let index = 0; index < count; index += 1) {
        await editor.addPhoto('photos', await this.standIn.createPhoto());
      }
    });
  }

  async readValues(formId: string) {
    const { session } = await this.workspace.loadFormView(formId);
    return getFormValues(session.store.getState().formState);
  }

  async readAuditEntries(formId: string) {
    return (await this.workspace.loadHistory(formId)).auditEntries;
  }
}

export type Editor = Awaited<ReturnType<TestDevice['openEditor']>>;
