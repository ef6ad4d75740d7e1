import { PreviewPages } from '../../components/outputs/PreviewPages';
import { useOutputPreview } from '../../hooks/outputs/useOutputPreview';

interface FormPreviewProps {
  formId: string;
  /** The standard PDF by default. */
  formatId?: string | null;
}

/** What a form's output will look like. Place it in scrolling content. */
export function FormPreview({ formId, formatId }: FormPreviewProps): React.JSX.Element {
  const preview = useOutputPreview({ kind: 'form', formId, formatId: formatId ?? undefined });
  return <PreviewPages preview={preview} />;
}
