import type { Question, SurveyDetails } from '@core/surveys/survey.schema'

export interface SeedSurvey {
	id: string
	details: Pick<SurveyDetails, 'title' | 'description' | 'reward' | 'quota' | 'questions'> &
		Partial<SurveyDetails>
	openedDaysAgo: number
	durationDays: number
	isDraft?: boolean
	isAnsweredBySurgeon?: boolean
	textAnswers?: string[]
}

function buildChoiceQuestion(
	id: string,
	type: 'singleChoice' | 'multipleChoice',
	prompt: string,
	options: string[]
): Question {
	return { id, type, prompt, options, isRequired: true }
}

function buildScaleQuestion(
	id: string,
	prompt: string,
	[minLabel, maxLabel]: [string, string],
	pointCount = 5
): Question {
	return { id, type: 'scale', prompt, pointCount, minLabel, maxLabel, isRequired: true }
}

function buildTextQuestion(id: string, prompt: string): Question {
	return { id, type: 'text', prompt, isRequired: false }
}

export const NIGHT_DUTY_SURVEY: SeedSurvey = {
	id: 'night-duty',
	openedDaysAgo: 4,
	durationDays: 10,
	textAnswers: [
		'A protected nap between 3 and 5 would change everything.',
		'Fewer non-urgent calls for routine prescriptions.',
		'당직 다음 날 외래 진료는 빼 주세요.'
	],
	details: {
		title: 'Night duty and sleep',
		description:
			'Helps the working-hours committee update its guidance on rest after night duty.',
		reward: 100,
		quota: 500,
		eligibleRoles: ['doctor'],
		questions: [
			buildScaleQuestion('rest', 'How rested do you feel on a normal working day?', [
				'Exhausted',
				'Fully rested'
			]),
			buildChoiceQuestion(
				'shifts',
				'singleChoice',
				'How many night shifts did you work last month?',
				['None', '1 to 4', '5 to 8', '9 or more']
			),
			buildChoiceQuestion(
				'recovery',
				'multipleChoice',
				'What helps you recover afterwards?',
				['A full day off', 'A short nap', 'Exercise', 'Time with family', 'Coffee']
			),
			buildScaleQuestion('rota', 'How fair is your rota?', ['Very unfair', 'Very fair'], 10),
			buildTextQuestion('change', 'What one change would help most?')
		]
	}
}

export const SEED_SURVEYS: SeedSurvey[] = [
	{
		id: 'records',
		openedDaysAgo: 70,
		durationDays: 14,
		isAnsweredBySurgeon: true,
		details: {
			title: 'Time spent on medical records',
			description: '',
			reward: 500,
			quota: 300,
			eligibleSpecialties: ['surgery', 'internalMedicine'],
			questions: [
				buildChoiceQuestion(
					'hours',
					'singleChoice',
					'How long do records take you each day?',
					['Under 1 hour', '1 to 3 hours', 'Over 3 hours']
				)
			]
		}
	},
	{
		id: 'robotic-surgery',
		openedDaysAgo: 18,
		durationDays: 30,
		isAnsweredBySurgeon: true,
		details: {
			title: 'Robotic surgery in training',
			description: '',
			reward: 600,
			quota: 2,
			eligibleSpecialties: ['surgery'],
			questions: [
				buildScaleQuestion('access', 'How much console time do residents get?', [
					'None',
					'Plenty'
				])
			]
		}
	},
	{
		id: 'antibiotics',
		openedDaysAgo: 6,
		durationDays: 20,
		details: {
			title: 'Antibiotic prophylaxis in theatre',
			description: 'How departments time and stop prophylaxis in daily practice.',
			reward: 300,
			quota: 15,
			eligibleSpecialties: ['surgery', 'orthopedicSurgery', 'anesthesiology'],
			questions: [
				buildChoiceQuestion(
					'stop',
					'singleChoice',
					'When does your team usually stop prophylaxis?',
					['After one dose', 'Within 24 hours', 'When drains come out']
				),
				buildScaleQuestion('protocol', "How clear is your hospital's protocol?", [
					'Unclear',
					'Very clear'
				])
			]
		}
	},
	{
		id: 'conferences',
		openedDaysAgo: 5,
		durationDays: 25,
		textAnswers: ['지방에서도 들을 수 있게 온라인 중계를 늘려 주세요.'],
		details: {
			title: '학술대회 참가 방식 조사',
			description: '내년 학술 행사 기획에 참고할 예정이에요.',
			reward: 50,
			quota: 1000,
			questions: [
				buildChoiceQuestion('format', 'singleChoice', '어떤 참가 방식을 선호하시나요?', [
					'현장 참석',
					'온라인 생중계',
					'녹화 강의'
				]),
				buildTextQuestion('request', '주최 측에 바라는 점이 있나요?')
			]
		}
	},
	NIGHT_DUTY_SURVEY,
	{
		id: 'specialty-choice',
		openedDaysAgo: 2,
		durationDays: 14,
		details: {
			title: 'Choosing a specialty',
			description: 'What matters to students as they plan their residency.',
			reward: 150,
			quota: 200,
			eligibleRoles: ['student'],
			questions: [
				buildChoiceQuestion(
					'factors',
					'multipleChoice',
					'What weighs most in your choice?',
					['Working hours', 'Interest in the field', 'Income', 'A mentor']
				),
				buildScaleQuestion('certainty', 'How sure are you of your choice?', [
					'Not at all',
					'Certain'
				])
			]
		}
	},
	{
		id: 'telemedicine',
		openedDaysAgo: 1,
		durationDays: 30,
		isDraft: true,
		details: {
			title: 'Telemedicine follow-up visits',
			description: '',
			reward: 200,
			quota: 400,
			questions: [
				buildScaleQuestion('safety', 'How safe is remote follow-up in your field?', [
					'Unsafe',
					'Very safe'
				])
			]
		}
	}
]
