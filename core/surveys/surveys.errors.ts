import { defineStrings } from '../i18n/define-strings'

export const surveysErrors = defineStrings({
	en: {
		'survey-full': 'Survey full',
		'survey-closed': 'This survey has closed.',
		'survey-changed': 'The questions were updated. Please answer the new ones.',
		'survey-duplicate-option': 'Two options are the same.',
		'survey-locked':
			'This survey has responses, so its questions cannot be changed or deleted.',
		'survey-quota-too-low':
			'The quota cannot be below the {{responseCount}} responses received.',
		'survey-closing-date-passed': 'The closing date has passed. Choose a later one.'
	},
	ko: {
		'survey-full': '설문 정원이 찼어요',
		'survey-closed': '마감된 설문이에요.',
		'survey-changed': '문항이 바뀌었어요. 새 문항에 다시 답해 주세요.',
		'survey-duplicate-option': '같은 선택지가 두 개 있어요.',
		'survey-locked': '이미 응답이 있어서 문항을 바꾸거나 삭제할 수 없어요.',
		'survey-quota-too-low': '정원은 이미 받은 응답 {{responseCount}}건보다 적을 수 없어요.',
		'survey-closing-date-passed': '마감일이 지났어요. 이후 날짜를 선택해 주세요.'
	}
})
