/** Replaces the response to a request. `forward` sends the request to the real server. */
type Fault = (forward: () => Promise<Response>, init?: RequestInit) => Promise<Response>;

const realFetch = globalThis.fetch;

/** Applies `fault` to every request whose URL contains `urlPart`, until `clearFaults`. */
export function injectFault(urlPart: string, fault: Fault): void {
  globalThis.fetch = (input: RequestInfo | URL, init?: RequestInit) => {
    const forwardRequest = (): Promise<Response> => realFetch(input, init);
    return String(input).includes(urlPart) ? fault(forwardRequest, init) : forwardRequest();
  };
}

export function clearFaults(): void {
  globalThis.fetch = realFetch;
}

export const dropRequest: Fault = () => Promise.reject(new TypeError('Network request failed'));

/** The server processes the request, but the client receives a network error. */
export const dropResponse: Fault = (forward) => forward().then(() => dropRequest(forward));

/** Resolves once the server has responded to `urlPart`, with a function that delivers the response. */
export function holdNextResponse(urlPart: string): Promise<() => void> {
  return new Promise((onResponse) => {
    injectFault(urlPart, async (forward) => {
      clearFaults();
      const response = await forward();
      await new Promise<void>((deliverResponse) => onResponse(deliverResponse));
      return response;
    });
  });
}
