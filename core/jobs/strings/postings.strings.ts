import { defineStrings } from '../../i18n/define-strings'
import { departmentNames } from '../departments'

export const postingsStrings = defineStrings({
	en: {
		departments: departmentNames.en,
		hospitalSizes: {
			clinic: 'Clinic',
			hospital: 'Hospital',
			general: 'General',
			tertiary: 'Tertiary'
		},
		hospitalSizeDescriptions: {
			clinic: 'Mainly outpatients, under 30 beds',
			hospital: '30 beds or more',
			general: 'General hospital, 100 beds or more',
			tertiary: 'Designated referral hospital'
		},
		fields: {
			department: 'Department',
			region: 'Region',
			hospitalSize: 'Hospital size',
			salaryText: 'Salary',
			deadline: 'Deadline',
			body: 'Duties',
			contactEmail: 'E-mail',
			contactPhone: 'Phone',
			invalid: 'Check the fields that show an error.'
		},
		badges: {
			closesToday: 'Closes today',
			remainingDays: 'D-{{dayCount}}',
			expired: 'Past deadline',
			closed: 'Closed',
			removed: 'Removed',
			draft: 'Draft',
			applied: 'Applied'
		},
		list: {
			title: 'Jobs',
			size: 'Size',
			saved: 'Saved',
			postingCount_one: '{{count}} posting',
			postingCount_other: '{{count}} postings',
			postingCountCapped: '{{total}}+ postings',
			savedCaption: 'Saved postings that are still open',
			save: 'Save {{title}}',
			unsave: 'Remove {{title}} from saved',
			emptyTitle: 'No postings match these filters',
			emptyMessage: 'Try another department, region or hospital size.',
			emptySavedMessage: 'Tap the bookmark on a posting to keep it here.',
			emptyUnfilteredMessage: 'New postings appear here as soon as hospitals publish them.',
			clearFilters: 'Clear filters',
			prepareResume: 'Prepare your resume'
		},
		detail: {
			title: 'Job posting',
			publishedAt: 'Posted {{date}}',
			deadlineNote: 'Until 23:59, Korea time',
			contact: 'Hospital contact',
			report: 'Report this posting',
			privacy:
				'Only this hospital’s recruiter sees your application. Nobody can search for your resume.',
			apply: 'Apply',
			yourApplication: 'Your application',
			alreadyAppliedMessage: 'You can apply to a posting only once.',
			offline: 'You are offline. Connect to apply.'
		}
	},
	ko: {
		departments: departmentNames.ko,
		hospitalSizes: {
			clinic: '의원',
			hospital: '병원',
			general: '종합병원',
			tertiary: '상급종합병원'
		},
		hospitalSizeDescriptions: {
			clinic: '외래 중심, 30병상 미만',
			hospital: '30병상 이상',
			general: '100병상 이상',
			tertiary: '보건복지부 지정'
		},
		fields: {
			department: '진료과',
			region: '지역',
			hospitalSize: '병원 규모',
			salaryText: '급여',
			deadline: '마감일',
			body: '담당 업무',
			contactEmail: '이메일',
			contactPhone: '전화번호',
			invalid: '오류가 표시된 항목을 확인해 주세요.'
		},
		badges: {
			closesToday: '오늘 마감',
			remainingDays: 'D-{{dayCount}}',
			expired: '기간 만료',
			closed: '마감',
			removed: '삭제됨',
			draft: '임시 저장',
			applied: '지원 완료'
		},
		list: {
			title: '채용',
			size: '규모',
			saved: '스크랩',
			postingCount_one: '공고 {{count}}건',
			postingCount_other: '공고 {{count}}건',
			postingCountCapped: '공고 {{total}}건 이상',
			savedCaption: '모집 중인 스크랩 공고',
			save: '{{title}} 스크랩',
			unsave: '{{title}} 스크랩 취소',
			emptyTitle: '조건에 맞는 공고가 없어요',
			emptyMessage: '진료과나 지역, 병원 규모를 바꿔 보세요.',
			emptySavedMessage: '공고의 북마크를 누르면 여기에 모아 드려요.',
			emptyUnfilteredMessage: '새 공고가 올라오면 바로 보여 드릴게요.',
			clearFilters: '필터 초기화',
			prepareResume: '이력서 미리 쓰기'
		},
		detail: {
			title: '채용 공고',
			publishedAt: '{{date}} 게시',
			deadlineNote: '한국 시간 23:59까지',
			contact: '채용 문의',
			report: '공고 신고',
			privacy: '지원 사실은 이 병원의 채용 담당자만 알 수 있어요. 이력서는 검색되지 않아요.',
			apply: '지원하기',
			yourApplication: '내 지원서',
			alreadyAppliedMessage: '한 공고에는 한 번만 지원할 수 있어요.',
			offline: '오프라인 상태예요. 연결되면 지원할 수 있어요.'
		}
	}
})
