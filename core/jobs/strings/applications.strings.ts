import { defineStrings } from '../../i18n/define-strings'

export const applicationsStrings = defineStrings({
	en: {
		applicationStatus: {
			submitted: 'Submitted',
			reviewing: 'Reviewing',
			interview: 'Interview',
			decision: 'Decision',
			accepted: 'Accepted',
			rejected: 'Not selected',
			withdrawn: 'Withdrawn'
		},
		applications: {
			title: 'My applications',
			detailTitle: 'Application',
			appliedAt: 'Applied {{date}}',
			viewResume: 'View resume',
			viewPosting: 'View posting',
			history: 'History',
			snapshotTitle: 'Resume as sent',
			snapshotNotice: 'Later changes to your resume do not alter this copy.',
			snapshotErased: 'The resume was erased when this application was withdrawn.',
			withdraw: 'Withdraw',
			withdrawTitle: 'Withdraw this application?',
			withdrawMessage:
				'You cannot apply to this posting again. We erase the resume that you sent, and {{hospitalName}} then sees only your name and that you withdrew.',
			withdrawn: 'Application withdrawn',
			emptyTitle: 'No applications yet',
			emptyMessage: 'Apply to a posting and follow its progress here.',
			browse: 'Browse postings'
		}
	},
	ko: {
		applicationStatus: {
			submitted: '접수',
			reviewing: '검토 중',
			interview: '면접',
			decision: '결과',
			accepted: '합격',
			rejected: '불합격',
			withdrawn: '지원 취소'
		},
		applications: {
			title: '지원 현황',
			detailTitle: '지원서',
			appliedAt: '{{date}} 지원',
			viewResume: '이력서 보기',
			viewPosting: '공고 보기',
			history: '진행 내역',
			snapshotTitle: '제출한 이력서',
			snapshotNotice: '이력서를 수정해도 제출한 사본은 바뀌지 않아요.',
			snapshotErased: '지원이 취소되어 이력서를 삭제했어요.',
			withdraw: '지원 취소',
			withdrawTitle: '지원을 취소할까요?',
			withdrawMessage:
				'이 공고에는 다시 지원할 수 없어요. 보낸 이력서는 삭제되고, {{hospitalName}}에는 이름과 취소 사실만 남아요.',
			withdrawn: '지원을 취소했어요',
			emptyTitle: '아직 지원한 공고가 없어요',
			emptyMessage: '공고에 지원하면 진행 상황을 여기에서 볼 수 있어요.',
			browse: '공고 둘러보기'
		}
	}
})
