// The sounds that a reminder can make.
export const TONES = ['zvono', 'melodija'] as const;
export const SOUNDS = ['system', ...TONES, 'silent'] as const;

export type Tone = (typeof TONES)[number];
export type Sound = (typeof SOUNDS)[number];

export const toneFile = (tone: Tone): string => `${tone}.wav`;
