import { describeOutputKind } from '../../config/outputKinds';
import type { Schemas } from '../../services/api/apiTypes';
import { formatCount, joinDetails } from '../format';

type StoredOutput = Schemas['StoredOutput'];

function formatFileSize(byteCount: number): string {
  const kilobyteCount = Math.max(1, Math.round(byteCount / 1000));
  return kilobyteCount < 1000
    ? `${kilobyteCount} kB`
    : `${(Math.round(kilobyteCount / 100) / 10).toLocaleString()} MB`;
}

export function getOutputTitle({ formatName, revision, invoiceNumber }: StoredOutput): string {
  if (revision !== null) {
    return `${formatName}, revision ${revision}`;
  }
  return invoiceNumber === null ? formatName : `${formatName} ${invoiceNumber}`;
}

export function describeStoredOutput(output: StoredOutput): string {
  if (output.status === 'failed' && output.kind === 'invoice' && output.invoiceNumber === null) {
    return 'Withheld. Open to see why.';
  }
  if (output.status !== 'ready') {
    return output.status === 'pending' ? 'Being prepared…' : 'Could not be created. Open to retry.';
  }
  return joinDetails(
    output.recipientAddress !== null && `Copy for ${output.recipientAddress}`,
    output.kind === 'image'
      ? formatCount(output.fileCount, 'image')
      : describeOutputKind(output.kind, output.fileType),
    output.revision !== null && formatCount(output.formCount, 'form'),
    formatFileSize(output.byteCount),
  );
}
