export type FieldType =
  | 'text'
  | 'number'
  | 'date'
  | 'option'
  | 'checkbox'
  | 'photo'
  | 'signature'
  | 'calculated'
  | 'gps'
  | 'timestamp'
  | 'table';

export type ColumnType = 'text' | 'number' | 'date' | 'option' | 'checkbox' | 'calculated';

/** Position within a section, in units of a 12-column grid. */
export interface GridLayout {
  x: number;
  y: number;
  w: number;
  h: number;
}

/** Rectangle in points, from the top-left corner of the page as displayed (cropped and rotated). */
export interface PageRect {
  x: number;
  y: number;
  width: number;
  height: number;
}

export interface FieldOption {
  value: string;
  label: string;
  showIf?: string | null;
  /** The option's own box on an imported page, as for a radio button. */
  pageRect?: PageRect;
}

/** Makes an option field or column search a lookup list. Its value is the text of `valueColumn`. */
export interface LookupBinding {
  listId: string;
  valueColumn: string;
  /** `targetId` is a field id, or a column id of the same row when a table column is bound. */
  fills: { column: string; targetId: string }[];
}

/** Properties that fields and table columns share. */
export interface InputDefinition {
  id: string;
  label: string;
  required?: boolean;
  options?: FieldOption[];
  formula?: string | null;
  decimals?: number;
  min?: number | null;
  max?: number | null;
  /** Displays a number in the organisation's currency. */
  isCurrency?: boolean;
  lookup?: LookupBinding | null;
  /** For a date, `today` is the day on which the form or row is created. */
  defaultValue?: string | boolean | string[] | null;
}

export interface TableColumn extends InputDefinition {
  type: ColumnType;
  /** Relative width; 1 by default. */
  width?: number;
  showTotal?: boolean;
}

export type TimestampTrigger = 'create' | 'tap' | 'sign' | 'submit';

export interface Field extends InputDefinition {
  type: FieldType;
  layout: GridLayout;
  requiredIf?: string | null;
  helpText?: string | null;
  /** Makes a text field a paragraph to read; it then has no value. */
  staticText?: string | null;
  multiline?: boolean;
  textFormat?: 'plain' | 'email' | 'phone';
  /** Lets an option field hold several values. */
  multiple?: boolean;
  /** `tap` by default. */
  timestampTrigger?: TimestampTrigger;
  /** Whether a signature locks the form; true by default. */
  locksForm?: boolean;
  columns?: TableColumn[];
  pageRect?: PageRect;
}

/** One page of an imported paper form; `width` and `height` are in points, as displayed. */
export interface PageBackground {
  documentId: string;
  pageIndex: number;
  width: number;
  height: number;
}

export interface Section {
  id: string;
  title: string;
  showIf?: string | null;
  fields: Field[];
  page?: PageBackground | null;
}

export interface TemplateDefinition {
  sections: Section[];
  signLockedFieldIds: string[];
  titleFieldId?: string | null;
  workOrderFieldId?: string | null;
  /** Source field id → target field id, for a follow-up form. */
  prefillMap?: Record<string, string>;
  /** The template of a follow-up form; this template by default. */
  prefillTemplateId?: string | null;
}

/** Number input that is malformed or ambiguous, kept as typed. */
export interface InvalidNumberInput {
  invalidText: string;
}

export type AnnotationColor = 'red' | 'yellow' | 'blue';

/** Coordinates are pixels of the upright photo; `points` is `[x0, y0, x1, y1, ...]`. */
export type Annotation =
  | { kind: 'stroke'; color: AnnotationColor; points: number[] }
  | { kind: 'label'; color: AnnotationColor; x: number; y: number; text: string };

/** `id` is the id of the JPEG attachment; `width` and `height` are those of the upright photo. */
export interface PhotoValue {
  id: string;
  width: number;
  height: number;
  byteCount: number;
  annotations: Annotation[];
}

/** `id` is the id of the attachment that holds the `SignatureDrawing` as JSON. */
export interface SignatureValue {
  id: string;
  signedAt: string;
  signerName: string | null;
  /** Null for a signature that does not lock the form. */
  lockedValuesHash: string | null;
}

/** Each stroke is `[x0, y0, x1, y1, ...]` inside a `width` × `height` box. */
export interface SignatureDrawing {
  width: number;
  height: number;
  strokes: number[][];
}

export interface GpsValue {
  lat: number;
  lon: number;
  accuracyM: number | null;
  capturedAt: string;
}

export type CellValue = string | boolean | InvalidNumberInput;

export interface TableRow {
  id: string;
  cells: Record<string, CellValue>;
}

/** Numbers are decimal strings, dates `YYYY-MM-DD`, and timestamps ISO 8601 with an offset. */
export type FieldValue =
  CellValue | string[] | PhotoValue[] | SignatureValue | GpsValue | TableRow[];

/** Values by field id. An empty field has no key. */
export type FormValues = Record<string, FieldValue>;
