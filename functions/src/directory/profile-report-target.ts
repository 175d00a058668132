import type { Profile } from '@core/directory/profile'

import type { ReportTargetHandler } from '../moderation/report-target'
import { getRecord } from '../platform/documents'
import { clearProfileDetails } from './profile-store'

export const profileReportTarget: ReportTargetHandler = {
	async readContent({ firestore }, target) {
		const { id, name, affiliation, biography, photoPath } = await getRecord<Profile>(
			firestore.doc(`profiles/${target.id}`)
		)
		return {
			authorId: id,
			isAnonymous: false,
			snapshot: {
				title: name,
				text: `${affiliation}\n${biography}`.trim(),
				imagePaths: photoPath ? [photoPath] : [],
				imageEncryption: null,
				isVerified: null
			}
		}
	},
	// The name, role and specialty are verified, so only what the member wrote is removed.
	removeContent: (context, target) => clearProfileDetails(context, target.id)
}
