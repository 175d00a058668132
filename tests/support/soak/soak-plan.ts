import fc from 'fast-check'

import type { SoakEventName } from './soak-events'

export interface SoakOptions {
	seed: number
	clientCount: number
	/** A shooter counts once. */
	messageCount: number
	eventCounts: Record<SoakEventName, number>
}

export interface SoakStep {
	senderIndex: number
	destination: 'direct' | 'shooter' | 'permanentGroup' | 'temporaryGroup'
	/** Distances from `senderIndex`. A direct message uses the first. */
	recipientOffsets: number[]
	hasImage: boolean
	/** Happens as soon as the message is queued. */
	eventName: SoakEventName | null
}

const SHOOTER_RECIPIENT_COUNT = 3
// More shooters than this would reach a member's daily limit.
const DESTINATION_CYCLE = [
	'shooter',
	...Array(5).fill(['direct', 'permanentGroup', 'temporaryGroup']).flat()
]
// It has no factor in common with the cycle's length, so every destination gets images.
const IMAGE_INTERVAL = 13

function chooseDistinctIntegers(min: number, max: number, count: number) {
	const integers = Array.from({ length: max - min + 1 }, (_, index) => min + index)
	return fc.shuffledSubarray(integers, { minLength: count, maxLength: count })
}

/** The seed fixes the steps. How their requests interleave differs from run to run. */
export function planSoak({ seed, clientCount, messageCount, eventCounts }: SoakOptions) {
	const eventNames = Object.entries(eventCounts).flatMap(([name, count]) =>
		Array(count).fill(name)
	)
	const message = fc.record({
		senderIndex: fc.nat(clientCount - 1),
		recipientOffsets: chooseDistinctIntegers(1, clientCount - 1, SHOOTER_RECIPIENT_COUNT)
	})
	const [[messages, eventIndexes]] = fc.sample(
		fc.tuple(
			fc.array(message, { minLength: messageCount, maxLength: messageCount }),
			chooseDistinctIntegers(0, messageCount - 1, eventNames.length)
		),
		{ seed, numRuns: 1, unbiased: true }
	)
	return messages.map((step, index): SoakStep => ({
		...step,
		destination: DESTINATION_CYCLE[index % DESTINATION_CYCLE.length],
		hasImage: index % IMAGE_INTERVAL === 0,
		eventName: eventNames[eventIndexes.indexOf(index)] ?? null
	}))
}
