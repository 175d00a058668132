import type { CallApi } from '@core/api/api-client'
import type { Answers } from '@core/surveys/answers'
import type { Question } from '@core/surveys/survey.schema'

type Cell = string | number

/** A multiple choice takes one column per option, so that a spreadsheet can sum and filter it. */
function getHeaders(question: Question, index: number): string[] {
	const header = `Q${index + 1}. ${question.prompt}`
	return question.type === 'multipleChoice'
		? question.options.map(option => `${header} [${option}]`)
		: [header]
}

function getCells(question: Question, answers: Answers): Cell[] {
	const answer = answers[question.id]
	if (question.type === 'multipleChoice') {
		return question.options.map((_, index) =>
			Array.isArray(answer) ? Number(answer.includes(index)) : ''
		)
	}
	if (question.type === 'singleChoice') return [question.options[Number(answer)] ?? '']
	return [answer ?? ''].flat()
}

/** Returns a header row and one row per response. A skipped question has empty cells. */
export function buildResponseTable(
	questions: Question[],
	responses: Answers[],
	numberHeader: string
): Cell[][] {
	return [
		[numberHeader, ...questions.flatMap(getHeaders)],
		...responses.map((answers, index) => [
			index + 1,
			...questions.flatMap(question => getCells(question, answers))
		])
	]
}

export async function fetchAllResponses(callApi: CallApi, surveyId: string): Promise<Answers[]> {
	let page = await callApi('listSurveyResponses', { surveyId })
	const responses = [...page.items]
	while (page.nextCursor) {
		page = await callApi('listSurveyResponses', { surveyId, cursor: page.nextCursor })
		responses.push(...page.items)
	}
	return responses.map(response => response.answers)
}
