import { createLiveValue } from './live-value'

function watchValue(cachedValue) {
	const controller = new AbortController()
	const observers = []
	const storage = { readValue: async () => ({ value: cachedValue }), writeValue: async () => {} }
	const store = createLiveValue({ storage, signal: controller.signal }, 'key', observer => {
		observers.push(observer)
		return () => {}
	})
	return { controller, observers, store }
}

beforeEach(() => jest.useFakeTimers())

it('shows the cached value until the server answers', async () => {
	const { store } = watchValue('cached')

	await jest.advanceTimersByTimeAsync(0)

	expect(store.getState().value).toBe('cached')
})

it('keeps a server value that arrives before the cached one', async () => {
	const { observers, store } = watchValue('cached')

	observers[0].onValue('current')
	await jest.advanceTimersByTimeAsync(0)

	expect(store.getState().value).toBe('current')
})

it('listens again two seconds after an error, and recovers', async () => {
	const { observers, store } = watchValue('cached')

	observers[0].onError(new Error('The listener ended'))
	await jest.advanceTimersByTimeAsync(2000)
	observers[1].onValue('current')

	expect(store.getState()).toEqual({ value: 'current', error: null })
})

it('does not listen again after the signal aborts', async () => {
	const { controller, observers } = watchValue('cached')
	observers[0].onError(new Error('The listener ended'))

	controller.abort()
	await jest.runAllTimersAsync()

	expect(observers).toHaveLength(1)
})
