export type Ports = { server: number; mock: number; metro: number };

export const DEV_PORTS: Ports = { server: 8000, mock: 8787, metro: 8081 };

/** Playwright starts its own processes, so it never reaches a real provider through `npm run dev`. */
export const TEST_PORTS: Ports = { server: 8010, mock: 8797, metro: 8091 };
