import { randomUUID } from 'node:crypto';
import { mkdir, readdir, readFile, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { ParsedMail } from 'mailparser';

export interface SinkAttachment {
  fileName: string;
  contentType: string;
  base64: string;
}

export interface SinkMessage {
  id: string;
  receivedAt: string;
  from: string;
  /** The envelope's addresses, in lower case. */
  recipients: string[];
  messageId: string | null;
  subject: string;
  text: string;
  html: string | null;
  attachments: SinkAttachment[];
}

export interface MessageStore {
  /** Newest first. */
  messages: SinkMessage[];
  addMessage(mail: ParsedMail, recipients: string[]): Promise<void>;
}

/** Keeps each message as a JSON file in `directory`, so that it survives a restart. */
export async function openMessageStore(directory: string): Promise<MessageStore> {
  await mkdir(directory, { recursive: true });
  const fileNames = (await readdir(directory)).filter(fileName => fileName.endsWith('.json'));
  const messages: SinkMessage[] = await Promise.all(
    fileNames.map(async fileName =>
      JSON.parse(await readFile(path.join(directory, fileName), 'utf8')),
    ),
  );
  messages.sort((first, second) => second.receivedAt.localeCompare(first.receivedAt));

  return {
    messages,
    async addMessage(mail, recipients) {
      const message: SinkMessage = {
        id: randomUUID(),
        receivedAt: new Date().toISOString(),
        from: mail.from?.text ?? '',
        recipients: recipients.map(address => address.toLowerCase()),
        messageId: mail.messageId ?? null,
        subject: mail.subject ?? '',
        text: mail.text ?? '',
        html: mail.html || null,
        attachments: mail.attachments.map(({ filename, contentType, content }) => ({
          fileName: filename ?? 'attachment',
          contentType,
          base64: content.toString('base64'),
        })),
      };
      const filePath = path.join(directory, message.id);
      await writeFile(filePath, JSON.stringify(message));
      await rename(filePath, `${filePath}.json`);
      messages.unshift(message);
    },
  };
}
