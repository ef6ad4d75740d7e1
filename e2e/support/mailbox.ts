import { expect } from '@playwright/test';
import type { SinkMessage } from '../../dev/smtpSink/messageStore';

/** Reads the SMTP sink. Tests share it, so each uses addresses in its organisation's domain. */
export class Mailbox {
  constructor(private readonly mailboxUrl: string) {}

  /** Newest first. */
  async getMessages(address: string): Promise<SinkMessage[]> {
    const response = await fetch(`${this.mailboxUrl}/messages?to=${encodeURIComponent(address)}`);
    return response.json();
  }

  /** Waits for a message to `address` whose subject matches, and returns the newest. */
  async waitForMessage(address: string, subjectPattern = /(?:)/): Promise<SinkMessage> {
    const findMessage = async (): Promise<SinkMessage | undefined> =>
      (await this.getMessages(address)).find(({ subject }) => subjectPattern.test(subject));
    await expect
      .poll(findMessage, { message: `mail to ${address}`, timeout: 90_000 })
      .toBeDefined();
    return (await findMessage()) as SinkMessage;
  }
}
