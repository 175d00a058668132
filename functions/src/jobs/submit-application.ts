import type { Firestore } from 'firebase-admin/firestore'

import { hasRecruiterRights } from '@core/account/access'
import type { User } from '@core/account/user'
import { ApiError } from '@core/api/api-error'
import type { ApiInput } from '@core/api/operations'
import { type Application, getApplicationPath } from '@core/jobs/application'
import { getApplicationRefusal } from '@core/jobs/application-policy'
import { buildResumeSnapshot, getResumePath } from '@core/jobs/resume'
import { resumeContentSchema } from '@core/jobs/resume.schema'
import { getSeoulDate } from '@core/time/seoul-date'

import type { RequestContext } from '../platform/context'
import { findRecord } from '../platform/documents'
import { retryOnConflict } from '../platform/retry-on-conflict'
import { createCountsBatch } from './applicant-counts'
import { NEW_APPLICATION_MAIL } from './jobs-mail'
import { notifyUser } from './notify-user'
import { getPublishedPosting } from './posting-store'

/** A posting stays open while its recruiter can cancel their deletion, but nobody reads its applications. */
async function assertRecruiterAvailable(firestore: Firestore, recruiterId: string): Promise<void> {
	const recruiter = await findRecord<User>(firestore.doc(`users/${recruiterId}`))
	if (!recruiter || !hasRecruiterRights(recruiter))
		throw new ApiError(
			'recruiter-unavailable',
			`recruiterId=${recruiterId} cannot receive applications`
		)
}

async function createApplication(context: RequestContext, postingId: string): Promise<Application> {
	const { caller, firestore } = context
	const now = context.getTime()
	const reference = firestore.doc(getApplicationPath({ postingId, applicantId: caller.id }))
	const [posting, existingApplication, storedResume] = await Promise.all([
		getPublishedPosting(firestore, postingId),
		findRecord(reference),
		findRecord(firestore.doc(getResumePath(caller.id)))
	])

	const refusal = getApplicationRefusal(posting, {
		applicantId: caller.id,
		hasApplied: existingApplication !== null,
		today: getSeoulDate(now)
	})
	if (refusal) {
		throw new ApiError(
			refusal,
			`userId=${caller.id} cannot apply to postingId=${postingId} with status=${posting.status}, deadline=${posting.deadline}`
		)
	}
	await assertRecruiterAvailable(firestore, posting.recruiterId)
	// A client writes the resume, and rules cannot check the entries of a list.
	const resume = resumeContentSchema.safeParse(storedResume)
	if (!resume.success)
		throw new ApiError('resume-incomplete', `userId=${caller.id} has no valid resume`)

	const application: Application = {
		id: reference.id,
		postingId,
		applicantId: caller.id,
		recruiterId: posting.recruiterId,
		applicantName: caller.name,
		postingTitle: posting.title,
		hospitalName: posting.hospitalName,
		resumeSnapshot: buildResumeSnapshot(caller, resume.data),
		status: 'submitted',
		history: [{ status: 'submitted', note: '', changedAt: now }],
		createdAt: now,
		updatedAt: now
	}
	await createCountsBatch(firestore, postingId, { submitted: 1 })
		.create(reference, application)
		.commit()
	return application
}

export async function submitApplication(
	context: RequestContext,
	{ postingId }: ApiInput<'submitApplication'>
): Promise<void> {
	const { recruiterId } = await retryOnConflict(() => createApplication(context, postingId))
	await notifyUser(context, recruiterId, {
		kind: 'newApplication',
		targetId: postingId,
		mail: NEW_APPLICATION_MAIL
	})
}
