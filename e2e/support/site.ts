export const SITE_PORT = Number(process.env.E2E_PORT ?? 8110);
export const SITE_URL = `http://127.0.0.1:${SITE_PORT}`;
