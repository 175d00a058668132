import { Filter, type Query } from 'firebase-admin/firestore'

import type { User } from '@core/account/user'
import type { ApiInput } from '@core/api/operations'
import type { Page } from '@core/api/page'
import { toSearchTerm } from '@core/directory/profile-search'
import { type MemberDetail, type MemberSummary, toUserIdentity } from '@core/members/member'

import type { RequestContext } from '../platform/context'
import { getRecord, readPage } from '../platform/documents'
import { readAuditPage } from './audit-entries'
import { getAvailableActions } from './member-actions'

const QUERY_FILTERS = {
	moderators: Filter.where('isModerator', '==', true),
	recruiters: Filter.where('isRecruiter', '==', true),
	suspended: Filter.where('accountStatus', '==', 'suspended')
}

function toMemberSummary(user: User): MemberSummary {
	const { verification, accountStatus, isModerator, isRecruiter } = user
	return { ...toUserIdentity(user), verification, accountStatus, isModerator, isRecruiter }
}

export async function searchMembers(
	{ firestore }: RequestContext,
	{ query, filter, cursor }: ApiInput<'searchMembers'>
): Promise<Page<MemberSummary>> {
	let users: Query = firestore.collection('users')
	if (query !== '') users = users.where('searchTerms', 'array-contains', toSearchTerm(query))
	if (filter !== 'all') users = users.where(QUERY_FILTERS[filter])

	const page = await readPage<User>(users, { orderBy: { createdAt: 'desc' }, cursor })
	return { ...page, items: page.items.map(toMemberSummary) }
}

export async function getMemberDetail(
	{ firestore }: RequestContext,
	{ userId }: ApiInput<'getMemberDetail'>
): Promise<MemberDetail> {
	const [user, history] = await Promise.all([
		getRecord<User>(firestore.doc(`users/${userId}`)),
		readAuditPage(firestore.collection('auditLogs').where('subjectUserId', '==', userId), null)
	])
	return {
		...toMemberSummary(user),
		role: user.role,
		specialty: user.specialty,
		school: user.school,
		latestCredential: user.latestCredential,
		recruiterHospitalName: user.recruiterHospitalName,
		pointBalance: user.pointBalance,
		createdAt: user.createdAt,
		availableActions: getAvailableActions(user),
		history: history.items
	}
}
