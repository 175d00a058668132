import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing'
import {
	Timestamp,
	collectionGroup,
	doc,
	getDocs,
	query,
	serverTimestamp,
	setDoc,
	updateDoc,
	where
} from 'firebase/firestore/lite'

import { createId } from '@core/id'
import { getKeyReference, getMemberPath } from '@core/messaging/conversation'
import { MAX_CIPHERTEXT_LENGTH } from '@core/messaging/envelope'
import { buildMessageFields, getMessagePath } from '@core/messaging/message'

import { createDoctors, replaceDevice, storeBlock } from '@tests/support/accounts'
import { createStoredGroup, createStoredPair } from '@tests/support/messaging'
import { buildApiOnlyCases, describeRules } from '@tests/support/rules/describe-rules'
import { OWNING_MEMBERS } from '@tests/support/rules/rules-callers'
import { connectRulesClient, createRulesContext } from '@tests/support/rules/rules-project'
import { createStoredUpload } from '@tests/support/uploads'

function buildMessage(conversation, senderId) {
	const sealedEnvelope = { ciphertext: 'ciphertext', nonce: 'nonce', commitment: 'commitment' }
	return buildMessageFields({
		...sealedEnvelope,
		...getKeyReference(conversation),
		conversationId: conversation.id,
		senderId,
		imagePath: null,
		shooterBatchId: null
	})
}

function buildConversation({ owner, colleague, id }) {
	return {
		id,
		type: 'direct',
		memberIds: [owner.id, colleague.id],
		keyVersions: { [owner.id]: 1, [colleague.id]: 1 }
	}
}

function buildNestedTarget(parameters, subpath, data) {
	const conversationPath = `conversations/${parameters.id}`
	return {
		path: `${conversationPath}/${subpath}`,
		data,
		relatedDocuments: { [conversationPath]: buildConversation(parameters) }
	}
}

const READ_CURSOR = { lastReadAt: 5, lastReadMessageId: 'message' }

describeRules({
	'conversations/{conversationId}': {
		buildTarget: parameters => ({
			path: `conversations/${parameters.id}`,
			data: buildConversation(parameters),
			constraints: [where('memberIds', 'array-contains', parameters.owner.id)]
		}),
		get: OWNING_MEMBERS,
		list: OWNING_MEMBERS
	},
	'conversations/{conversationId}/messages/{messageId}': {
		buildTarget(parameters) {
			const data = buildMessage(buildConversation(parameters), parameters.owner.id)
			return {
				...buildNestedTarget(parameters, 'messages/message', data),
				createdData: { ...data, sentAt: serverTimestamp() }
			}
		},
		get: OWNING_MEMBERS,
		list: OWNING_MEMBERS,
		create: OWNING_MEMBERS
	},
	'conversations/{conversationId}/members/{own id}': {
		buildTarget: parameters =>
			buildNestedTarget(parameters, `members/${parameters.owner.id}`, READ_CURSOR),
		get: OWNING_MEMBERS,
		list: OWNING_MEMBERS,
		update: OWNING_MEMBERS
	},
	'conversations/{conversationId}/members/{colleague id}': {
		buildTarget: parameters =>
			buildNestedTarget(parameters, `members/${parameters.colleague.id}`, READ_CURSOR),
		get: OWNING_MEMBERS,
		list: OWNING_MEMBERS
	},
	'conversations/{conversationId}/keyEpochs/{keyEpoch}': {
		buildTarget: parameters =>
			buildNestedTarget(parameters, 'keyEpochs/1', { publisherId: parameters.owner.id }),
		get: OWNING_MEMBERS
	},
	'conversations/{conversationId}/deletedMessages/{messageId}': {
		buildTarget: parameters =>
			buildNestedTarget(parameters, 'deletedMessages/message', { deletedAt: 1 }),
		get: OWNING_MEMBERS
	},
	...buildApiOnlyCases(['shooterBatches/{batchId}'])
})

describe('messaging writes', () => {
	let context

	beforeAll(async () => {
		context = await createRulesContext()
	})

	async function connectSender(
		createConversation = (sender, recipient) => createStoredPair(sender, recipient)
	) {
		const [sender, recipient] = await createDoctors(context, 2)
		const stored = await createConversation(sender, recipient)
		const { conversation, conversationId } = stored
		const client = connectRulesClient(context, sender.token)

		function writeMessage(changes = {}, messageId = createId()) {
			const data = {
				...buildMessage(conversation, sender.id),
				sentAt: serverTimestamp(),
				...changes
			}
			return setDoc(doc(client, getMessagePath({ conversationId, messageId })), data)
		}
		const writeCursor = changes =>
			updateDoc(doc(client, getMemberPath(conversationId, sender.id)), {
				...READ_CURSOR,
				...changes
			})
		return { ...stored, sender, recipient, client, writeMessage, writeCursor }
	}

	function connectGroupSender() {
		return connectSender((...members) => createStoredGroup(members))
	}

	it('accepts a ciphertext of the maximum length', async () => {
		const { writeMessage } = await connectSender()

		await assertSucceeds(writeMessage({ ciphertext: 'A'.repeat(MAX_CIPHERTEXT_LENGTH) }))
	})

	it.each([
		['an oversized ciphertext', { ciphertext: 'A'.repeat(MAX_CIPHERTEXT_LENGTH + 1) }],
		['another sender', { senderId: 'someone' }],
		['another conversation id', { conversationId: 'other' }],
		['a client timestamp', { sentAt: Timestamp.fromMillis(1) }],
		['an expiry', { expiresAt: 1 }],
		['a deletedFor entry', { deletedFor: ['someone'] }],
		['a shooter batch id', { shooterBatchId: 'batch' }],
		['the notice kind', { kind: 'notice' }],
		['an unknown field', { text: 'plaintext' }],
		['an image path on a text', { imagePath: 'message/upload' }],
		['the image kind and no upload', { kind: 'image', imagePath: 'message/absent' }]
	])('refuses a message with %s', async (_, changes) => {
		const { writeMessage } = await connectSender()

		await assertFails(writeMessage(changes))
	})

	it('accepts an image that the sender uploaded', async () => {
		const { sender, writeMessage } = await connectSender()

		await assertSucceeds(
			writeMessage({
				kind: 'image',
				imagePath: await createStoredUpload(sender.id, 'message', { context })
			})
		)
	})

	it.each([
		['another member', 'recipient', 'message', false],
		['another purpose', 'sender', 'credential', false],
		['another message', 'sender', 'message', true]
	])('refuses the upload of %s', async (_, owner, purpose, isReferenced) => {
		const setup = await connectSender()
		const imagePath = await createStoredUpload(setup[owner].id, purpose, {
			context,
			isReferenced
		})

		await assertFails(setup.writeMessage({ kind: 'image', imagePath }))
	})

	it('refuses a message encrypted for a replaced key', async () => {
		const { recipient, writeMessage } = await connectSender()
		await replaceDevice(recipient)

		await assertFails(writeMessage())
	})

	it.each([
		['direct', null],
		['whisper', 10]
	])('refuses the %s message of a blocked sender', async (_, whisperTtlSec) => {
		const { sender, recipient, writeMessage } = await connectSender((...pair) =>
			createStoredPair(...pair, whisperTtlSec)
		)
		await storeBlock(recipient, sender)

		await assertFails(writeMessage())
	})

	it('refuses a message to a member who has left the directory', async () => {
		const { recipient, writeMessage } = await connectSender()
		await context.firestore.doc(`profiles/${recipient.id}`).delete()

		await assertFails(writeMessage())
	})

	it('refuses a late retry of a deleted message', async () => {
		const { sender, storeMessage, writeMessage } = await connectSender()
		const { locator } = await storeMessage(sender, 'wrong person')
		await sender.callApi('deleteMessageForEveryone', locator)

		await assertFails(writeMessage({}, locator.messageId))
	})

	it('accepts a group message under the published epoch', async () => {
		const { writeMessage } = await connectGroupSender()

		await assertSucceeds(writeMessage())
	})

	it.each([
		['previous', 1],
		['unpublished', 2]
	])('refuses a group message under the %s epoch', async (_, keyEpoch) => {
		const { conversationId, recipient, writeMessage } = await connectGroupSender()
		await recipient.callApi('leaveGroup', { conversationId })

		await assertFails(writeMessage({ keyEpoch }))
	})

	it.each([
		['moves backwards', { lastReadAt: 4 }],
		['moves into the future', { lastReadAt: Date.now() * 2 }],
		['changes joinedAt', { joinedAt: 0 }]
	])('refuses a read cursor that %s', async (_, changes) => {
		const { writeCursor } = await connectSender()
		await writeCursor()

		await assertFails(writeCursor(changes))
	})

	it('refuses a search for the other copies of a shooter', async () => {
		const { client } = await connectSender()

		await assertFails(
			getDocs(
				query(collectionGroup(client, 'messages'), where('shooterBatchId', '==', 'batch'))
			)
		)
	})
})
