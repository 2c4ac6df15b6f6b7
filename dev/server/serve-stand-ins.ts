import type { IncomingMessage, ServerResponse } from 'node:http';

import { memoize } from 'es-toolkit';

import { COMMUNITY_PATH, VOICE_PATH, voiceRequestSchema } from './stand-in-api';
import { synthesizeSpeech } from './synthesize-speech';

type Middleware = (request: IncomingMessage, response: ServerResponse, next: () => void) => void;

const COMMUNITY_PAGE = `<!doctype html>
<meta name="viewport" content="width=device-width">
<title>Dengke community</title>
<body style="font-family: system-ui; margin: 2rem">
<h1>Dengke community</h1>
<p>A release opens the chat community at <code>EXPO_PUBLIC_COMMUNITY_URL</code> here.</p>`;

const getSpeech = memoize(async (json: string) => synthesizeSpeech(voiceRequestSchema.parse(JSON.parse(json))));

/** Adds the stand-in voice and community page to Metro's server, so they are reachable wherever the bundle is. */
export function serveStandIns(metroMiddleware: Middleware): Middleware {
  return (request, response, next) => {
    const { pathname, searchParams } = new URL(request.url ?? '/', 'http://localhost');
    if (pathname === VOICE_PATH) {
      getSpeech(searchParams.get('utterance') ?? '').then(
        (audio) => response.writeHead(200, { 'Content-Type': 'audio/wav', 'Content-Length': audio.length }).end(audio),
        (error: Error) => response.writeHead(400, { 'Content-Type': 'text/plain' }).end(error.message),
      );
    } else if (pathname === COMMUNITY_PATH) {
      response.writeHead(200, { 'Content-Type': 'text/html; charset=utf-8' }).end(COMMUNITY_PAGE);
    } else {
      metroMiddleware(request, response, next);
    }
  };
}
