import { z } from 'zod'

import { createIdMapSchema } from '../api/id-map.schema'
import { LIMITS } from '../limits'
import { normalizeText } from '../text/text'
import { createTextSchema } from '../text/text.schema'
import { type Question, SURVEY_LIMITS, type ScaleQuestion } from './survey.schema'

const textAnswerSchema = createTextSchema({ max: SURVEY_LIMITS.textAnswerLength })

/** Answers by question id: an option index or scale value, option indexes, or text. A skipped question has no key. */
export const answersSchema = createIdMapSchema(
	z.union([z.int(), z.array(z.int()).max(SURVEY_LIMITS.optionCount), textAnswerSchema]),
	LIMITS.surveyQuestionCount
)

export type Answers = z.output<typeof answersSchema>
export type Answer = Answers[string]

export function getScaleValues({ pointCount }: ScaleQuestion): number[] {
	return Array.from({ length: pointCount }, (_, index) => index + 1)
}

/** "3", or "5 · Fully rested" at a labelled end of the scale. */
export function describeScaleValue(question: ScaleQuestion, value: number): string {
	const labels: Record<number, string> = {
		1: question.minLabel,
		[question.pointCount]: question.maxLabel
	}
	return labels[value] ? `${value} · ${labels[value]}` : String(value)
}

function createValueSchema(question: Question): z.ZodType<Answer> {
	if (question.type === 'text') return textAnswerSchema
	if (question.type === 'scale') return z.int().min(1).max(question.pointCount)

	const optionIndexSchema = z
		.int()
		.min(0)
		.max(question.options.length - 1)
	return question.type === 'singleChoice'
		? optionIndexSchema
		: z
				.array(optionIndexSchema)
				.min(1)
				.overwrite(indexes => [...new Set(indexes)].sort((first, second) => first - second))
}

function createAnswerSchema(question: Question): z.ZodType<Answer | undefined> {
	const valueSchema = createValueSchema(question)
	return question.isRequired ? valueSchema : valueSchema.optional()
}

/** Accepts only a complete and valid response to `questions`. */
export function createResponseSchema(questions: Question[]): z.ZodType<Answers> {
	return z.strictObject(
		Object.fromEntries(questions.map(question => [question.id, createAnswerSchema(question)]))
	) as z.ZodType<Answers>
}

export function isAnswerAccepted(question: Question, answer: Answer | undefined): boolean {
	return createAnswerSchema(question).safeParse(answer).success
}

function isBlankAnswer(answer: Answer): boolean {
	if (typeof answer === 'string') return normalizeText(answer) === ''
	return Array.isArray(answer) && answer.length === 0
}

/** Erased text and an empty selection count as a skipped question. */
export function omitBlankAnswers(answers: Answers): Answers {
	return Object.fromEntries(
		Object.entries(answers).filter(([, answer]) => !isBlankAnswer(answer))
	)
}
