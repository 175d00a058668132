import type { Answers } from './answers'

export interface QuestionCounts {
	respondentCount: number
	/** By option index or scale value. Empty for a text question. */
	valueCounts: Record<number, number>
}

/** By question id. A question that nobody has answered has no key. */
export type AnswerCounts = Record<string, QuestionCounts>

export function getQuestionCounts(answerCounts: AnswerCounts, questionId: string): QuestionCounts {
	return answerCounts[questionId] ?? { respondentCount: 0, valueCounts: {} }
}

export function addAnswerCounts(answerCounts: AnswerCounts, answers: Answers): AnswerCounts {
	const result = { ...answerCounts }
	for (const [questionId, answer] of Object.entries(answers)) {
		const counts = getQuestionCounts(answerCounts, questionId)
		const valueCounts = { ...counts.valueCounts }
		if (typeof answer !== 'string') {
			for (const value of [answer].flat()) valueCounts[value] = (valueCounts[value] ?? 0) + 1
		}
		result[questionId] = { respondentCount: counts.respondentCount + 1, valueCounts }
	}
	return result
}
