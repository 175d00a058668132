import { hasRecruiterRights } from '@core/account/access'
import type { User } from '@core/account/user'
import { ApiError } from '@core/api/api-error'
import type { ApiInput, ApiOutput } from '@core/api/operations'
import type { Page } from '@core/api/page'
import type { StaffSummary } from '@core/jobs/staff'
import { getUserSearchTerms } from '@core/members/user-search'
import { isSameHospital } from '@core/text/text'

import { setVerifiedClaim } from '../account/auth-user'
import { findOrCreateUser } from '../account/find-or-create-user'
import { appendAuditEntry } from '../moderation/audit-log'
import { sendUserMail } from '../notifications/send-user-mail'
import type { RequestContext } from '../platform/context'
import { getRecord, readPage } from '../platform/documents'
import { composeInvitationMail } from './jobs-mail'
import { syncHospitalSpelling } from './sync-hospital-spelling'

/** An invitation never turns a member into staff, or moves a recruiter to another hospital. */
function canInvite(user: User, hospitalName: string): boolean {
	if (user.accountStatus !== 'active') return false
	if (user.role !== 'staff') return user.role === null
	if (!user.isRecruiter || user.recruiterHospitalName === null) return true
	return isSameHospital(user.recruiterHospitalName, hospitalName)
}

export async function inviteStaff(
	context: RequestContext,
	invitation: ApiInput<'inviteStaff'>
): Promise<ApiOutput<'inviteStaff'>> {
	const { email, name, hospitalName, language } = invitation
	const { id } = await findOrCreateUser(context, { email, language })
	const reference = context.firestore.doc(`users/${id}`)

	await context.firestore.runTransaction(async transaction => {
		const user = await getRecord<User>(reference, transaction)
		if (!canInvite(user, hospitalName)) {
			throw new ApiError(
				'staff-email-in-use',
				`The address belongs to userId=${id} with role=${user.role}, accountStatus=${user.accountStatus}`
			)
		}

		await setVerifiedClaim(context, id, true)
		transaction.update(reference, {
			name,
			searchTerms: getUserSearchTerms({ name, email }),
			role: 'staff',
			verification: 'verified',
			isRecruiter: true,
			// A repeated invitation keeps the spelling of the open postings and their events.
			recruiterHospitalName: user.isRecruiter ? user.recruiterHospitalName : hospitalName
		} satisfies Partial<User>)
		appendAuditEntry(context, transaction, {
			action: 'inviteStaff',
			target: reference,
			subjectUserId: id
		})
	})
	await syncHospitalSpelling(context, id)
	await sendUserMail(context, { id, email, language }, composeInvitationMail(invitation))
	return { userId: id }
}

export async function acceptStaffTerms(
	context: RequestContext,
	{ termsVersion }: ApiInput<'acceptStaffTerms'>
): Promise<void> {
	const { caller, firestore } = context
	if (caller.role !== 'staff')
		throw new ApiError('permission-denied', `role is ${caller.role}; expected staff`)
	if (caller.termsAcceptance?.version === termsVersion) return
	await firestore.doc(`users/${caller.id}`).update({
		termsAcceptance: { version: termsVersion, acceptedAt: context.getTime() }
	} satisfies Partial<User>)
}

function toStaffSummary(user: User): StaffSummary {
	return {
		id: user.id,
		name: user.name,
		email: user.email,
		createdAt: user.createdAt,
		hospitalName: user.recruiterHospitalName,
		hasRecruiterRights: hasRecruiterRights(user),
		hasSignedIn: user.lastSessionNumber > 0
	}
}

export async function listStaff(
	{ firestore }: RequestContext,
	{ cursor }: ApiInput<'listStaff'>
): Promise<Page<StaffSummary>> {
	const page = await readPage<User>(firestore.collection('users').where('role', '==', 'staff'), {
		orderBy: { createdAt: 'desc' },
		cursor
	})
	return { ...page, items: page.items.map(toStaffSummary) }
}
