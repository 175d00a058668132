import type { DocumentReference } from 'firebase-admin/firestore'

import type { User } from '@core/account/user'
import { isSameHospital } from '@core/text/text'

import type { ServerContext } from '../platform/context'
import { getRecord, processInBatches, updateMatches } from '../platform/documents'
import { queryRecruiterPostings } from './posting-store'

async function setHospitalName(posting: DocumentReference, hospitalName: string): Promise<void> {
	const applications = posting.firestore.collection('applications')
	await updateMatches(applications.where('postingId', '==', posting.id), { hospitalName })
	// The posting goes last: it is how a repeated call finds the rest.
	await posting.update({ hospitalName })
}

/**
 * Rules and queries can compare hospital names only exactly. Call this after granting rights: it
 * gives the recruiter's earlier postings and applications at that hospital the granted spelling.
 */
export async function syncHospitalSpelling(
	{ firestore }: ServerContext,
	recruiterId: string
): Promise<void> {
	const recruiter = await getRecord<User>(firestore.doc(`users/${recruiterId}`))
	const grantedName = recruiter.recruiterHospitalName
	if (grantedName === null) return

	const postings = queryRecruiterPostings(firestore, recruiterId).select('hospitalName')
	await processInBatches(postings, snapshots =>
		Promise.all(
			snapshots.map(async snapshot => {
				const storedName = snapshot.get('hospitalName')
				if (storedName !== grantedName && isSameHospital(storedName, grantedName))
					await setHospitalName(snapshot.ref, grantedName)
			})
		)
	)
}
