import { MINUTE_MS } from '@core/time/durations'

import { runSoak } from '@tests/support/soak/run-soak'

const SEEDS = process.env.SOAK_SEEDS.split(',').map(Number)

jest.setTimeout(15 * MINUTE_MS)

function printProgress(queuedCount) {
	if (queuedCount % 100 === 0)
		process.stdout.write(
			`${queuedCount} messages queued after ${Math.round(process.uptime())} s\n`
		)
}

it.each(SEEDS)(
	'soak with seed %d: 1,000 messages among 10 clients arrive once, in order and for exactly their readers',
	async seed => {
		// The server logs each transient failure, which a client then retries.
		jest.spyOn(console, 'error').mockImplementation()

		const result = await runSoak(
			{
				seed,
				clientCount: 10,
				messageCount: 1000,
				eventCounts: {
					dropConnections: 40,
					loseWriteResponses: 30,
					loseAllResponses: 30,
					refuseConnections: 15,
					enableAirplaneMode: 15,
					restartApp: 20,
					changeDevice: 2,
					addGroupMember: 10,
					removeGroupMember: 10
				}
			},
			printProgress
		)

		console.info({ seed, ...result })
		expect(result.queuedCount).toBe(1000)
	}
)
