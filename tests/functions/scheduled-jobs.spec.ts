import { dirname } from 'node:path/posix'
import { isDeepStrictEqual } from 'node:util'

import { LIMITS } from '@core/limits'

import { SCHEDULED_JOBS } from '@functions/scheduled-jobs'
import { requestCode } from '@functions/sign-in/request-code'

import { createDoctors, createModerator } from '@tests/support/accounts'
import { createClub, createComment, createPost, reportPost } from '@tests/support/community'
import { createStoredGroup, createStoredPair } from '@tests/support/messaging'
import { buildRss, createNewsChannel } from '@tests/support/news'
import { createServerContext } from '@tests/support/server-context'
import { readAllDocuments } from '@tests/support/stored-documents'
import { createStoredUpload } from '@tests/support/uploads'

/** Leaves work for every job, much of it on the same records. */
async function createProjectWithDueWork() {
	const context = createServerContext()
	context.setTime(Date.now())
	const [deletingDoctor, colleague] = await createDoctors(context, 2)

	await requestCode(context, { email: colleague.email, language: 'en' }, '192.0.2.1')
	await createStoredUpload(deletingDoctor.id, 'post', { context })
	await createNewsChannel(await createModerator(context), buildRss({}, {}))

	const whispers = await createStoredPair(deletingDoctor, colleague, 10)
	const { locator } = await whispers.storeMessage(deletingDoctor, 'Bed 4')
	await colleague.callApi('openWhisper', locator)
	const { conversationId } = await createStoredGroup([deletingDoctor, colleague])
	await deletingDoctor.callApi('leaveGroup', { conversationId })
	await colleague.callApi('leaveGroup', { conversationId })
	await createStoredGroup([deletingDoctor, colleague])

	const postId = await createPost(colleague)
	await createComment(deletingDoctor, postId)
	await reportPost(deletingDoctor, postId)
	await createClub(deletingDoctor)
	await deletingDoctor.callApi('requestDeletion', { shouldEraseContent: true })

	context.advanceTime(LIMITS.deletionDelayMs)
	return context
}

async function copyProject(source) {
	const copy = createServerContext()
	copy.setTime(source.getTime())
	const batch = copy.firestore.batch()
	for (const [path, data] of Object.entries(await readAllDocuments(source.firestore)))
		batch.set(copy.firestore.doc(path), data)
	await batch.commit()
	return copy
}

/** Leaves out document ids, which are random for a group notice, and a feed's log of its last run. */
async function readCollections({ firestore }) {
	const collections = {}
	for (const [path, data] of Object.entries(await readAllDocuments(firestore)))
		(collections[dirname(path)] ??= new Set()).add({ ...data, lastImport: null })
	return collections
}

let overlappingContext, expectedCollections
const idleJobNames = []

beforeAll(async () => {
	const context = await createProjectWithDueWork()
	overlappingContext = await copyProject(context)
	expectedCollections = await readCollections(context)
	for (const [name, { runJob }] of Object.entries(SCHEDULED_JOBS)) {
		const previousCollections = expectedCollections
		await runJob(context)
		expectedCollections = await readCollections(context)
		if (isDeepStrictEqual(previousCollections, expectedCollections)) idleJobNames.push(name)
	}
})

it('gives every scheduled job something to do', () => {
	expect(idleJobNames).toEqual([])
})

it('stores the same when every job runs twice at once, in reverse order, as when each runs once', async () => {
	const jobs = Object.values(SCHEDULED_JOBS).reverse()

	await Promise.all([...jobs, ...jobs].map(({ runJob }) => runJob(overlappingContext)))

	expect(await readCollections(overlappingContext)).toEqual(expectedCollections)
})
