import type { IconName } from '../components/base';
import type { Schemas } from '../services/api/apiTypes';

export type OutputKind = Schemas['OutputFormat']['kind'];
export type CustomFileType = NonNullable<Schemas['OutputFormat']['fileType']>;

interface OutputKindAppearance {
  label: string;
  icon: IconName;
  description: string;
  defaultName: string;
}

export const OUTPUT_KINDS: readonly OutputKind[] = ['pdf', 'invoice', 'image', 'xml', 'custom'];

export const OUTPUT_KIND_APPEARANCES: Record<OutputKind, OutputKindAppearance> = {
  pdf: {
    label: 'PDF',
    icon: 'picture-as-pdf',
    description: 'The form as it looks on paper, with your logo, photos and signatures',
    defaultName: 'Report PDF',
  },
  invoice: {
    label: 'Invoice',
    icon: 'receipt-long',
    description: 'A numbered PDF invoice from the prices on a form',
    defaultName: 'Invoice',
  },
  image: {
    label: 'Images',
    icon: 'image',
    description: 'One PNG picture for each page of the form',
    defaultName: 'Page images',
  },
  xml: {
    label: 'XML',
    icon: 'code',
    description: 'Every answer in a fixed structure that other systems can read',
    defaultName: 'XML export',
  },
  custom: {
    label: 'Custom file',
    icon: 'edit-note',
    description: 'Text, CSV, JSON, HTML or XML in a layout that you write',
    defaultName: 'Custom export',
  },
};

export const FILE_TYPE_LABELS: Record<CustomFileType, string> = {
  text: 'Text',
  csv: 'CSV',
  json: 'JSON',
  html: 'HTML',
  xml: 'XML',
};

/** Returns, for example, "PDF" or "Custom CSV". */
export function describeOutputKind(kind: OutputKind, fileType: CustomFileType | null): string {
  return fileType ? `Custom ${FILE_TYPE_LABELS[fileType]}` : OUTPUT_KIND_APPEARANCES[kind].label;
}
