import { useController } from 'react-hook-form';
import type { OutputKind } from '../../config/outputKinds';
import type { FormatDraft } from '../../utils/outputs/formatDraft';
import { Card, FieldFrame, PillGroup } from '../base';
import { DraftSwitch, DraftText } from './DraftControls';

const PAGE_SIZE_OPTIONS = [
  { value: 'A4', label: 'A4' },
  { value: 'LETTER', label: 'US Letter' },
] as const;

export function PageSettings(): React.JSX.Element {
  const { field } = useController<FormatDraft, 'settings.pageSize'>({ name: 'settings.pageSize' });
  return (
    <Card title="Page">
      <FieldFrame label="Paper size">
        <PillGroup
          shape="box"
          label="Paper size"
          options={PAGE_SIZE_OPTIONS}
          value={field.value}
          onChange={field.onChange}
        />
      </FieldFrame>
      <DraftText
        name="settings.footerText"
        label="Footer"
        maxLength={120}
        hint="Leave empty for your organisation's name. The logo and address come from Organisation."
      />
    </Card>
  );
}

export function ContentSettings({ kind }: { kind: OutputKind }): React.JSX.Element {
  return (
    <Card title="Contents">
      {(kind === 'pdf' || kind === 'image') && (
        <>
          <DraftSwitch name="settings.hideEmptyFields" label="Leave out unanswered fields" />
          <DraftSwitch
            name="settings.includeLargePhotos"
            label="Add large photos"
            description="Repeats the photos on pages of their own."
          />
        </>
      )}
      {kind !== 'invoice' && (
        <DraftSwitch
          name="settings.includeAuditTrail"
          label="Add the audit trail"
          description="Who changed what, when and where. Never sent to an address taken from the form."
        />
      )}
      <DraftSwitch
        name="mergeByWorkOrder"
        label="Merge by work order"
        description={
          kind === 'invoice'
            ? 'One file with every invoice of the work order so far. Nothing is billed twice.'
            : 'One file with every form of the work order so far. Each new form makes a new revision.'
        }
      />
    </Card>
  );
}
