import { create, isAxiosError, type AxiosInstance } from "axios";

const REQUEST_TIMEOUT_MS = 15_000;

export type RequestFailure = { reason: "offline" | "unavailable" | "no_data" } | { reason: "invalid"; detail: string };

export function createApiClient(apiUrl: string): AxiosInstance {
  return create({
    baseURL: apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
    // A captive portal answers 200 with HTML, which must fail instead of being cached.
    responseType: "json",
    transitional: { silentJSONParsing: false },
  });
}

export function classifyRequestError(error: unknown): RequestFailure {
  const response = isAxiosError<{ detail: string }>(error) ? error.response : undefined;
  switch (response?.status) {
    case 404:
      return { reason: "no_data" };
    case 422:
      return { reason: "invalid", detail: response.data.detail };
    default:
      return { reason: "unavailable" };
  }
}
