import type { ColorToken } from './colors'

/** The token that draws text and icons of each tone. */
export const TONE_TOKENS = {
	primary: 'primaryText',
	success: 'success',
	warning: 'warning',
	danger: 'danger',
	info: 'info',
	neutral: 'foregroundMuted'
} as const satisfies Record<string, ColorToken>

export type Tone = keyof typeof TONE_TOKENS

export const TONE_TEXT_CLASSES: Record<Tone, string> = {
	primary: 'text-primary-text',
	success: 'text-success',
	warning: 'text-warning',
	danger: 'text-danger',
	info: 'text-info',
	neutral: 'text-foreground-muted'
}

export const TONE_TINT_CLASSES: Record<Tone, string> = {
	primary: 'bg-primary-text/12',
	success: 'bg-success/12',
	warning: 'bg-warning/12',
	danger: 'bg-danger/12',
	info: 'bg-info/12',
	neutral: 'bg-foreground-muted/12'
}

export const TONE_FILL_CLASSES: Record<Tone, string> = {
	primary: 'bg-primary-text',
	success: 'bg-success',
	warning: 'bg-warning',
	danger: 'bg-danger',
	info: 'bg-info',
	neutral: 'bg-foreground-muted'
}

const SEEDED_TONES: Tone[] = ['primary', 'success', 'warning', 'danger', 'info']
const HASH_MODULUS = 65_521

/** Returns the same tone for the same `seed`, on every device. */
export function getSeededTone(seed: string): Tone {
	let hash = 0
	for (const character of seed) {
		hash = (hash * 31 + character.charCodeAt(0)) % HASH_MODULUS
	}
	return SEEDED_TONES[hash % SEEDED_TONES.length] ?? 'primary'
}
