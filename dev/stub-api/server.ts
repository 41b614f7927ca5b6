import { once } from "node:events";
import { createServer, type IncomingMessage, type ServerResponse } from "node:http";
import type { AddressInfo } from "node:net";
import { unescape } from "node:querystring";
// Unlike the globals, these are unaffected by Jest's fake timers and Expo's polyfills.
import { clearTimeout, setTimeout } from "node:timers";
import { URL } from "node:url";
import type { Series } from "../../src/modules/api/types";
import { getResponseBody, HttpError } from "./routes";
import { buildSeriesByKey } from "./series";

const HOST = "127.0.0.1";
const SOURCE_NAME = "Sample data, not ECB figures";

interface Fault {
  /** Limits the fault to requests whose path starts with this prefix. */
  path?: string;
  status?: number;
  delayMs?: number;
}

export interface StubApi {
  url: string;
  /** The decoded path and query of each API request, in order of arrival. */
  requests: string[];
  setFault(fault: Fault | null): void;
  /** Adds series, or replaces those with the same key. */
  setSeries(seriesList: Series[]): void;
  /** Restores the initial series, and clears the fault and the requests. */
  reset(): void;
  close(): Promise<void>;
}

interface State {
  fetchedAt: string;
  seriesByKey: Map<string, Series>;
  fault: Fault | null;
  requests: string[];
}

function sendJson(response: ServerResponse, status: number, body: object): void {
  response.writeHead(status, { "Content-Type": "application/json", "Access-Control-Allow-Origin": "*" });
  response.end(JSON.stringify(body));
}

function sendData(state: State, url: URL, response: ServerResponse): void {
  try {
    const body = getResponseBody([...state.seriesByKey.values()], url);
    sendJson(response, 200, { ...body, sourceName: SOURCE_NAME, fetchedAt: state.fetchedAt });
  } catch (error) {
    sendJson(response, error instanceof HttpError ? error.status : 500, { detail: (error as Error).message });
  }
}

function handleRequest(state: State, request: IncomingMessage, response: ServerResponse): void {
  const url = new URL(`http://${HOST}${request.url}`);
  if (request.method === "PUT" && url.pathname === "/fault") {
    const { path, status = 0, delayMs = 0 } = Object.fromEntries(url.searchParams);
    state.fault = { path, status: Number(status), delayMs: Number(delayMs) };
    return sendJson(response, 200, state.fault);
  }
  state.requests.push(unescape(url.pathname + url.search));
  const { status, delayMs }: Fault = state.fault && url.pathname.startsWith(state.fault.path ?? "") ? state.fault : {};
  const timer = setTimeout(() => {
    if (status) sendJson(response, status, { detail: `injected fault with status ${status}` });
    else sendData(state, url, response);
  }, delayMs);
  response.on("close", () => clearTimeout(timer));
}

/** Serves fixed responses on loopback. Series end just before `now`; port 0 selects a free port. */
export async function startStubApi({ now = Date.now(), port = 0 } = {}): Promise<StubApi> {
  const initialSeries = buildSeriesByKey(now);
  const fetchedAt = new Date(now).toISOString();
  const state: State = { fetchedAt, seriesByKey: new Map(initialSeries), fault: null, requests: [] };
  const server = createServer((request, response) => handleRequest(state, request, response));
  await once(server.listen(port, HOST), "listening");

  return {
    url: `http://${HOST}:${(server.address() as AddressInfo).port}`,
    requests: state.requests,
    setFault(fault) {
      state.fault = fault;
    },
    setSeries(seriesList) {
      for (const series of seriesList) state.seriesByKey.set(series.key, series);
    },
    reset() {
      state.seriesByKey = new Map(initialSeries);
      state.fault = null;
      state.requests.length = 0;
    },
    async close() {
      server.close().closeAllConnections();
      await once(server, "close");
    },
  };
}
