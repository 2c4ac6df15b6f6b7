import { z } from 'zod';

export const mockSittingSchema = z.object({ id: z.string() });
