import { createMessagingTriggers } from './messaging.triggers'

it('ignores the deletion of a message that was already absent', async () => {
	const getContext = jest.fn()
	const absentSnapshot = { exists: false, data: () => undefined }

	await createMessagingTriggers(getContext).handleMessageChange.run({
		data: { before: absentSnapshot, after: absentSnapshot }
	})

	expect(getContext).not.toHaveBeenCalled()
})
