import type { ReportTargetHandler } from '../moderation/report-target'
import { getPublishedPosting, removePosting } from './posting-store'

export const postingReportTarget: ReportTargetHandler = {
	async readContent({ firestore }, target) {
		const posting = await getPublishedPosting(firestore, target.id)
		const { hospitalName, salaryText, body, contactEmail, contactPhone } = posting
		return {
			authorId: posting.recruiterId,
			isAnonymous: false,
			snapshot: {
				title: posting.title,
				text: `${hospitalName}\n${salaryText}\n\n${body}\n\n${contactEmail}\n${contactPhone}`.trim(),
				imagePaths: [],
				imageEncryption: null,
				isVerified: null
			}
		}
	},
	removeContent: ({ firestore }, target) => removePosting(firestore, target.id)
}
