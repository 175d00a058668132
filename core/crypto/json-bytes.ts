import type { z } from 'zod'

const textEncoder = new TextEncoder()
const textDecoder = new TextDecoder()

export function encodeJson(value: unknown): Uint8Array {
	return textEncoder.encode(JSON.stringify(value))
}

/** Returns null when `bytes` are not JSON that satisfies `schema`. */
export function decodeJson<Value>(bytes: Uint8Array, schema: z.ZodType<Value>): Value | null {
	try {
		return schema.parse(JSON.parse(textDecoder.decode(bytes)))
	} catch {
		return null
	}
}
