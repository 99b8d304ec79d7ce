export interface Reply {
  status: number;
  headers: Headers;
  body: unknown;
}

type HeaderValues = Record<string, string>;

export function httpClient(baseUrl: string, token?: string) {
  async function send(
    method: string,
    path: string,
    body?: unknown,
    headers?: HeaderValues,
  ): Promise<Reply> {
    const reply = await fetch(baseUrl + path, {
      method,
      headers: {
        'Content-Type': 'application/json',
        ...(token && {Authorization: `Bearer ${token}`}),
        ...headers,
      },
      body: typeof body === 'string' ? body : JSON.stringify(body),
    });
    const text = await reply.text();
    return {
      status: reply.status,
      headers: reply.headers,
      body: text ? (JSON.parse(text) as unknown) : undefined,
    };
  }

  const sender =
    (method: string) =>
    (path: string, body?: unknown, headers?: HeaderValues) =>
      send(method, path, body, headers);

  return {
    send,
    get: sender('GET'),
    post: sender('POST'),
    put: sender('PUT'),
    patch: sender('PATCH'),
    delete: sender('DELETE'),
    read: async (path: string) => (await send('GET', path)).body,
    vote: (spot: {id: string}, value: string) =>
      send('PUT', `/spots/${spot.id}/vote`, {value}),
  };
}
