import type { ApplicationStatus } from '@core/jobs/application'
import type { PostingDetails } from '@core/jobs/posting.schema'

import { SEED_ACCOUNTS } from '../seed-accounts'
import type { SeedHospital } from './seed-recruiters'

export interface SeedApplication {
	applicantId: string
	/** The statuses after `submitted`, in order. */
	statuses: ApplicationStatus[]
	/** Sent with the last status. */
	note?: string
}

export interface SeedPosting extends Pick<
	PostingDetails,
	'title' | 'department' | 'salaryText' | 'body'
> {
	hospital: SeedHospital
	remainingDayCount: number
	/** Defaults to open. */
	status?: 'draft' | 'closed'
	applications?: SeedApplication[]
	savedBy?: string[]
}

const { surgeon, internist, pediatrician, resident } = SEED_ACCOUNTS

export const SEED_POSTINGS: SeedPosting[] = [
	{
		hospital: 'hanbit',
		title: 'Trauma surgeon',
		department: 'surgery',
		salaryText: '₩18M a month, net',
		remainingDayCount: 0,
		body: 'Join six attending surgeons at our regional trauma centre.\n\n• Resuscitation, damage-control surgery and the 20-bed trauma ICU\n• Five in-house nights a month, each followed by a day off\n• Teaching of residents and students\n\nBoard certification in surgery is required. The post carries a clinical faculty title and one funded conference a year.',
		savedBy: [surgeon.id],
		applications: [
			{ applicantId: 'seed-siwoo', statuses: [] },
			{ applicantId: resident.id, statuses: ['reviewing'] },
			{ applicantId: 'seed-taeyang', statuses: ['interview'], note: 'Monday at 16:00.' },
			{ applicantId: 'seed-junho', statuses: ['withdrawn'] }
		]
	},
	{
		hospital: 'nuri',
		title: 'Hospitalist, days only',
		department: 'internalMedicine',
		salaryText: '₩15M a month, net',
		remainingDayCount: 7,
		body: 'Care for up to 18 inpatients on a general medical ward.\n\n• Weekdays, 08:00 to 17:00\n• No nights, no clinic and no on-call duty\n• Twenty days of leave a year',
		savedBy: [internist.id],
		applications: [
			{ applicantId: internist.id, statuses: ['reviewing'] },
			{ applicantId: 'seed-yerin', statuses: [] }
		]
	},
	{
		hospital: 'daon',
		title: 'Breast surgeon',
		department: 'surgery',
		salaryText: 'Negotiable',
		remainingDayCount: 9,
		body: 'Lead a new breast and thyroid centre.\n\n• Six clinic sessions and two theatre days a week\n• Ultrasound and vacuum-assisted biopsy\n• An apartment near the hospital is provided',
		applications: [{ applicantId: surgeon.id, statuses: ['reviewing'] }]
	},
	{
		hospital: 'saebom',
		title: 'Pediatrician, four days',
		department: 'pediatrics',
		salaryText: '₩11M a month, net',
		remainingDayCount: 12,
		body: 'Outpatient care, infant check-ups and vaccination in a team of three.\n\n• Four days a week, with alternate Saturday mornings\n• Doctors returning from parental leave are welcome'
	},
	{
		hospital: 'haneul',
		title: '권역응급의료센터 전담 전문의',
		department: 'emergencyMedicine',
		salaryText: '월 2,200만 원 (세후)',
		remainingDayCount: 14,
		body: '전문의 11명과 함께 근무할 선생님을 모십니다.\n\n• 월 10회 근무 (주간 5회, 야간 5회)\n• 상시 전문의 2인 근무\n• 관사 제공, 학회 참석 지원'
	},
	{
		hospital: 'nuri',
		title: 'Acute care surgeon',
		department: 'surgery',
		salaryText: '₩19M a month, net',
		remainingDayCount: 16,
		body: 'Run the emergency general surgery service with three colleagues.\n\n• Mostly laparoscopic work, with a dedicated theatre\n• On call from home one night in four',
		applications: [
			{
				applicantId: surgeon.id,
				statuses: ['reviewing', 'interview'],
				note: 'Thursday at 17:30, main building, 9th floor. Please bring your case log.'
			}
		]
	},
	{
		hospital: 'daon',
		title: 'Radiologist',
		department: 'radiology',
		salaryText: '₩20M a month, net',
		remainingDayCount: 21,
		body: 'Report CT, MRI and plain films, and run one ultrasound list a day.\n\n• One day a week from home\n• No interventional work'
	},
	{
		hospital: 'pureun',
		title: '정신건강의학과 과장',
		department: 'psychiatry',
		salaryText: '협의 후 결정',
		remainingDayCount: 24,
		body: '외래 진료와 개방 병동 20병상을 맡아 주실 선생님을 모십니다.\n\n• 주 4.5일, 당직 없음\n• 사택과 월 2회 왕복 항공권 제공'
	},
	{
		hospital: 'haneul',
		title: 'Surgical hospitalist',
		department: 'surgery',
		salaryText: '₩14M a month, net',
		remainingDayCount: 27,
		body: 'Manage patients before and after surgery on a 40-bed ward.\n\n• Seven days on, seven days off\n• No operating duties',
		savedBy: [surgeon.id],
		applications: [{ applicantId: surgeon.id, statuses: [] }]
	},
	{
		hospital: 'hanbit',
		title: 'Interns for the spring intake',
		department: 'internship',
		salaryText: '₩62M a year',
		remainingDayCount: 30,
		body: 'A twelve-month rotation through medicine, surgery, obstetrics, pediatrics and two electives.\n\nFinal-year students may apply before their licence is issued.',
		applications: [{ applicantId: 'seed-gunwoo', statuses: [] }]
	},
	{
		hospital: 'saebom',
		title: '건강검진센터 문진의',
		department: 'generalPractice',
		salaryText: '월 700만 원 (세후)',
		remainingDayCount: 35,
		body: '검진 문진과 결과 상담을 담당합니다.\n\n• 평일 07:30~13:00\n• 경력 무관'
	},
	{
		hospital: 'hanbit',
		title: 'Pediatric emergency physician',
		department: 'pediatrics',
		salaryText: '₩21M a month, net',
		remainingDayCount: -2,
		status: 'closed',
		body: 'Twelve shifts a month in the pediatric emergency unit.',
		applications: [
			{ applicantId: pediatrician.id, statuses: ['interview', 'accepted'] },
			{ applicantId: 'seed-dain', statuses: ['rejected'] }
		]
	},
	{
		hospital: 'hanbit',
		title: 'Vascular surgery fellow',
		department: 'surgery',
		salaryText: '',
		remainingDayCount: 45,
		status: 'draft',
		body: 'A one-year fellowship in open and endovascular surgery.'
	}
]
