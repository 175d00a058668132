import { createId } from '@core/id'
import { LEGAL_VERSION } from '@core/legal/legal-documents'

import { processDeletionRequests } from '@functions/deletion/delete-account'

import { createModerator, createRecruiter, createVerifiedDoctor } from '@tests/support/accounts'
import { createClub, createComment, createPost } from '@tests/support/community'
import { createApplication, createJobPosting, createRecruiterRequest } from '@tests/support/jobs'
import { createStoredGroup, createStoredPair } from '@tests/support/messaging'
import { createServerContext } from '@tests/support/server-context'
import { readAllDocuments } from '@tests/support/stored-documents'
import { createOpenSurvey, submitAnswers } from '@tests/support/surveys'
import { createStoredUpload } from '@tests/support/uploads'

const NAME = '남궁보람'
const LICENCE_NUMBER = '731946'

async function verifyAgain(member, moderator) {
	const details = {
		name: NAME,
		role: 'doctor',
		number: LICENCE_NUMBER,
		specialty: member.specialty,
		school: null,
		affiliation: ''
	}
	async function submitCredential() {
		const credentialId = createId()
		const imagePath = await createStoredUpload(member.id, 'credential', member)
		await member.callApi('submitCredential', {
			credentialId,
			details,
			imagePath,
			certificateImagePath: null,
			termsVersion: LEGAL_VERSION
		})
		return credentialId
	}
	await moderator.callApi('rejectCredential', {
		credentialId: await submitCredential(),
		reason: `${NAME} is cut off`
	})
	await submitCredential()
}

async function exchangeMessages(member, colleague) {
	const pair = await createStoredPair(member, colleague)
	await pair.storeMessage(member, 'Hello')
	await createStoredGroup([member, colleague])
}

async function joinDiscussions(member, colleague) {
	const postId = await createPost(member)
	await createPost(member, { isAnonymous: true })
	await createComment(colleague, postId)
	const colleaguePostId = await createPost(colleague)
	await createComment(member, colleaguePostId)
	await member.callApi('setPostLiked', { postId: colleaguePostId, isLiked: true })
	await createClub(member)
	await member.callApi('createReport', {
		target: { type: 'post', id: colleaguePostId, parentId: null },
		reason: 'privacy',
		note: `It names me, ${NAME}`
	})
	await colleague.callApi('createReport', {
		target: { type: 'profile', id: member.id, parentId: null },
		reason: 'spam',
		note: ''
	})
	return postId
}

async function applyAndRecruit(member, colleague, moderator) {
	await createApplication(member, await createJobPosting(colleague))
	await moderator.callApi('approveRecruiterRequest', {
		requestId: await createRecruiterRequest(member)
	})
	await createApplication(colleague, await createJobPosting(member))
}

/** A member who used every feature, with a deletion request that is due. */
async function createDepartingMember() {
	const context = createServerContext()
	const [member, colleague, moderator] = await Promise.all([
		createVerifiedDoctor(context, { name: NAME, email: 'boram@wardroom.test' }),
		createRecruiter(context),
		createModerator(context)
	])
	await member.callApi('updateProfile', {
		affiliation: '',
		biography: '',
		photoPath: await createStoredUpload(member.id, 'avatar', member)
	})
	await verifyAgain(member, moderator)
	await exchangeMessages(member, colleague)
	const postId = await joinDiscussions(member, colleague)
	await applyAndRecruit(member, colleague, moderator)
	await submitAnswers(member, await createOpenSurvey(moderator))

	const { dueAt } = await member.callApi('requestDeletion', { shouldEraseContent: false })
	context.setTime(dueAt)
	const storedText = JSON.stringify(await readAllDocuments(context.firestore))
	const photoPaths = [...new Set(storedText.match(/(?<=")(avatar|credential|evidence)\/[\w-]+/g))]
	return { context, member, colleague, postId, photoPaths }
}

/** Lists each Firestore document, Auth user and media object that holds the member's personal data. */
async function findPersonalData({ context, member, photoPaths }) {
	const patterns = [NAME, member.email, `"${LICENCE_NUMBER}"`, ...photoPaths]
	const documents = Object.entries(await readAllDocuments(context.firestore))
	const { users } = await context.auth.getUsers([{ uid: member.id }])
	const photoStates = await Promise.all(
		photoPaths.map(path => context.mediaStore.hasObject(path))
	)

	return {
		documents: documents
			.filter(([, data]) => patterns.some(pattern => JSON.stringify(data).includes(pattern)))
			.map(([path]) => path),
		authUsers: users.map(({ uid }) => uid),
		photos: photoPaths.filter((_, index) => photoStates[index])
	}
}

const NO_PERSONAL_DATA = { documents: [], authUsers: [], photos: [] }

describe('after a member who used every feature is deleted', () => {
	let scenario
	let dataBeforeDeletion

	beforeAll(async () => {
		scenario = await createDepartingMember()
		dataBeforeDeletion = await findPersonalData(scenario)
		await processDeletionRequests(scenario.context)
	})

	it('deletion: Firestore, Auth and the media store hold no name, e-mail, licence number or photo of theirs', async () => {
		expect(dataBeforeDeletion.documents.length).toBeGreaterThan(5)
		expect(dataBeforeDeletion.authUsers).toHaveLength(1)
		expect(dataBeforeDeletion.photos).toHaveLength(3)

		expect(await findPersonalData(scenario)).toEqual(NO_PERSONAL_DATA)
	})

	it('deletion: their named post remains, with no link to the account', async () => {
		const { colleague, context, member, postId } = scenario

		expect(await colleague.callApi('getPost', { postId })).toMatchObject({ id: postId })
		expect(
			JSON.stringify((await context.firestore.doc(`posts/${postId}`).get()).data())
		).not.toContain(member.id)
	})

	it('deletion: the request is marked done', async () => {
		const request = await scenario.context.firestore
			.doc(`deletionRequests/${scenario.member.id}`)
			.get()

		expect(request.get('status')).toBe('done')
	})

	it('deletion: a confirmation is e-mailed', () => {
		expect(scenario.context.sentMails.at(-1)).toMatchObject({
			to: scenario.member.email,
			subject: 'Your Wardroom account has been deleted'
		})
	})
})

it('deletion: a run that a media store outage interrupts is completed by the next', async () => {
	const scenario = await createDepartingMember()
	jest.spyOn(console, 'error').mockImplementation()
	const outage = jest
		.spyOn(scenario.context.mediaStore, 'deleteObject')
		.mockRejectedValue(new Error('The media store is unavailable'))
	await expect(processDeletionRequests(scenario.context)).rejects.toThrow('accountCount=1')
	outage.mockRestore()

	await processDeletionRequests(scenario.context)

	expect(await findPersonalData(scenario)).toEqual(NO_PERSONAL_DATA)
})
