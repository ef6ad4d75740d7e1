/** Replaces what any supported drive or FTP server forbids in a name. */
export function sanitizeRemoteName(name: string): string {
  return name.replace(/[\p{Cc}/\\*<>?:|"#%]/gu, '_').replace(/^[\s~]+|[\s.]+$/g, '') || '_';
}

export function splitDirectory(directory: string): string[] {
  return directory
    .split(/[/\\]/)
    .filter(segment => segment.trim() !== '')
    .map(sanitizeRemoteName);
}

export function getRemotePathSegments(directory: string, fileName: string): string[] {
  return [...splitDirectory(directory), sanitizeRemoteName(fileName)];
}
