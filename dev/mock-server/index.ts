/** Plays the AI provider for Django, or the whole API for the app. It keeps no state. */
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import { text as readText } from 'node:stream/consumers';

import {
  CHAT_COMPLETIONS_PROTOCOL,
  FREE_ENTITLEMENT,
  RUN_PROTOCOL,
  type Protocol,
} from './protocols';
import { SCENARIOS } from './scenarios';
import { streamAnswer } from './stream';

const PORT = Number(process.env.MOCK_PORT ?? 8787);
const URL_PATTERN = /^(?:\/scenario\/([^/]+))?([^?]*)/;

const STREAM_ROUTES: Record<string, Protocol> = {
  'POST /v1/chat/completions': CHAT_COMPLETIONS_PROTOCOL,
  'POST /v1/runs': RUN_PROTOCOL,
};

const JSON_ROUTES: Record<string, { status: number; body: object }> = {
  'GET /healthz': { status: 200, body: { status: 'ok', database: 'ok' } },
  'POST /v1/devices': { status: 201, body: { token: 'mock-device-token' } },
  'GET /v1/entitlement': { status: 200, body: FREE_ENTITLEMENT },
};

function sendJson(response: ServerResponse, status: number, body: object): void {
  response.writeHead(status, { 'Content-Type': 'application/json' }).end(JSON.stringify(body));
}

async function handleRequest(request: IncomingMessage, response: ServerResponse): Promise<void> {
  response.setHeader('Access-Control-Allow-Origin', '*');
  if (request.method === 'OPTIONS') {
    const requestedHeaders = request.headers['access-control-request-headers'] ?? '';
    response.writeHead(204, { 'Access-Control-Allow-Headers': requestedHeaders }).end();
    return;
  }

  const [, scenarioName = 'ok', path] = URL_PATTERN.exec(request.url ?? '') ?? [];
  const route = `${request.method} ${path}`;
  const scenario = SCENARIOS[scenarioName];
  const protocol = STREAM_ROUTES[route];
  const jsonRoute = JSON_ROUTES[route];

  if (scenario && jsonRoute) {
    sendJson(response, jsonRoute.status, jsonRoute.body);
  } else if (!scenario || !protocol) {
    sendJson(response, 404, { error: { code: 'not_found' } });
  } else if (scenario.httpError) {
    sendJson(response, scenario.httpError.status, { error: { code: scenario.httpError.code } });
  } else {
    await streamAnswer(response, { json: await readText(request), protocol, scenario });
  }
}

createServer((request, response) => {
  handleRequest(request, response).catch((error: unknown) => {
    process.stderr.write(`${error instanceof Error ? error.stack : String(error)}\n`);
    sendJson(response, 500, { error: { code: 'server_error' } });
  });
}).listen(PORT, () => process.stdout.write(`Mock server listening on port ${PORT}\n`));
