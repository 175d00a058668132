import { defineStrings } from '../i18n/define-strings'
import { applicationsStrings } from './strings/applications.strings'
import { postingsStrings } from './strings/postings.strings'
import { recruiterRequestsStrings } from './strings/recruiter-requests.strings'
import { recruitingStrings } from './strings/recruiting.strings'
import { resumeStrings } from './strings/resume.strings'

export const jobsStrings = defineStrings({
	en: {
		...postingsStrings.en,
		...resumeStrings.en,
		...applicationsStrings.en,
		...recruitingStrings.en,
		...recruiterRequestsStrings.en
	},
	ko: {
		...postingsStrings.ko,
		...resumeStrings.ko,
		...applicationsStrings.ko,
		...recruitingStrings.ko,
		...recruiterRequestsStrings.ko
	}
})
