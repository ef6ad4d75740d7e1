import { Screen, ScreenScroll } from '../../components/base';
import { FileButtons } from '../../components/outputs/FileButtons';
import { PreviewPages } from '../../components/outputs/PreviewPages';
import { useOutputPreview } from '../../hooks/outputs/useOutputPreview';
import { useOutputFileActions } from '../../hooks/outputs/useStoredOutputs';
import type { ScreenProps } from '../../navigation/types';
import { formatCount } from '../../utils/format';

export function StoredOutputScreen({
  navigation,
  route,
}: ScreenProps<'StoredOutput'>): React.JSX.Element {
  const { outputId, title = 'Document' } = route.params;
  const preview = useOutputPreview({ kind: 'output', outputId });
  const actions = useOutputFileActions({ outputId });
  const pageCount = preview.data?.pageCount ?? 0;
  return (
    <Screen
      title={title}
      subtitle={pageCount > 0 && formatCount(pageCount, 'page')}
      onBack={navigation.goBack}
      actions={preview.data && <FileButtons fileTitle={title} actions={actions} />}
    >
      <ScreenScroll isNarrow>
        <PreviewPages preview={preview} />
      </ScreenScroll>
    </Screen>
  );
}
