import { AxiosError, create as createAxiosInstance } from 'axios';

/** A response function that answers with a problem. */
export function rejectWith(status, code, fields = {}) {
  return () => Promise.reject({ status, code, detail: code, ...fields });
}

/** Answers the app's HTTP requests. A route without a response gets a 501. */
export function createFakeApi(isOnline) {
  const responses = new Map();
  const requests = [];

  async function handleRequest(config) {
    if (!isOnline()) throw new AxiosError('Network Error', 'ERR_NETWORK');

    const route = `${config.method.toUpperCase()} ${config.url}`;
    const body = typeof config.data === 'string' ? JSON.parse(config.data) : config.data;
    const request = { ...config, route, body, params: config.params ?? {} };
    const response = responses.has(route) ? responses.get(route) : rejectWith(501, 'no_response');
    requests.push(request);
    try {
      const data = typeof response === 'function' ? await response(request) : response;
      return { status: 200, data: JSON.stringify(data ?? null), headers: {}, config };
    } catch (problem) {
      throw new AxiosError(problem.code, 'ERR_BAD_RESPONSE', config, null, {
        status: problem.status,
        data: problem,
        headers: {},
      });
    }
  }

  return {
    createHttpClient: (defaults) => createAxiosInstance({ ...defaults, adapter: handleRequest }),
    /** `route` is a method and a path. `response` is a body, or a function of the request. */
    setResponse: (route, response) => responses.set(route, response),
    listRequests: (route) => requests.filter((request) => request.route === route),
  };
}
