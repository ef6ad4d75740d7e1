import type { DocumentFile } from '../../platform/PlatformAdapters';
import type { paths } from '../../types/api';

export type HttpMethod = 'get' | 'post' | 'put' | 'patch' | 'delete';

export type ApiPath<Method extends HttpMethod> = {
  [Path in keyof paths]: paths[Path] extends Record<Method, object> ? Path : never;
}[keyof paths];

type Operation<Method extends HttpMethod, Path extends keyof paths> = paths[Path][Method];

type ParameterOptions<Op> = Op extends { parameters: infer Parameters }
  ? Omit<Parameters, 'header' | 'cookie'>
  : never;

type BodyOptions<Op> = Op extends { requestBody: { content: { 'application/json': infer Body } } }
  ? { body: Body }
  : { body?: never };

interface TransferOptions {
  signal?: AbortSignal;
  /** Overrides the 30-second timeout, for a large import or export. */
  timeoutMs?: number;
}

type JsonOptions<Op> = ParameterOptions<Op> & BodyOptions<Op> & TransferOptions;

type UploadOptions<Op> = ParameterOptions<Op> &
  TransferOptions & { bytes: Uint8Array; contentType: string };

/** Makes the options argument optional when it has no required property. */
type OptionsArgument<Options> = object extends Options ? [options?: Options] : [options: Options];

type JsonContent<Response> = Response extends { content: { 'application/json': infer Body } }
  ? Body
  : void;

type SuccessBody<Op> = Op extends { responses: infer Responses }
  ? JsonContent<Responses[keyof Responses & (200 | 201 | 202 | 204)]>
  : never;

export type ApiResponse<Method extends HttpMethod, Path extends keyof paths> = SuccessBody<
  Operation<Method, Path>
>;

type JsonRequest<Method extends HttpMethod> = <Path extends ApiPath<Method>>(
  path: Path,
  ...options: OptionsArgument<JsonOptions<Operation<Method, Path>>>
) => Promise<ApiResponse<Method, Path>>;

type DownloadRequest<Method extends HttpMethod> = <Path extends ApiPath<Method>>(
  path: Path,
  ...options: OptionsArgument<JsonOptions<Operation<Method, Path>>>
) => Promise<DocumentFile>;

type UploadRequest<Method extends HttpMethod> = <Path extends ApiPath<Method>>(
  path: Path,
  options: UploadOptions<Operation<Method, Path>>,
) => Promise<ApiResponse<Method, Path>>;

/** Every method rejects with an `ApiError`. */
export interface ApiClient {
  get: JsonRequest<'get'>;
  post: JsonRequest<'post'>;
  put: JsonRequest<'put'>;
  patch: JsonRequest<'patch'>;
  delete: JsonRequest<'delete'>;
  /** GET of a file. */
  download: DownloadRequest<'get'>;
  /** POST of JSON that responds with a file. */
  downloadWithPost: DownloadRequest<'post'>;
  /** POST of raw bytes. */
  upload: UploadRequest<'post'>;
  /** PUT of raw bytes. */
  uploadWithPut: UploadRequest<'put'>;
}
