import type { FieldType } from '@triplicate/form-engine';
import type { IconName } from '../components/base';

export const FIELD_TYPE_APPEARANCES: Record<FieldType, { label: string; icon: IconName }> = {
  text: { label: 'Text', icon: 'short-text' },
  number: { label: 'Number', icon: 'pin' },
  date: { label: 'Date', icon: 'event' },
  option: { label: 'Option list', icon: 'list' },
  checkbox: { label: 'Checkbox', icon: 'check-box' },
  photo: { label: 'Photo', icon: 'photo-camera' },
  signature: { label: 'Signature', icon: 'draw' },
  calculated: { label: 'Calculated', icon: 'functions' },
  gps: { label: 'GPS', icon: 'my-location' },
  timestamp: { label: 'Timestamp', icon: 'schedule' },
  table: { label: 'Table', icon: 'table-chart' },
};
