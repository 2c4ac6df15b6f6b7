import { z } from 'zod';

/** `functions/.env.demo-dengke` names the same port. */
export const MODEL_SERVER_PORT = 8787;

export const modelModeSchema = z.enum([
  'normal',
  'slow',
  'failing',
  'malformed',
  'rate-limited',
  'refusing',
  'out-of-range',
]);
export type ModelMode = z.infer<typeof modelModeSchema>;

/** With `text`, the mode applies only to that answer, so tests that run in parallel do not affect each other. */
export const modeChangeSchema = z.object({ mode: modelModeSchema, text: z.string().optional() });

export async function setModelMode(host: string, change: z.infer<typeof modeChangeSchema>): Promise<void> {
  await postJson(host, '/mode', change);
}

/** Returns how many completions have been requested for the answer `text`. */
export async function getModelRequestCount(host: string, text: string): Promise<number> {
  return z.number().parse(await postJson(host, '/request-count', { text }));
}

async function postJson(host: string, path: string, body: object): Promise<unknown> {
  const response = await fetch(`http://${host}:${MODEL_SERVER_PORT}${path}`, {
    method: 'POST',
    body: JSON.stringify(body),
  });
  if (!response.ok) {
    throw new Error(`POST ${path} to the stand-in model returned status ${response.status}`);
  }
  return response.json();
}
