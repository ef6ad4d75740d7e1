import axios, { AxiosError, type AxiosAdapter, type InternalAxiosRequestConfig } from 'axios';

export type FetchHandler = (request: Request) => Response | Promise<Response>;

async function callHandler(
  handler: FetchHandler,
  config: InternalAxiosRequestConfig,
): ReturnType<AxiosAdapter> {
  const headers = config.headers.toJSON(true) as Record<string, string>;
  const response = await handler(
    new Request(axios.getUri(config), {
      method: config.method?.toUpperCase(),
      headers,
      body: config.data,
    }),
  );
  if (response.type === 'error') {
    throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
  }
  return {
    config,
    data: await (config.responseType === 'arraybuffer' ? response.arrayBuffer() : response.text()),
    status: response.status,
    statusText: response.statusText,
    headers: Object.fromEntries(response.headers),
  };
}

/** Lets axios call a fetch handler in process. `Response.error()` is a dropped connection. */
export function createFetchAdapter(handler: FetchHandler): AxiosAdapter {
  return config =>
    new Promise((resolve, reject) => {
      const cancel = (): void => fail(new axios.CanceledError(undefined, config));
      const timer = setTimeout(
        () => fail(new AxiosError('Timeout exceeded', AxiosError.ETIMEDOUT, config)),
        config.timeout,
      );
      function cleanUp(): void {
        clearTimeout(timer);
        config.signal?.removeEventListener?.('abort', cancel);
      }
      function fail(error: unknown): void {
        cleanUp();
        reject(error);
      }
      config.signal?.addEventListener?.('abort', cancel);
      callHandler(handler, config).then(resolve, reject).finally(cleanUp);
    });
}
