import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

/** A process of the production build that starts again whenever it ends, as under a process supervisor. */
export class ServerProcess {
  /** Null while the process is starting. */
  url: string | null = null;
  killCount = 0;
  /** Exits that `killProcess` did not cause. */
  unexpectedExitCount = 0;
  private child!: ChildProcess;
  private isStopped = false;

  constructor(
    private readonly mainPath: string,
    private readonly environment: Record<string, string>,
  ) {
    this.startProcess();
  }

  /** Does nothing while the process is starting. */
  killProcess() {
    if (this.url !== null) {
      this.url = null;
      this.killCount += 1;
      this.child.kill('SIGKILL');
    }
  }

  async stopProcess() {
    this.isStopped = true;
    this.child.kill('SIGKILL');
    await once(this.child, 'exit');
  }

  private startProcess() {
    const child = spawn(process.execPath, [this.mainPath], {
      env: { ...process.env, ...this.environment, HOST: '127.0.0.1', PORT: '0', LOG_LEVEL: 'info' },
      stdio: ['ignore', 'pipe', 'inherit'],
    });
    createInterface(child.stdout).on('line', line => {
      if (line.endsWith('"msg":"Listening"}')) {
        this.url = `http://127.0.0.1:${JSON.parse(line).port}`;
      }
    });
    child.once('exit', (_code, signal) => {
      this.url = null;
      this.unexpectedExitCount += signal === 'SIGKILL' ? 0 : 1;
      if (!this.isStopped) {
        this.startProcess();
      }
    });
    this.child = child;
  }
}
