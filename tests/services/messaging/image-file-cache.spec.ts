import { loadMessageImage } from '@/services/messaging/message-image.service'

import { createDoctors } from '@tests/support/accounts'
import { createStoredPair, startClient } from '@tests/support/messaging'
import { createSharedServerContext } from '@tests/support/server-context'
import { waitUntil } from '@tests/support/wait-until'

const IMAGE = { bytes: new Uint8Array([1, 2, 3]), width: 4, height: 3 }

async function viewOwnPhoto(whisperTtlSec = null) {
	const [member, peer] = await createDoctors(createSharedServerContext(), 2)
	const { conversationId, storeMessage } = await createStoredPair(member, peer, whisperTtlSec)
	const { locator } = await storeMessage(member, 'day 3', { image: IMAGE })
	const client = await startClient(member)
	const { fileStore } = client.device.dependencies
	const writeFile = jest.spyOn(fileStore, 'writeFile')

	const timeline = await client.viewConversation(conversationId)
	await timeline.waitForTexts(['day 3'])
	const attachment = timeline.listRows()[0].body.content.image
	await loadMessageImage(client.messenger, locator, attachment)
	return {
		client,
		fileStore,
		locator,
		attachment,
		fileNames: writeFile.mock.calls.map(([fileName]) => fileName)
	}
}

describe('a viewed photo', () => {
	it('opens after an offline restart', async () => {
		const { client, locator, attachment } = await viewOwnPhoto()
		client.device.network.setAirplaneMode(true)

		const { messenger } = await client.restart()

		expect(await loadMessageImage(messenger, locator, attachment)).toEqual(IMAGE.bytes)
	})

	it('leaves the disk when its message is deleted for everyone', async () => {
		const { client, fileStore, locator, fileNames } = await viewOwnPhoto()
		await expect(fileStore.readFile(fileNames[0])).resolves.toBeDefined()

		await client.account.callApi('deleteMessageForEveryone', locator)

		await waitUntil(() =>
			expect(fileStore.readFile(fileNames[0])).rejects.toThrow('No file exists')
		)
	})

	it('is not written to disk when it is a whisper', async () => {
		const { fileNames } = await viewOwnPhoto(10)

		expect(fileNames).toEqual([])
	})
})
