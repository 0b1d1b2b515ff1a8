/** A multipart body from file contents by name. */
export function formOf(files) {
  const form = new FormData();
  for (const [name, bytes] of Object.entries(files)) form.append("file", new Blob([bytes]), name);
  return form;
}

/** Calls an app's routes in the same process. `send` gives any reply; the rest throw on a refusal. */
export function apiClient(app, token) {
  const send = (method, url, payload, headers) =>
    app.inject({
      method,
      url,
      payload,
      headers: { ...(token && { authorization: `Bearer ${token}` }), ...headers },
    });

  async function call(method, url, payload) {
    const reply = await send(method, url, payload);
    if (reply.statusCode >= 300) {
      throw Object.assign(
        new Error(`${method} ${url}: ${reply.body}`),
        { status: reply.statusCode },
        reply.json(),
      );
    }
    return reply.json();
  }

  return {
    token,
    send,
    get: (url, query) => call("GET", query ? `${url}?${new URLSearchParams(query)}` : url),
    post: (url, body = {}) => call("POST", url, body),
    put: (url, body) => call("PUT", url, body),
    delete: (url) => call("DELETE", url),
    upload: (kind, bytes) => call("POST", `/files?kind=${kind}`, formOf({ upload: bytes })),
  };
}
