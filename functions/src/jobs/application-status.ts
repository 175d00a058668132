import type { DocumentSnapshot } from 'firebase-admin/firestore'

import type { User } from '@core/account/user'
import { ApiError } from '@core/api/api-error'
import type { ApiInput } from '@core/api/operations'
import { toRecord } from '@core/api/page'
import {
	type Application,
	type ApplicationKey,
	type ApplicationParty,
	PARTY_ID_FIELDS,
	type StatusChange,
	getApplicationPath,
	getNextStatuses
} from '@core/jobs/application'

import type { RequestContext, ServerContext } from '../platform/context'
import { retryOnConflict } from '../platform/retry-on-conflict'
import { createCountsBatch } from './applicant-counts'
import { APPLICATION_STATUS_MAIL } from './jobs-mail'
import { notifyUser } from './notify-user'

interface StatusRequest extends ApplicationKey, StatusChange {
	/** The part that the caller plays in the application. */
	party: ApplicationParty
}

/** Consent names a hospital, so a recruiter who moves to another loses their earlier applicants. */
function isParty(caller: User, party: ApplicationParty, application: Application): boolean {
	if (application[PARTY_ID_FIELDS[party]] !== caller.id) return false
	return party === 'applicant' || application.hospitalName === caller.recruiterHospitalName
}

/** Fails with a write conflict if the application has changed since `snapshot` was read. */
export async function writeStatusChange(
	context: ServerContext,
	snapshot: DocumentSnapshot,
	{ status, note }: StatusChange
): Promise<void> {
	const {
		status: previousStatus,
		history,
		postingId,
		resumeSnapshot
	} = toRecord<Application>(snapshot)
	const now = context.getTime()
	const changes: Partial<Application> = {
		status,
		history: [...history, { status, note, changedAt: now }],
		resumeSnapshot: status === 'withdrawn' ? null : resumeSnapshot,
		updatedAt: now
	}
	await createCountsBatch(context.firestore, postingId, { [previousStatus]: -1, [status]: 1 })
		.update(snapshot.ref, changes, { lastUpdateTime: snapshot.updateTime })
		.commit()
}

/** Resolves to false when the change is already stored, as after a lost response. */
async function commitStatusChange(
	context: RequestContext,
	request: StatusRequest
): Promise<boolean> {
	const { caller, firestore } = context
	const { party, status, note } = request
	const snapshot = await firestore.doc(getApplicationPath(request)).get()
	const application = toRecord<Application>(snapshot)
	if (!snapshot.exists || !isParty(caller, party, application))
		throw new ApiError('not-found', `The caller is not the ${party} of id=${snapshot.id}`)

	const { status: previousStatus, history } = application
	if (previousStatus === status && history.at(-1)?.note === note) return false
	if (!getNextStatuses(previousStatus, party).includes(status)) {
		throw new ApiError(
			'application-status-changed',
			`The ${party} cannot change status=${previousStatus} to status=${status}`
		)
	}

	await writeStatusChange(context, snapshot, request)
	return true
}

async function changeStatus(context: RequestContext, request: StatusRequest): Promise<void> {
	const hasChanged = await retryOnConflict(() => commitStatusChange(context, request))
	if (!hasChanged) return

	await notifyUser(context, request.applicantId, {
		kind: 'applicationStatus',
		targetId: request.postingId,
		mail: APPLICATION_STATUS_MAIL
	})
}

export function setApplicationStatus(
	context: RequestContext,
	input: ApiInput<'setApplicationStatus'>
): Promise<void> {
	return changeStatus(context, { ...input, party: 'recruiter' })
}

export function withdrawApplication(
	context: RequestContext,
	{ postingId }: ApiInput<'withdrawApplication'>
): Promise<void> {
	return changeStatus(context, {
		postingId,
		applicantId: context.caller.id,
		party: 'applicant',
		status: 'withdrawn',
		note: ''
	})
}
