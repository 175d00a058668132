import { runSoak } from '@tests/support/soak/run-soak'

it('soak: 40 messages among 4 clients arrive once, in order and for exactly their readers', async () => {
	// The server logs each transient failure, which a client then retries.
	jest.spyOn(console, 'error').mockImplementation()

	const result = runSoak({
		seed: 1,
		clientCount: 4,
		messageCount: 40,
		eventCounts: {
			dropConnections: 2,
			loseWriteResponses: 2,
			loseAllResponses: 1,
			refuseConnections: 1,
			enableAirplaneMode: 1,
			restartApp: 2,
			changeDevice: 1,
			addGroupMember: 1,
			removeGroupMember: 1
		}
	})

	await expect(result).resolves.toMatchObject({ queuedCount: 40 })
})
