import { phone } from "./phone";

/** Stands where the phone's networking would be. It opens no socket. */
export class PhoneRequest extends EventTarget {
  onloadend = null;
  headers = {};
  // React Native's default, unlike a browser's.
  withCredentials = true;

  open(method, url) {
    Object.assign(this, { method, url });
  }

  setRequestHeader(name, value) {
    this.headers[name] = value;
  }

  abort() {
    this.onabort?.();
  }

  async send(body) {
    const { method, url, headers, withCredentials } = this;
    phone.requests.push({ method, url, headers, withCredentials, body });
    const address = new URL(url);
    const reply = await (phone.isConnected && phone.hosts[address.origin]?.(address));
    if (!reply) return this.onerror();
    this.status = reply.status ?? 200;
    this.responseText = typeof reply.body === "string" ? reply.body : JSON.stringify(reply.body);
    this.onloadend();
  }
}

export async function phoneFetch(url) {
  phone.requests.push({ url: String(url) });
  throw new TypeError("Network request failed");
}
