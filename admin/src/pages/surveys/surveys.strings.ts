import { defineStrings } from '@core/i18n/define-strings'

export const consoleSurveysStrings = defineStrings({
	en: {
		create: 'New survey',
		edit: 'Edit survey',
		saveDraft: 'Save draft',
		saved: 'Survey saved',
		emptyTitle: 'No surveys yet',
		emptyMessage: 'Write one, preview it and publish it to the members you choose.',
		everyone: 'Everyone',
		roles: { doctor: 'Doctors', student: 'Students' },
		states: { draft: 'Draft', open: 'Open', full: 'Full', closed: 'Closed' },
		fields: {
			title: 'Title',
			description: 'Description',
			audience: 'Open to',
			roles: 'Roles',
			specialties: 'Specialties',
			eligibilityHint: 'Choose none to include everyone',
			reward: 'Reward',
			quota: 'Quota',
			closingDate: 'Closing date',
			responses: 'Responses'
		},
		questionTypes: {
			singleChoice: 'Single choice',
			multipleChoice: 'Multiple choice',
			scale: 'Scale',
			text: 'Text'
		},
		builder: {
			questions: 'Questions',
			locked: 'The questions were locked at the first response.',
			question: 'Question {{position}}',
			addQuestion: 'Add a question',
			required: 'Required',
			moveUp: 'Move up',
			moveDown: 'Move down',
			removeQuestion: 'Remove question',
			option: 'Option {{position}}',
			addOption: 'Add option',
			removeOption: 'Remove option {{position}}',
			scalePointCount: 'From 1 to',
			minLabel: 'Lowest means',
			maxLabel: 'Highest means',
			preview: 'Preview'
		},
		publishSurvey: {
			label: 'Publish',
			title: 'Publish this survey?',
			message: 'Eligible members see it at once. Its questions lock at the first response.',
			done: 'Survey published'
		},
		closeSurvey: {
			label: 'Close survey',
			title: 'Close this survey?',
			message: 'Members who are still answering cannot submit. You can publish it again.',
			done: 'Survey closed'
		},
		deleteSurvey: {
			label: 'Delete',
			title: 'Delete this survey?',
			message: 'This cannot be undone.',
			done: 'Survey deleted'
		},
		results: {
			exportCsv: 'Export CSV',
			responseNumber: 'Response',
			emptyTitle: 'No responses yet',
			emptyMessage: 'Charts appear here as members answer.',
			draftTitle: 'Members cannot see this draft',
			draftMessage: 'Check the preview, then publish it.',
			answerCount_one: '{{count, number}} answer',
			answerCount_other: '{{count, number}} answers',
			mean: 'Average {{mean}} of {{pointCount}}',
			moreInExport: 'The CSV export has every answer.'
		}
	},
	ko: {
		create: '새 설문',
		edit: '설문 수정',
		saveDraft: '초안 저장',
		saved: '설문을 저장했어요',
		emptyTitle: '아직 설문이 없어요',
		emptyMessage: '설문을 만들고 미리 확인한 뒤 원하는 회원에게 게시해 보세요.',
		everyone: '모든 회원',
		roles: { doctor: '의사', student: '의대생' },
		states: { draft: '초안', open: '진행 중', full: '정원 마감', closed: '마감' },
		fields: {
			title: '제목',
			description: '설명',
			audience: '대상',
			roles: '직역',
			specialties: '전문과목',
			eligibilityHint: '선택하지 않으면 모두 참여할 수 있어요',
			reward: '적립 포인트',
			quota: '정원',
			closingDate: '마감일',
			responses: '응답'
		},
		questionTypes: {
			singleChoice: '단일 선택',
			multipleChoice: '복수 선택',
			scale: '척도',
			text: '주관식'
		},
		builder: {
			questions: '문항',
			locked: '첫 응답이 들어온 뒤에는 문항을 바꿀 수 없어요.',
			question: '문항 {{position}}',
			addQuestion: '문항 추가',
			required: '필수',
			moveUp: '위로 이동',
			moveDown: '아래로 이동',
			removeQuestion: '문항 삭제',
			option: '선택지 {{position}}',
			addOption: '선택지 추가',
			removeOption: '선택지 {{position}} 삭제',
			scalePointCount: '최고 점수',
			minLabel: '최저 점수의 뜻',
			maxLabel: '최고 점수의 뜻',
			preview: '미리보기'
		},
		publishSurvey: {
			label: '게시',
			title: '이 설문을 게시할까요?',
			message: '대상 회원에게 바로 공개돼요. 첫 응답이 들어오면 문항을 바꿀 수 없어요.',
			done: '설문을 게시했어요'
		},
		closeSurvey: {
			label: '설문 마감',
			title: '이 설문을 마감할까요?',
			message: '작성 중인 회원도 제출할 수 없게 돼요. 나중에 다시 게시할 수 있어요.',
			done: '설문을 마감했어요'
		},
		deleteSurvey: {
			label: '삭제',
			title: '이 설문을 삭제할까요?',
			message: '삭제하면 되돌릴 수 없어요.',
			done: '설문을 삭제했어요'
		},
		results: {
			exportCsv: 'CSV 내보내기',
			responseNumber: '응답 번호',
			emptyTitle: '아직 응답이 없어요',
			emptyMessage: '응답이 들어오면 여기에 차트가 표시돼요.',
			draftTitle: '초안은 회원에게 보이지 않아요',
			draftMessage: '미리보기를 확인한 뒤 게시해 주세요.',
			answerCount_one: '응답 {{count, number}}건',
			answerCount_other: '응답 {{count, number}}건',
			mean: '평균 {{mean}}점 ({{pointCount}}점 만점)',
			moreInExport: '전체 답변은 CSV로 내보내서 볼 수 있어요.'
		}
	}
})
