import { DAY_MS } from '@core/time/durations'

import { createVerifiedDoctor } from '@tests/support/accounts'
import {
	createClub,
	createComment,
	createCommunity,
	createPost,
	editPost,
	getFirstOpenCaseId,
	listPostIds,
	reportPost
} from '@tests/support/community'
import { readAllDocuments, readAuditEntries } from '@tests/support/stored-documents'

const REASON = "It gives a colleague's home address."

async function createAnonymousCase({ isReportedByModerator = false } = {}) {
	const { context, author, reader } = await createCommunity()
	const moderator = await createVerifiedDoctor(context, { isModerator: true })
	const postId = await createPost(author, { isAnonymous: true })
	await reportPost(isReportedByModerator ? moderator : reader, postId)
	return {
		context,
		author,
		reader,
		moderator,
		postId,
		caseId: await getFirstOpenCaseId(moderator)
	}
}

it('anonymity: a case names no author until one is resolved', async () => {
	const { author, moderator, caseId } = await createAnonymousCase()

	const responses = [
		await moderator.callApi('listReportCases', { status: 'open' }),
		await moderator.callApi('getReportCase', { caseId })
	]

	expect(JSON.stringify(responses)).not.toMatch(new RegExp(`${author.id}|${author.name}`))
})

describe('resolveAuthor', () => {
	it('anonymity: names the author of reported content', async () => {
		const { author, moderator, caseId } = await createAnonymousCase()

		const resolvedAuthor = await moderator.callApi('resolveAuthor', { caseId, reason: REASON })

		expect(resolvedAuthor).toMatchObject({ id: author.id })
	})

	it('anonymity: is audited with its reason', async () => {
		const { context, moderator, caseId } = await createAnonymousCase()

		await moderator.callApi('resolveAuthor', { caseId, reason: REASON })

		expect(await readAuditEntries(context)).toMatchObject([
			{ action: 'resolveAuthor', moderatorId: moderator.id, targetId: caseId, reason: REASON }
		])
	})

	it('anonymity: needs a written reason', async () => {
		const { moderator, caseId } = await createAnonymousCase()

		await expect(
			moderator.callApi('resolveAuthor', { caseId, reason: ' ' })
		).rejects.toMatchObject({ code: 'invalid-input' })
	})

	it('anonymity: needs a report that someone else filed', async () => {
		const { moderator, caseId } = await createAnonymousCase({ isReportedByModerator: true })

		await expect(
			moderator.callApi('resolveAuthor', { caseId, reason: REASON })
		).rejects.toMatchObject({ code: 'author-not-resolvable' })
	})

	it('anonymity: needs a report that is still open', async () => {
		const { moderator, caseId } = await createAnonymousCase()
		await moderator.callApi('dismissReports', { caseId })

		await expect(
			moderator.callApi('resolveAuthor', { caseId, reason: REASON })
		).rejects.toMatchObject({ code: 'author-not-resolvable' })
	})
})

describe('banAuthor', () => {
	it('anonymity: changes no member record', async () => {
		const { context, author, moderator, caseId } = await createAnonymousCase()
		const documentsBefore = await readAllDocuments(context.firestore)

		await moderator.callApi('banAuthor', { caseId, dayCount: 7 })

		const changedPathsOfAuthor = Object.entries(await readAllDocuments(context.firestore))
			.filter(
				([path, data]) => JSON.stringify(data) !== JSON.stringify(documentsBefore[path])
			)
			.filter(entry => JSON.stringify(entry).includes(author.id))
			.map(([path]) => path)
		expect(changedPathsOfAuthor).toEqual([`postingBans/${author.id}`, `reportCases/${caseId}`])
	})

	it('anonymity: its audit entry names only the case', async () => {
		const { context, moderator, caseId } = await createAnonymousCase()

		await moderator.callApi('banAuthor', { caseId, dayCount: 7 })

		expect(await readAuditEntries(context)).toMatchObject([
			{ action: 'banAuthor', targetId: caseId }
		])
	})

	it("anonymity: does not show in the case of the same author's other post", async () => {
		const { author, reader, moderator, caseId } = await createAnonymousCase()
		await reportPost(reader, await createPost(author), { reason: 'privacy' })
		const namedCase = { caseId: await getFirstOpenCaseId(moderator) }
		const caseBefore = await moderator.callApi('getReportCase', namedCase)

		await moderator.callApi('banAuthor', { caseId, dayCount: 7 })

		expect(await moderator.callApi('getReportCase', namedCase)).toEqual(caseBefore)
	})

	it.each([
		['a post', author => createPost(author)],
		['an edit', editPost],
		['a comment', createComment],
		['a club', author => createClub(author)]
	])('refuses %s from the banned author', async (_, writeContent) => {
		const { author, moderator, postId, caseId } = await createAnonymousCase()

		await moderator.callApi('banAuthor', { caseId, dayCount: 7 })

		await expect(writeContent(author, postId)).rejects.toMatchObject({ code: 'posting-banned' })
	})

	it('tells the author when the ban ends', async () => {
		const { context, author, moderator, caseId } = await createAnonymousCase()
		context.setTime('2027-03-01T00:00:00Z')
		await moderator.callApi('banAuthor', { caseId, dayCount: 7 })

		expect(await author.callApi('getPostingBan', {})).toEqual({
			endsAt: Date.parse('2027-03-08T14:59:59.999Z')
		})
	})

	it('lets the author post after the ban ends', async () => {
		const { context, author, moderator, caseId } = await createAnonymousCase()
		context.setTime('2027-03-01T00:00:00Z')
		await moderator.callApi('banAuthor', { caseId, dayCount: 7 })

		context.advanceTime(8 * DAY_MS)
		const postId = await createPost(author)

		expect(await listPostIds(author)).toContain(postId)
	})
})
