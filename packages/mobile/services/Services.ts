import type { Billing } from "./Billing";

/** Everything outside the JavaScript runtime that an entry point hands to the app. */
export interface Services {
  /** The API's base address, without a trailing slash. */
  apiUrl: string;
  fetch: (request: Request) => Promise<Response>;
  WebSocket: typeof WebSocket;
  billing: Billing;
}
