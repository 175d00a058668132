import { DAY_MS } from '@core/time/durations'

import { deleteUnreferencedUploads } from '@functions/media/upload-removal'

import { createModerator, createVerifiedDoctor } from '@tests/support/accounts'
import {
	createCommunity,
	createPost,
	getFirstOpenCaseId,
	reportPost
} from '@tests/support/community'
import { createStoredUpload } from '@tests/support/uploads'

let context, reader, postId, copyObject

beforeEach(async () => {
	const { author, ...community } = await createCommunity()
	;({ context, reader } = community)
	const imagePaths = [await createStoredUpload(author.id, 'post', { context })]
	postId = await createPost(author, { imagePaths })
	copyObject = jest.spyOn(context.mediaStore, 'copyObject')
})

async function hasEvidenceAfterCleanup() {
	context.advanceTime(2 * DAY_MS)
	await deleteUnreferencedUploads(context)
	const [[, evidencePath]] = copyObject.mock.calls
	return context.mediaStore.hasObject(evidencePath)
}

it('deletes the copied image of a report that was not committed', async () => {
	jest.spyOn(context.firestore, 'runTransaction').mockRejectedValueOnce(new Error('UNAVAILABLE'))
	await expect(reportPost(reader, postId)).rejects.toThrow('UNAVAILABLE')

	expect(await hasEvidenceAfterCleanup()).toBe(false)
})

it('keeps the copied image of a case that reopens before an interrupted deletion resumes', async () => {
	const moderator = await createModerator(context)
	await reportPost(reader, postId)
	jest.spyOn(console, 'error').mockImplementation()
	jest.spyOn(context.mediaStore, 'deleteObject').mockRejectedValueOnce(new Error('UNAVAILABLE'))
	await moderator.callApi('dismissReports', { caseId: await getFirstOpenCaseId(moderator) })

	await reportPost(await createVerifiedDoctor(context), postId)

	expect(await hasEvidenceAfterCleanup()).toBe(true)
})
