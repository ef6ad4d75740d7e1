import { useNavigation } from '@react-navigation/native';
import { Card, QueryView } from '../../components/base';
import { FileButtons } from '../../components/outputs/FileButtons';
import { OutputRow } from '../../components/outputs/OutputRow';
import { OUTPUT_KIND_APPEARANCES } from '../../config/outputKinds';
import { useOutputFileActions, useStoredOutputs } from '../../hooks/outputs/useStoredOutputs';
import type { Schemas } from '../../services/api/apiTypes';
import { describeStoredOutput, getOutputTitle } from '../../utils/outputs/describeStoredOutput';

function StoredOutputRow({ output }: { output: Schemas['StoredOutput'] }): React.JSX.Element {
  const navigation = useNavigation();
  const actions = useOutputFileActions({ outputId: output.id });
  const title = getOutputTitle(output);
  return (
    <OutputRow
      icon={OUTPUT_KIND_APPEARANCES[output.kind].icon}
      title={title}
      description={describeStoredOutput(output)}
      hasFailed={output.status === 'failed'}
      onPreview={() => navigation.navigate('StoredOutput', { outputId: output.id, title })}
    >
      {output.status !== 'failed' && <FileButtons fileTitle={title} actions={actions} />}
    </OutputRow>
  );
}

function StandardPdfRow({ formId }: { formId: string }): React.JSX.Element {
  const actions = useOutputFileActions({ formId });
  return (
    <OutputRow icon="picture-as-pdf" title="PDF copy" description="The form as it is now">
      <FileButtons fileTitle="PDF copy" actions={actions} />
    </OutputRow>
  );
}

/** A form's stored outputs, to preview, save and share. A form without any offers a PDF copy. */
export function FormOutputsCard({ formId }: { formId: string }): React.JSX.Element {
  const outputsQuery = useStoredOutputs(formId);
  return (
    <Card title="Documents">
      <QueryView query={outputsQuery} isInline>
        {outputs =>
          outputs.length === 0 ? (
            <StandardPdfRow formId={formId} />
          ) : (
            outputs.map(output => <StoredOutputRow key={output.id} output={output} />)
          )
        }
      </QueryView>
    </Card>
  );
}
