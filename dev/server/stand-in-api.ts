import { z } from 'zod';

import { speechLineSchema } from '@/domain/content/exercise';

export const VOICE_PATH = '/stand-ins/voice.wav';
export const COMMUNITY_PATH = '/stand-ins/community';

/** The `utterance` parameter of `GET VOICE_PATH`, as JSON. */
export const voiceRequestSchema = z.object({
  pinyin: z.array(z.string()),
  speaker: speechLineSchema.shape.speaker,
  rate: z.number().min(0.1).max(3),
});
export type VoiceRequest = z.infer<typeof voiceRequestSchema>;
