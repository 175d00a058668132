import { defineStrings } from '../i18n/define-strings'

export const surveysStrings = defineStrings({
	en: {
		title: 'Surveys',
		openSurveys: 'Open to you',
		emptyTitle: 'No surveys for you right now',
		emptyMessage: 'Surveys for your role and specialty appear here when they open.',
		anonymityNote: 'Results are shared without your name.',
		questionCount_one: '{{count}} question',
		questionCount_other: '{{count}} questions',
		placesLeft_one: '{{count}} place left',
		placesLeft_other: '{{count}} places left',
		closesOn: 'Closes {{date}}',
		closesToday: 'Closes today',
		inProgress: 'In progress',
		progress: 'Question {{position}} of {{total}}',
		instructions: {
			singleChoice: 'Choose one',
			multipleChoice: 'Choose all that apply',
			scale: 'Choose a number',
			text: 'Do not name yourself or a patient'
		},
		yourAnswer: 'Your answer',
		skip: 'Skip',
		previousQuestion: 'Back',
		offlineNote: 'Answers are saved. Reconnect to submit.',
		viewPoints: 'View points',
		backToSurveys: 'Back to surveys',
		outcomes: {
			answered: { title: 'Thank you', message: '{{reward}} has been added to your balance.' },
			full: {
				title: 'Survey full',
				message:
					'The last place has been taken. Your answers were not recorded and no points were given.'
			},
			closed: { title: 'Survey closed', message: 'This survey no longer takes responses.' }
		}
	},
	ko: {
		title: '설문',
		openSurveys: '참여할 수 있는 설문',
		emptyTitle: '지금은 참여할 수 있는 설문이 없어요',
		emptyMessage: '내 직역과 전문과목에 맞는 설문이 열리면 여기에 표시돼요.',
		anonymityNote: '결과는 이름 없이 집계돼요.',
		questionCount_one: '{{count}}문항',
		questionCount_other: '{{count}}문항',
		placesLeft_one: '{{count}}자리 남음',
		placesLeft_other: '{{count}}자리 남음',
		closesOn: '{{date}} 마감',
		closesToday: '오늘 마감',
		inProgress: '작성 중',
		progress: '{{total}}문항 중 {{position}}번째',
		instructions: {
			singleChoice: '하나만 골라 주세요',
			multipleChoice: '해당하는 것을 모두 골라 주세요',
			scale: '점수를 골라 주세요',
			text: '본인과 환자의 정보는 빼 주세요'
		},
		yourAnswer: '답변',
		skip: '건너뛰기',
		previousQuestion: '이전',
		offlineNote: '답변은 저장돼요. 연결되면 제출해 주세요.',
		viewPoints: '포인트 보기',
		backToSurveys: '설문 목록으로',
		outcomes: {
			answered: { title: '참여해 주셔서 감사해요', message: '{{reward}}가 적립됐어요.' },
			full: {
				title: '설문 정원이 찼어요',
				message:
					'마지막 자리가 마감되어 답변이 접수되지 않았고, 포인트도 적립되지 않았어요.'
			},
			closed: { title: '마감된 설문이에요', message: '이 설문은 더 이상 응답을 받지 않아요.' }
		}
	}
})
