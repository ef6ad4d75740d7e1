import { httpClient, type HttpRequest, type HttpResponse } from './http';
import type { DriveContext } from './types';

/** Sends an authorised request, and repeats it once with a refreshed token after a 401. */
export async function requestDrive(
  { connection, signal }: DriveContext,
  request: HttpRequest,
): Promise<HttpResponse> {
  const sendRequest = (accessToken: string): Promise<HttpResponse> =>
    httpClient.request({
      ...request,
      baseURL: connection.apiUrl,
      signal,
      headers: { ...request.headers, Authorization: `Bearer ${accessToken}` },
    });
  const accessToken = await connection.getAccessToken();
  const response = await sendRequest(accessToken);
  return response.status === 401
    ? sendRequest(await connection.getAccessToken(accessToken))
    : response;
}
