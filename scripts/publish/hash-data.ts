import { createHash } from 'node:crypto';

export function hashData(data: string | Buffer): string {
  return createHash('sha256').update(data).digest('hex').slice(0, 16);
}
