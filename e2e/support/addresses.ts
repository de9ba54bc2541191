export const SERVER_PORT = Number(process.env.E2E_PORT ?? 4100);
export const PREVIEW_PORT = SERVER_PORT + 2;
export const SERVER_URL = `http://localhost:${SERVER_PORT}`;
export const CONTROL_URL = `http://127.0.0.1:${SERVER_PORT + 1}`;
