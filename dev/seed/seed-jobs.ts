import { createUserRecord } from '@core/account/user'
import { getResumePath } from '@core/jobs/resume'
import { LEGAL_VERSION } from '@core/legal/legal-documents'
import { DAY_MS } from '@core/time/durations'
import { addDays, getSeoulDate } from '@core/time/seoul-date'

import { setApplicationStatus, withdrawApplication } from '@functions/jobs/application-status'
import { closePosting, publishPosting, savePostingDraft } from '@functions/jobs/edit-posting'
import { requestRecruiterRights } from '@functions/jobs/request-recruiter-rights'
import { acceptStaffTerms, inviteStaff } from '@functions/jobs/staff'
import { submitApplication } from '@functions/jobs/submit-application'
import type { RequestContext, ServerContext } from '@functions/platform/context'

import { loadRequestContext } from '../request-context'
import { SEED_POSTINGS, type SeedApplication, type SeedPosting } from './jobs/seed-postings'
import { SEED_RECRUITERS, STAFFED_HOSPITALS, type SeedHospital } from './jobs/seed-recruiters'
import { buildSeedResume } from './jobs/seed-resume'
import { SEED_ACCOUNTS } from './seed-accounts'
import { SEED_HOSPITALS } from './seed-people'

const STAFF_AGE_DAYS = 60
const POSTING_AGE_DAYS = 8
const APPLICATION_AGE_DAYS = 5
const STATUS_INTERVAL_DAYS = 2.1

/** A request that `userId` made `ageDays` ago. It sends no mail, which would fill the inbox. */
async function createPastRequest(
	context: ServerContext,
	userId: string,
	ageDays: number
): Promise<RequestContext> {
	const mailer = { sendMail: () => Promise.resolve() }
	const time = Math.round(context.getTime() - ageDays * DAY_MS)
	return loadRequestContext({ ...context, mailer }, userId, time)
}

async function seedStaff(context: ServerContext, hospital: SeedHospital): Promise<void> {
	const { id, email, name } = SEED_RECRUITERS[hospital].account
	const request = await createPastRequest(context, SEED_ACCOUNTS.moderator.id, STAFF_AGE_DAYS)
	// The record comes first, since an invitation would choose a random id.
	await context.firestore
		.doc(`users/${id}`)
		.set(createUserRecord({ id, email, language: 'en', createdAt: request.getTime() }))
	await inviteStaff(request, {
		email,
		name,
		hospitalName: SEED_HOSPITALS[hospital],
		language: 'en'
	})
	await acceptStaffTerms(await createPastRequest(context, id, STAFF_AGE_DAYS), {
		termsVersion: LEGAL_VERSION
	})
}

async function seedApplication(
	context: ServerContext,
	{ postingId, recruiterId }: { postingId: string; recruiterId: string },
	{ applicantId, statuses, note = '' }: SeedApplication
): Promise<void> {
	const submission = await createPastRequest(context, applicantId, APPLICATION_AGE_DAYS)
	await context.firestore
		.doc(getResumePath(applicantId))
		.set(buildSeedResume(submission.caller, submission.getTime()))
	await submitApplication(submission, { postingId })

	for (const [index, status] of statuses.entries()) {
		const ageDays = APPLICATION_AGE_DAYS - (index + 1) * STATUS_INTERVAL_DAYS
		const isWithdrawal = status === 'withdrawn'
		const request = await createPastRequest(
			context,
			isWithdrawal ? applicantId : recruiterId,
			ageDays
		)
		const change = {
			postingId,
			applicantId,
			status,
			note: status === statuses.at(-1) ? note : ''
		}
		await (isWithdrawal
			? withdrawApplication(request, change)
			: setApplicationStatus(request, change))
	}
}

async function seedPosting(
	context: ServerContext,
	seed: SeedPosting,
	index: number
): Promise<void> {
	const postingId = `seed-posting-${index}`
	const {
		hospital,
		remainingDayCount,
		status,
		applications = [],
		savedBy = [],
		...content
	} = seed
	const recruiter = SEED_RECRUITERS[hospital]
	const recruiterId = recruiter.account.id
	const request = await createPastRequest(context, recruiterId, POSTING_AGE_DAYS + index)
	const details = {
		...content,
		...recruiter.details,
		contactEmail: `careers@${hospital}.example.com`,
		deadline: addDays(getSeoulDate(context.getTime()), remainingDayCount)
	}
	if (status === 'draft') return savePostingDraft(request, { postingId, draft: details })

	await publishPosting(request, { postingId, details })
	await Promise.all([
		...applications.map(application =>
			seedApplication(context, { postingId, recruiterId }, application)
		),
		...savedBy.map(userId =>
			context.firestore
				.doc(`users/${userId}/savedPostings/${postingId}`)
				.set({ createdAt: context.getTime() })
		)
	])
	if (status === 'closed') await closePosting(request, { postingId })
}

async function seedRecruiterRequest(context: ServerContext): Promise<void> {
	await requestRecruiterRights(await createPastRequest(context, 'seed-junho', 1), {
		requestId: 'seed-recruiter-request',
		hospitalName: SEED_HOSPITALS.daon,
		note: 'Head of orthopedic surgery, hiring a second spine surgeon. Personnel can confirm on 051-000-0462.'
	})
}

export async function seedJobs(context: ServerContext): Promise<void> {
	await Promise.all(STAFFED_HOSPITALS.map(hospital => seedStaff(context, hospital)))
	await Promise.all([
		seedRecruiterRequest(context),
		...SEED_POSTINGS.map((seed, index) => seedPosting(context, seed, index))
	])
}
