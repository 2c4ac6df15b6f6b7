import { once } from 'node:events';
import { createServer, type IncomingMessage } from 'node:http';
import { json } from 'node:stream/consumers';
import { setTimeout } from 'node:timers/promises';

import { mapValues } from 'es-toolkit';
import { z } from 'zod';

import { modelInputSchema, type ModelInput } from '@/functions/src/grading/prompt';

import { imitateReview } from './imitate-review';
import { modeChangeSchema, MODEL_SERVER_PORT, type ModelMode } from './model-api';

/** Long enough for the pending state to be seen. */
const NORMAL_DELAY_MS = 600;
/** Longer than both the function and the app wait. */
const SLOW_DELAY_MS = 25_000;
const CORS_HEADERS = { 'access-control-allow-origin': '*', 'access-control-allow-headers': 'content-type' };

const completionRequestSchema = z.object({ messages: z.array(z.object({ content: z.string() })) });

type Reply = { status: number; body: unknown };

/** Serves the chat completions endpoint that `gradeWriting` calls, and the controls of `model-api.ts`. */
export async function startModelServer(port = MODEL_SERVER_PORT): Promise<{ close(): Promise<void> }> {
  const modesByText = new Map<string, ModelMode>();
  const requestCountsByText = new Map<string, number>();
  let defaultMode: ModelMode = 'normal';

  async function complete(body: unknown): Promise<Reply> {
    const { messages } = completionRequestSchema.parse(body);
    const input = modelInputSchema.parse(JSON.parse(messages.at(-1)?.content ?? ''));
    const text = input.learnerAnswer;
    const mode = modesByText.get(text) ?? defaultMode;
    requestCountsByText.set(text, (requestCountsByText.get(text) ?? 0) + 1);
    await setTimeout(mode === 'slow' ? SLOW_DELAY_MS : NORMAL_DELAY_MS, undefined, { ref: false });
    return createReply(mode, input);
  }

  function changeMode(body: unknown): Reply {
    const { mode, text } = modeChangeSchema.parse(body);
    if (text === undefined) {
      defaultMode = mode;
    } else {
      modesByText.set(text, mode);
    }
    return { status: 200, body: { mode } };
  }

  async function routeRequest(request: IncomingMessage): Promise<Reply> {
    switch (`${request.method} ${request.url}`) {
      case 'POST /v1/chat/completions':
        return complete(await json(request));
      case 'POST /mode':
        return changeMode(await json(request));
      case 'OPTIONS /mode':
      case 'GET /mode':
        return { status: 200, body: { mode: defaultMode } };
      case 'POST /request-count': {
        const { text } = z.object({ text: z.string() }).parse(await json(request));
        return { status: 200, body: requestCountsByText.get(text) ?? 0 };
      }
      default:
        return createErrorReply(404, `No route matches ${request.method} ${request.url}`);
    }
  }

  const server = createServer(async (request, response) => {
    const { status, body } = await routeRequest(request).catch((error) => createErrorReply(400, String(error)));
    response.writeHead(status, { 'content-type': 'application/json', ...CORS_HEADERS }).end(JSON.stringify(body));
  });
  await once(server.listen(port, '127.0.0.1'), 'listening');
  return {
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}

function createReply(mode: ModelMode, input: ModelInput): Reply {
  const review = imitateReview(input);
  switch (mode) {
    case 'normal':
    case 'slow':
      return createCompletionReply(JSON.stringify(review));
    case 'failing':
      return createErrorReply(500, 'The stand-in model is in mode "failing"');
    case 'rate-limited':
      return createErrorReply(429, 'The stand-in model is in mode "rate-limited"');
    case 'malformed':
      return createCompletionReply('{"marks": {');
    case 'refusing':
      return createCompletionReply(null, 'The stand-in model is in mode "refusing"');
    case 'out-of-range': {
      const marks = mapValues(review.marks, (mark) => ({ ...mark, points: 101 }));
      return createCompletionReply(JSON.stringify({ ...review, marks }));
    }
  }
}

function createCompletionReply(content: string | null, refusal: string | null = null): Reply {
  const choices = [{ index: 0, finish_reason: 'stop', message: { role: 'assistant', content, refusal } }];
  return { status: 200, body: { id: 'stand-in', object: 'chat.completion', created: 0, model: 'stand-in', choices } };
}

function createErrorReply(status: number, message: string): Reply {
  return { status, body: { error: { message } } };
}
