import { usePaperImport } from '../../hooks/usePaperImport';
import { Button } from '../base';
import { PaperImportDialog, type PaperImportHandler } from './PaperImportDialog';

export function PaperImportButton({ onImport }: PaperImportHandler): React.JSX.Element {
  const paperImport = usePaperImport();
  return (
    <>
      <Button
        label="Import a PDF form"
        variant="secondary"
        icon="upload-file"
        isLoading={paperImport.isPending}
        onPress={paperImport.mutate}
      />
      <PaperImportDialog paperImport={paperImport} onImport={onImport} />
    </>
  );
}
