import { type Query, type QueryConstraint, collection, query, where } from 'firebase/firestore'

import type { Cursor, Page } from '@core/api/page'
import {
	type Application,
	type ApplicationKey,
	type ApplicationParty,
	type ApplicationStatus,
	PARTY_ID_FIELDS,
	getApplicationId
} from '@core/jobs/application'

import { fetchPage, fetchRecords } from '../firestore/documents'
import type { Session } from '../session/session'

/** States what the rules check: the user is `party`, and a recruiter still recruits for that hospital. */
export function queryApplications(
	{ account, firestore, userId }: Session,
	party: ApplicationParty,
	...constraints: QueryConstraint[]
): Query {
	const hospitalName = account.getState().user?.recruiterHospitalName ?? null
	return query(
		collection(firestore, 'applications'),
		where(PARTY_ID_FIELDS[party], '==', userId),
		...(party === 'recruiter' ? [where('hospitalName', '==', hospitalName)] : []),
		...constraints
	)
}

/** The most recently changed comes first. */
export function fetchOwnApplicationPage(
	session: Session,
	cursor: Cursor | null
): Promise<Page<Application>> {
	return fetchPage(queryApplications(session, 'applicant'), {
		orderBy: { updatedAt: 'desc' },
		cursor
	})
}

export function fetchApplicantPage(
	session: Session,
	{ postingId, status }: { postingId: string; status: ApplicationStatus | null },
	cursor: Cursor | null
): Promise<Page<Application>> {
	const applications = queryApplications(
		session,
		'recruiter',
		where('postingId', '==', postingId)
	)
	return fetchPage(status ? query(applications, where('status', '==', status)) : applications, {
		orderBy: { createdAt: 'desc' },
		cursor
	})
}

/** A query, because the rules refuse a direct read of an application that does not exist. */
export async function fetchApplication(
	session: Session,
	key: ApplicationKey
): Promise<Application | null> {
	const [application] = await fetchRecords<Application>(
		queryApplications(
			session,
			key.applicantId === session.userId ? 'applicant' : 'recruiter',
			where('id', '==', getApplicationId(key))
		)
	)
	return application ?? null
}
