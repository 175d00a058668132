import { enableNetwork, onSnapshot } from 'firebase/firestore'

import { MINUTE_MS } from '@core/time/durations'

import { createFakeNetworkMonitor } from '@dev/fakes/fake-network-monitor'

import { monitorConnection } from './connection.service'
import { observeDocument } from './firestore-streams'

jest.mock('firebase/firestore', () => ({
	disableNetwork: jest.fn(),
	enableNetwork: jest.fn(),
	onSnapshot: jest.fn()
}))

it.each([
	[2, { isNetworkConnected: true, fromCache: true }],
	[0, { isNetworkConnected: true, fromCache: false }],
	[0, { isNetworkConnected: false, fromCache: true }]
])(
	"restarts Firestore's streams %d times a minute in the state %j",
	(restartCount, { isNetworkConnected, fromCache }) => {
		jest.useFakeTimers()
		enableNetwork.mockClear()
		const firestore = {}
		monitorConnection(
			createFakeNetworkMonitor(),
			firestore,
			new AbortController().signal
		).setState({ isNetworkConnected })
		observeDocument({ firestore }, { next() {} })
		const [, , observer] = onSnapshot.mock.lastCall

		observer.next({ metadata: { fromCache } })
		jest.advanceTimersByTime(MINUTE_MS)

		expect(enableNetwork).toHaveBeenCalledTimes(restartCount)
	}
)
