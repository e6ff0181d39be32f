import { create, type AxiosRequestConfig } from "axios";

export interface Limits {
  milliseconds: number;
  bytes: number;
}

// Phones would keep and return a server's cookies by default, and a cookie is an identifier.
const client = create({ withCredentials: false, responseType: "text" });

/** One deadline covers the headers and the body, so a reply that only drips also ends. */
export async function getJson(
  limits: Limits,
  url: string,
  config: AxiosRequestConfig,
): Promise<unknown> {
  const request = new AbortController();
  const timer = setTimeout(() => request.abort(), limits.milliseconds);
  try {
    const { data } = await client.get<string>(url, {
      ...config,
      signal: request.signal,
      // XMLHttpRequest ignores axios's own size limit.
      onDownloadProgress: ({ loaded }) => loaded > limits.bytes && request.abort(),
    });
    if (data.length > limits.bytes) throw new Error("The reply is too large");
    return JSON.parse(data);
  } finally {
    clearTimeout(timer);
  }
}
