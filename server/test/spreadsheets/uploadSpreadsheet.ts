import { getSuccessBody } from '../support/testClient';

/** Uploads CSV text or XLSX bytes and returns the `spreadsheet` property of an import request. */
export async function uploadSpreadsheet(user, content) {
  const { id } = await getSuccessBody(
    user.post('/spreadsheets?fileName=upload.csv', Buffer.from(content)),
  );
  return { uploadId: id };
}

export async function createLookupList(user, name, content) {
  return getSuccessBody(
    user.post('/lookup-lists', { name, spreadsheet: await uploadSpreadsheet(user, content) }),
  );
}
