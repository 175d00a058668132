import { fireEvent, waitFor } from '@testing-library/react-native'

import { createDoctors } from './accounts'
import { createStoredPair } from './messaging'
import type { TestApp } from './render-app'
import { createSharedServerContext } from './server-context'

/** Kim Seoyeon and Park Jiho, with one message from Park Jiho. */
export async function createColleagues({ whisperTtlSec = null, firstText = 'Good morning' } = {}) {
	const context = createSharedServerContext()
	const [seoyeon, jiho] = await createDoctors(context, 2)
	const stored = await createStoredPair(seoyeon, jiho, whisperTtlSec)
	await stored.storeMessage(jiho, firstText)
	return { ...stored, context, seoyeon, jiho }
}

export async function sendText(
	app: TestApp,
	text: string,
	placeholder: string | RegExp = 'Message'
) {
	fireEvent.changeText(await app.findByPlaceholderText(placeholder), text)
	await app.pressButton('Send')
}

/** Uses the screen reader's equivalent of a long press. */
export async function openMessageOptions(app: TestApp, text: string) {
	fireEvent(await app.findByText(text), 'accessibilityAction', {
		nativeEvent: { actionName: 'longpress' }
	})
	await app.findByRole('button', { name: 'Delete for me' })
}

export function waitForTextRemoval(app: TestApp, text: string | RegExp) {
	return waitFor(() =>
		expect(app.queryAllByText(text, { includeHiddenElements: true }).length).toBe(0)
	)
}
