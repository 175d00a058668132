import { enableNetwork } from 'firebase/firestore'

import { MINUTE_MS } from '@core/time/durations'

import { createFakeNetworkMonitor } from '@dev/fakes/fake-network-monitor'

import { monitorConnection } from './connection.service'

jest.mock('firebase/firestore', () => ({ disableNetwork: jest.fn(), enableNetwork: jest.fn() }))

it.each([
	[2, { isNetworkConnected: true, isServerReachable: false }],
	[0, { isNetworkConnected: true, isServerReachable: true }],
	[0, { isNetworkConnected: false, isServerReachable: false }]
])("restarts Firestore's streams %d times a minute in the state %j", (restartCount, state) => {
	jest.useFakeTimers()
	enableNetwork.mockClear()
	monitorConnection(createFakeNetworkMonitor(), {}, new AbortController().signal).setState(state)

	jest.advanceTimersByTime(MINUTE_MS)

	expect(enableNetwork).toHaveBeenCalledTimes(restartCount)
})
