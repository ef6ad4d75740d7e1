import { randomUUID } from 'node:crypto';
import type { CloudDriveKind } from '../../../src/delivery/targetSchemas';
import type { ReceivedRequest, Reply } from './httpServer';

export interface StoredFile {
  path: string;
  /** Absent for a folder. */
  content?: Buffer;
  id?: string;
  trashed?: boolean;
}

type DriveApi = (request: ReceivedRequest) => Reply;

function createDropboxApi(files: StoredFile[]): DriveApi {
  return ({ method, url, headers, body }) => {
    const argumentHeader = String(headers['dropbox-api-arg']);
    if (
      `${method} ${url.pathname}` !== 'POST /2/files/upload' ||
      headers['content-type'] !== 'application/octet-stream' ||
      /[^ -~]/.test(argumentHeader)
    ) {
      return { status: 400 };
    }
    const { path, autorename } = JSON.parse(argumentHeader);
    if (!path.startsWith('/') || /\\|\/\/| $| \//.test(path)) {
      return { status: 409, body: { error_summary: 'path/malformed_path/' } };
    }
    const existingFile = files.find(file => file.path.toLowerCase() === path.toLowerCase());
    if (!existingFile) {
      files.push({ path, content: body });
    } else if (!existingFile.content?.equals(body)) {
      if (!autorename) {
        return { status: 409, body: { error_summary: 'path/conflict/file/' } };
      }
      files.push({ path: `${path} (2)`, content: body });
    }
    return { status: 200 };
  };
}

function createOneDriveApi(files: StoredFile[]): DriveApi {
  return ({ method, url, body }) => {
    const encodedPath = /^\/v1\.0\/me\/drive\/root:(\/.+):\/content$/.exec(url.pathname)?.[1];
    const path = decodeURIComponent(encodedPath ?? '');
    if (method !== 'PUT' || !path || /[\\*<>?:|"#%]|\/[~ ]|[ .](\/|$)/.test(path)) {
      return { status: 400, body: { error: { code: 'invalidRequest' } } };
    }
    const existingFile = files.find(file => file.path.toLowerCase() === path.toLowerCase());
    if (!existingFile) {
      files.push({ path, content: body });
      return { status: 201 };
    }
    if (url.searchParams.get('@microsoft.graph.conflictBehavior') !== 'replace') {
      return { status: 409, body: { error: { code: 'nameAlreadyExists' } } };
    }
    existingFile.content = body;
    return { status: 200 };
  };
}

function createGoogleDriveApi(files: StoredFile[]): DriveApi {
  const sessions = new Map<string, { metadata: Buffer; byteCount: number }>();

  function createFile(metadata: Buffer, content?: Buffer): Reply {
    const { id = randomUUID(), name, parents } = JSON.parse(metadata.toString());
    const parent =
      parents[0] === 'root' ? { path: '' } : files.find(file => file.id === parents[0]);
    if (!parent) {
      return { status: 404 };
    }
    if (files.some(file => file.id === id)) {
      return { status: 409 };
    }
    files.push({ id, path: `${parent.path}/${name}`, content });
    return { status: 200, body: { id } };
  }

  return ({ method, url, headers, body }) => {
    const operation = `${method} ${url.pathname}`;
    if (operation === 'GET /drive/v3/files/generateIds') {
      return { status: 200, body: { ids: [randomUUID()] } };
    }
    if (operation === 'POST /drive/v3/files') {
      return createFile(body);
    }
    if (
      operation === 'POST /upload/drive/v3/files' &&
      url.searchParams.get('uploadType') === 'resumable'
    ) {
      const sessionPath = `/sessions/${randomUUID()}`;
      sessions.set(sessionPath, {
        metadata: body,
        byteCount: Number(headers['x-upload-content-length']),
      });
      return { status: 200, headers: { Location: `${url.origin}${sessionPath}` } };
    }
    const session = sessions.get(url.pathname);
    if (method === 'PUT' && session) {
      return session.byteCount === body.length
        ? createFile(session.metadata, body)
        : { status: 400 };
    }
    const folder = files.find(({ id }) => operation === `GET /drive/v3/files/${id}`);
    return folder ? { status: 200, body: { trashed: folder.trashed ?? false } } : { status: 404 };
  };
}

export function createDriveApi(kind: CloudDriveKind, files: StoredFile[]): DriveApi {
  const factories = {
    dropbox: createDropboxApi,
    onedrive: createOneDriveApi,
    gdrive: createGoogleDriveApi,
  };
  return factories[kind](files);
}
