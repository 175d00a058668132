import { onAuthStateChanged } from 'firebase/auth'
import { onSnapshot } from 'firebase/firestore'

import { observePushes } from './notification-listener'

jest.mock('firebase/auth', () => ({ onAuthStateChanged: jest.fn() }))
jest.mock('firebase/firestore', () => ({
	collection: jest.fn(),
	limit: jest.fn(),
	onSnapshot: jest.fn(),
	orderBy: jest.fn(),
	query: jest.fn()
}))

const OLD_PUSH = { kind: 'message', targetId: 'old', createdAt: 1 }
const NEW_PUSH = { kind: 'message', targetId: 'new', createdAt: 2 }

let observers, receivedPushes, setAuthUser

function buildSnapshot(payload) {
	return {
		metadata: { fromCache: false },
		docChanges: () => [{ type: 'added', doc: { data: () => payload } }]
	}
}

beforeEach(() => {
	jest.useFakeTimers()
	observers = []
	receivedPushes = []
	onSnapshot.mockImplementation((_query, _options, observer) => {
		observers.push(observer)
		return () => {}
	})
	observePushes({}, payload => receivedPushes.push(payload))
	setAuthUser = onAuthStateChanged.mock.lastCall[1]
	setAuthUser({ uid: 'member' })
	observers[0].error(new Error('The listener ended'))
})

it('reports new pushes, and no earlier ones, after the listener has failed', () => {
	jest.runOnlyPendingTimers()

	observers[1].next(buildSnapshot(OLD_PUSH))
	observers[1].next(buildSnapshot(NEW_PUSH))

	expect(receivedPushes).toEqual([NEW_PUSH])
})

it('does not listen again after a sign-out', () => {
	setAuthUser(null)

	jest.runOnlyPendingTimers()

	expect(observers).toHaveLength(1)
})
