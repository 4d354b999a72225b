import {AxiosError} from 'axios';
import {RequestRefusedError, translateApiError} from './apiError.ts';

function translateResponse(status, data) {
  return translateApiError(new AxiosError('Request failed', undefined, {}, null, {status, data}));
}

test.each([403, 404])("treats a proxy's %i page as an outage", status => {
  expect(translateResponse(status, '<html>Error</html>').code).toBe('serverUnavailable');
});

test("treats a proxy's 413 page as a refusal", () => {
  expect(translateResponse(413, '<html>Error</html>')).toBeInstanceOf(RequestRefusedError);
});

test("keeps the code of the server's own 404", () => {
  expect(translateResponse(404, {code: 'notFound', message: 'No such document', details: {}}).code).toBe('notFound');
});
