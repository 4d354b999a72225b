export interface TestResponse {
  status: number;
  headers: Headers;
  /** Parsed JSON, or a Buffer for any other content. */
  body: unknown;
}

/** Sends a Buffer as bytes, URLSearchParams as a form and any other `body` as JSON. No status makes it throw. */
export async function sendRequest(
  method: string,
  url: string,
  headers: Record<string, string> = {},
  body?: unknown,
): Promise<TestResponse> {
  const isEncoded = body instanceof Uint8Array || body instanceof URLSearchParams;
  const response = await fetch(url, {
    method: method.toUpperCase(),
    headers: isEncoded ? headers : {'Content-Type': 'application/json', ...headers},
    body: isEncoded ? (body as BodyInit) : JSON.stringify(body),
  });
  const content = Buffer.from(await response.arrayBuffer());
  const isJson = response.headers.get('Content-Type')?.includes('json');
  return {status: response.status, headers: response.headers, body: isJson ? JSON.parse(content.toString()) : content};
}
