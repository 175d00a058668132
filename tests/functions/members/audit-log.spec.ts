import { createModerator, createPendingDoctor, createVerifiedDoctor } from '@tests/support/accounts'
import {
	createCommunity,
	createPost,
	getFirstOpenCaseId,
	reportPost
} from '@tests/support/community'
import { createServerContext } from '@tests/support/server-context'

describe('with three entries around midnight in Seoul', () => {
	let firstModerator
	let secondModerator

	beforeAll(async () => {
		const context = createServerContext()
		firstModerator = await createModerator(context, { name: 'Yoon Haeun' })
		secondModerator = await createModerator(context)
		const { id: userId, latestCredential } = await createPendingDoctor(context)

		context.setTime('2027-03-01T14:59:59Z')
		await firstModerator.callApi('approveCredential', { credentialId: latestCredential.id })
		context.setTime('2027-03-01T15:00:00Z')
		await secondModerator.callApi('suspendMember', { userId, reason: 'Spam' })
		context.setTime('2027-03-01T16:00:00Z')
		await firstModerator.callApi('restoreMember', { userId })
	})

	async function listActions(filters) {
		const { items } = await firstModerator.callApi('listAuditEntries', filters)
		return items.map(entry => entry.action)
	}

	it('lists them newest first with the names of the people', async () => {
		const { items } = await firstModerator.callApi('listAuditEntries', {})

		expect(items).toMatchObject([
			{ action: 'restoreMember', moderatorName: 'Yoon Haeun' },
			{ action: 'suspendMember', moderatorName: secondModerator.email, reason: 'Spam' },
			{ action: 'approveCredential', targetName: 'Kim Minjun' }
		])
	})

	it('filters by action', async () => {
		expect(await listActions({ action: 'suspendMember' })).toEqual(['suspendMember'])
	})

	it('filters by moderator', async () => {
		expect(await listActions({ moderatorId: firstModerator.id })).toEqual([
			'restoreMember',
			'approveCredential'
		])
	})

	it('combines filters', async () => {
		expect(
			await listActions({ moderatorId: firstModerator.id, action: 'suspendMember' })
		).toEqual([])
	})

	it('ends a date range at the end of the day', async () => {
		expect(await listActions({ endDate: '2027-03-01' })).toEqual(['approveCredential'])
	})

	it('starts a date range at the start of the day', async () => {
		expect(await listActions({ startDate: '2027-03-02' })).toEqual([
			'restoreMember',
			'suspendMember'
		])
	})

	it('finds nothing in a reversed date range', async () => {
		expect(await listActions({ startDate: '2027-03-05', endDate: '2027-02-01' })).toEqual([])
	})
})

it('keeps an entry without a name after its subject is deleted', async () => {
	const context = createServerContext()
	const moderator = await createModerator(context)
	const { id: userId } = await createVerifiedDoctor(context)
	await moderator.callApi('grantModeratorRights', { userId })

	await context.firestore.doc(`users/${userId}`).delete()

	const { items } = await moderator.callApi('listAuditEntries', {})
	expect(items).toMatchObject([{ action: 'grantModeratorRights', targetName: null }])
})

it('shows nothing new about an anonymous author after a ban and a removal', async () => {
	const { context, author, reader } = await createCommunity()
	const moderator = await createModerator(context)
	const detailBefore = await moderator.callApi('getMemberDetail', { userId: author.id })
	await reportPost(reader, await createPost(author, { isAnonymous: true }))
	const caseId = await getFirstOpenCaseId(moderator)

	await moderator.callApi('banAuthor', { caseId, dayCount: 7 })
	await moderator.callApi('removeReportedContent', { caseId })

	expect(await moderator.callApi('getMemberDetail', { userId: author.id })).toEqual(detailBefore)
	expect((await moderator.callApi('listAuditEntries', {})).items).toMatchObject(
		Array(2).fill({ targetId: caseId, targetName: null, subjectUserId: null })
	)
})
