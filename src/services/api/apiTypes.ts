import type { components } from '../../types/api';
import type { ApiResponse } from './ApiClient';

export type Schemas = components['schemas'];

export type LoginResponse = ApiResponse<'post', '/auth/login'>;
export type User = LoginResponse['user'];
export type Organisation = LoginResponse['organisation'];

export type Catalog = ApiResponse<'get', '/sync/templates'>;
export type TemplateSummary = Catalog['templates'][number];
export type Coworker = Catalog['coworkers'][number];

export type FormDetail = Schemas['FormDetail'];
export type Origin = Schemas['Origin'];
export type AuditEntryInput = Schemas['AuditEntryInput'];
export type AuditEntry = FormDetail['auditEntries'][number];
export type FormEvent = FormDetail['events'][number];
